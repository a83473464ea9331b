/**
 * "sample" is a few weeks of ordinary use, "extreme" holds the longest allowed texts and Arabic,
 * CJK and emoji content, and "large" is ten years of daily use.
 */
export type SampleSize = "sample" | "extreme" | "large";
