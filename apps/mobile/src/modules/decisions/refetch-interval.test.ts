import { MINUTE } from "@wardwave/core";
import { createIntervalCalculator } from "./refetch-interval";

function countBatchesInFirstMinute(getInterval) {
  let batchCount = 0;
  for (let nowMs = 0; nowMs < MINUTE; nowMs += getInterval(nowMs)) batchCount++;
  return batchCount;
}

test("a continuous stream of events causes at most 90 batches a minute", () => {
  expect(countBatchesInFirstMinute(createIntervalCalculator())).toBeLessThanOrEqual(90);
});

test("the interval returns to 100 ms after an idle minute", () => {
  const getInterval = createIntervalCalculator();
  countBatchesInFirstMinute(getInterval);

  expect(getInterval(2 * MINUTE)).toBe(100);
});
