/** Lengths count grapheme clusters. */
export const MAX_JOURNAL_BODY_LENGTH = 10_000;
export const MAX_JOURNAL_TITLE_LENGTH = 200;

/** The title and body together, as UTF-8 JSON. The other fields add at most 70 KB to a value. */
export const MAX_JOURNAL_TEXT_BYTES = 400 * 1024;
