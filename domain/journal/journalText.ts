import {
  MAX_JOURNAL_BODY_LENGTH,
  MAX_JOURNAL_TEXT_BYTES,
  MAX_JOURNAL_TITLE_LENGTH,
} from "@/constants/journal";
import { exceedsGraphemeLimit } from "@/utils/graphemes";
import { exceedsUtf8Limit } from "@/utils/text";

export interface JournalText {
  title: string | null;
  body: string;
}

type JournalTextError = "empty" | "bodyTooLong" | "titleTooLong" | "tooLarge";

/** JSON writes a control character as a six-byte escape, such as `\u0001`. */
const MAX_JSON_BYTES_PER_CODE_UNIT = 6;

/** Measures the text as it is stored, where a line break or a quote takes two bytes. */
export function exceedsJournalSizeLimit({ title, body }: JournalText): boolean {
  const codeUnitCount = (title?.length ?? 0) + body.length;
  if (codeUnitCount * MAX_JSON_BYTES_PER_CODE_UNIT < MAX_JOURNAL_TEXT_BYTES) return false;
  if (codeUnitCount > MAX_JOURNAL_TEXT_BYTES) return true;
  return exceedsUtf8Limit(JSON.stringify((title ?? "") + body), MAX_JOURNAL_TEXT_BYTES);
}

/** Returns the text as an entry stores it: trimmed, with null for a blank title. */
export function trimJournalText({ title, body }: JournalText): JournalText {
  return { title: title?.trim() || null, body: body.trim() };
}

/** Returns why `text` cannot be saved as an entry, or null if it can. */
export function getJournalTextError(text: JournalText): JournalTextError | null {
  if (exceedsJournalSizeLimit(text)) return "tooLarge";
  const { title, body } = trimJournalText(text);
  if (exceedsGraphemeLimit(body, MAX_JOURNAL_BODY_LENGTH)) return "bodyTooLong";
  if (exceedsGraphemeLimit(title ?? "", MAX_JOURNAL_TITLE_LENGTH)) return "titleTooLong";
  return body === "" ? "empty" : null;
}
