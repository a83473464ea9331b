import { DEV_OPTIONS, devSettings } from "./devSettings";
import { DATA_SET_NAMES, type DataSetName } from "./sampleData/dataSets";

/**
 * Applies the dev settings in the page's query, such as `?data=sample&ownedPlan=yearly`, and
 * returns the data set that it names. `data` is removed, so that a reload keeps what is stored.
 */
export function applyBrowserQuery(): DataSetName | undefined {
  const url = new URL(window.location.href);
  const settings = [...url.searchParams].filter(([name]) => name in DEV_OPTIONS);
  devSettings.setState(Object.fromEntries(settings));
  Object.assign(window, { setDevSettings: devSettings.setState });
  const dataSetName = DATA_SET_NAMES.find((name) => name === url.searchParams.get("data"));
  url.searchParams.delete("data");
  window.history.replaceState(null, "", url);
  return dataSetName;
}

export function isContactSheetRequested(): boolean {
  return new URLSearchParams(window.location.search).has("contactSheet");
}

/**
 * Two behaviors of a phone that a browser lacks: a multiline input grows with its text, and a
 * covered screen keeps its layout. Without a layout, a FlashList renders every row.
 */
export function applyBrowserStyles(): void {
  const style = document.createElement("style");
  style.textContent = `
    textarea { field-sizing: content; }
    #root [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  `;
  document.head.append(style);
}
