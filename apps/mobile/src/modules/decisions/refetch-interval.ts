/** Paces live refetches, so that a stream of events cannot exhaust the account's rate limit. */

import { MINUTE, SECOND } from "@wardwave/core";

const BURST_INTERVAL_MS = 100;
const MAX_BURST_BATCHES_PER_MINUTE = 30;

/** The returned function records a batch at `nowMs` and returns the minimum delay before the next. */
export function createIntervalCalculator(): (nowMs: number) => number {
  let batchTimes: number[] = [];
  return (nowMs) => {
    batchTimes = [...batchTimes.filter((time) => time > nowMs - MINUTE), nowMs];
    return batchTimes.length <= MAX_BURST_BATCHES_PER_MINUTE ? BURST_INTERVAL_MS : SECOND;
  };
}
