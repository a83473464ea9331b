import { MAX_WIDGET_TEXT_BYTES } from "@/constants/widgetLimits";
import { splitGraphemes } from "@/utils/graphemes";
import { exceedsUtf8Limit, getUtf8Size } from "@/utils/text";

import type { TextArea } from "./textArea";

export const ELLIPSIS = "…";

const PLAIN_TEXT_PATTERN = /^[!-~]+(?: [!-~]+)*$/;
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** Replaces each lone surrogate, for which Swift rejects a whole JSON file. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : "\uFFFD"));
}

function limitTextSize(text: string): string {
  if (!exceedsUtf8Limit(text, MAX_WIDGET_TEXT_BYTES)) return text;
  let limitedText = "";
  let byteCount = getUtf8Size(ELLIPSIS);
  for (const grapheme of splitGraphemes(text)) {
    byteCount += getUtf8Size(grapheme);
    if (byteCount > MAX_WIDGET_TEXT_BYTES) break;
    limitedText += grapheme;
  }
  return limitedText + ELLIPSIS;
}

/** Returns `text` as the snapshot stores it: well-formed, with single spaces and line breaks. */
export function normalizeWidgetText(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text)) return text;
  const compactText = replaceLoneSurrogates(text)
    .replace(/[\s\p{Cc}]+/gu, (whitespace) => (whitespace.includes("\n") ? "\n" : " "))
    .trim();
  return limitTextSize(compactText);
}

export function transformText(text: string, { keepsLineBreaks, textTransform }: TextArea): string {
  const flowedText = keepsLineBreaks ? text : text.replaceAll("\n", " ");
  if (textTransform === "uppercase") return flowedText.toUpperCase();
  return textTransform === "quoted" ? `“${flowedText}”` : flowedText;
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}
