import { parseWidgetLink } from "@/domain/links/widgetLink";

test.each([
  ["mornleaf://affirmation/abc", { target: "affirmation", affirmationId: "abc" }],
  ["mornleaf://premium", { target: "premium" }],
  ["mornleaf://today/", { target: "today" }],
  ["mornleaf://affirmation/%E0%A4", { target: "today" }],
  ["mornleaf://settings", null],
  ["other://affirmation/abc", null],
])("parses %s", (url, expectedLink) => {
  expect(parseWidgetLink(url)).toEqual(expectedLink);
});
