const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** `normalize` is slow on Android, and Latin text without combining marks is already in NFC. */
const MAY_NEED_NORMALIZATION = /[^\0-\u02FF\u2010-\u2027]/;

export function getUtf8Size(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function exceedsUtf8Limit(text: string, maxBytes: number): boolean {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxBytes) return false;
  return text.length > maxBytes || getUtf8Size(text) > maxBytes;
}

/** Two texts are identical when their identity keys are equal. */
export function getIdentityKey(text: string): string {
  return (MAY_NEED_NORMALIZATION.test(text) ? text.normalize("NFC") : text).trim();
}

export function formatNumber(value: number): string {
  return value.toLocaleString("en-US");
}

/** Returns, for example, "1 entry" or "1,200 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
