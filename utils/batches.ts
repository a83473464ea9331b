/** Half a frame at 60 Hz. */
const BATCH_DURATION_MS = 8;

/**
 * Filters `items` in short timer tasks, between which input is handled and frames are drawn, and
 * passes the matches to `onComplete`. Returns a function that cancels the remaining tasks.
 */
export function filterInBatches<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
  onComplete: (matches: Item[]) => void,
): () => void {
  const iterator = items.values();
  const matches: Item[] = [];
  let timeoutId = setTimeout(runBatch);

  function runBatch(): void {
    const deadline = performance.now() + BATCH_DURATION_MS;
    for (let next = iterator.next(); !next.done; next = iterator.next()) {
      if (isMatch(next.value)) matches.push(next.value);
      if (performance.now() >= deadline) {
        timeoutId = setTimeout(runBatch);
        return;
      }
    }
    onComplete(matches);
  }

  return () => clearTimeout(timeoutId);
}
