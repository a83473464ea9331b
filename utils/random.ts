/** Returns a generator of numbers in [0, 1) whose sequence depends only on `seed`. */
export function createSeededRandom(seed: number): () => number {
  let state = seed >>> 0;
  return function getNextRandom() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
