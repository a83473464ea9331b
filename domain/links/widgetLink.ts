export type WidgetLink =
  { target: "affirmation"; affirmationId: string } | { target: "premium" } | { target: "today" };

const LINK_PATTERN = /^mornleaf:\/\/(affirmation|premium|today)(?:\/([^/?#]*))?\/?(?:[?#].*)?$/;

/** Parses the URL that a widget tap opens. Returns null for any other URL. */
export function parseWidgetLink(url: string): WidgetLink | null {
  const [, target, encodedId = ""] = LINK_PATTERN.exec(url) ?? [];
  if (target === "premium" || target === "today") return { target };
  if (target !== "affirmation") return null;
  try {
    return { target, affirmationId: decodeURIComponent(encodedId) };
  } catch {
    return { target: "today" };
  }
}
