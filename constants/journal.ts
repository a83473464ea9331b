/** Lengths count grapheme clusters. */
export const MAX_JOURNAL_BODY_LENGTH = 10_000;
export const MAX_JOURNAL_TITLE_LENGTH = 200;

/** The title and body together, as UTF-8 JSON. The other fields add at most 70 KB to a value. */
export const MAX_JOURNAL_TEXT_BYTES = 400 * 1024;

/** The empty journal offers one of these each day. */
export const WRITING_PROMPTS = [
  "What is one thing from today that you’d like to remember?",
  "What has been taking up the most room in your mind?",
  "When did you last feel completely at ease?",
  "What would make this week feel well spent?",
  "Who are you glad to know, and why?",
  "What are you slowly getting better at?",
  "What do you need more of right now?",
] as const;

/** A stored date parses as midnight UTC, so formatting it in UTC shows that date in any zone. */
const STORED_DATE = { timeZone: "UTC", calendar: "gregory" } as const;

export const JOURNAL_DATE_FORMATS = {
  full: { ...STORED_DATE, weekday: "long", day: "numeric", month: "long", year: "numeric" },
  medium: { ...STORED_DATE, weekday: "short", day: "numeric", month: "short", year: "numeric" },
  month: { ...STORED_DATE, month: "long", year: "numeric" },
  weekday: { ...STORED_DATE, weekday: "short" },
  weekdayInitial: { ...STORED_DATE, weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
