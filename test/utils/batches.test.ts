import { filterInBatches } from "@/utils/batches";

const NUMBERS = [1, 2, 3, 4, 5, 6];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each call takes 5 ms of the fake clock, so a batch holds two items. */
function createSlowPredicate() {
  const isEven = jest.fn((number) => number % 2 === 0);
  jest.spyOn(performance, "now").mockImplementation(() => isEven.mock.calls.length * 5);
  return isEven;
}

test("reports the matches of every batch in order", () => {
  const onComplete = jest.fn();
  filterInBatches(NUMBERS, createSlowPredicate(), onComplete);
  jest.runAllTimers();
  expect(onComplete.mock.calls).toEqual([[[2, 4, 6]]]);
});

test("a batch ends at its deadline", () => {
  const isEven = createSlowPredicate();
  filterInBatches(NUMBERS, isEven, jest.fn());
  jest.runOnlyPendingTimers();
  expect(isEven).toHaveBeenCalledTimes(2);
});

test("reports nothing after cancellation", () => {
  const onComplete = jest.fn();
  const cancelFilter = filterInBatches(NUMBERS, createSlowPredicate(), onComplete);
  jest.runOnlyPendingTimers();
  cancelFilter();
  jest.runAllTimers();
  expect(onComplete).not.toHaveBeenCalled();
});
