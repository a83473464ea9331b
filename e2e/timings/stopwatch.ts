/**
 * Runs in the page. `waitForText` resolves to the time from the latest pointer release or input
 * event, or else from the start of the app's script, to the frame that shows `text`.
 */
export function installStopwatch(expectedLaunchText) {
  let startTime = null;
  for (const type of ["pointerup", "input", "change"]) {
    addEventListener(type, (event) => (startTime = event.timeStamp), true);
  }

  function hasText(text) {
    return document.body?.textContent.includes(text);
  }

  function waitForFrame() {
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }

  async function measureUntil(isDone) {
    do await waitForFrame();
    while (!isDone());
    const [script] = performance.getEntriesByType("resource");
    return performance.now() - (startTime ?? script.responseEnd);
  }

  window.launchTiming = measureUntil(() => hasText(expectedLaunchText));
  window.startTiming = (text) => {
    const previousStartTime = startTime;
    window.timing = measureUntil(() => startTime !== previousStartTime && hasText(text));
  };
}

/** Returns the milliseconds from the input that `action` makes to the frame that shows `text`. */
export async function measureAction(page, action, text = "") {
  await page.waitForTimeout(1500);
  await page.evaluate((expectedText) => window.startTiming(expectedText), text);
  await action();
  return page.evaluate(() => window.timing);
}
