/** Random calls from many callers at once, spread over a fleet's processes. */

import { HOUR } from "@wardwave/core";
import fc from "fast-check";
import { expect } from "vitest";
import { send } from "../harness/send";
import { brokenInvariants } from "../model/invariants";
import { readState } from "../model/state";
import { randomCall, readNames, seeds, writeNames } from "./operations";

const CALLERS = 18;
const CALLS_BETWEEN_CHECKS = 10;

const plans = fc.noBias(
  fc.record({
    name: fc.oneof({ weight: 6, arbitrary: writeNames }, { weight: 1, arbitrary: readNames }),
    seed: seeds,
    // With hours this short, waves, reminders, deadlines and starts fall due among the calls.
    hour: fc.constantFrom(HOUR, HOUR, 200),
    // A double tap sends the same call to two processes at once.
    taps: fc.constantFrom(1, 1, 1, 1, 2),
  }),
);

/** Checks the invariants as it goes, and gives every reply. */
export async function sendMixedCalls({ db, urls }, region, total: number, seed: number) {
  const [upcoming] = fc.sample(fc.infiniteStream(plans), { seed, numRuns: 1 });
  const replies = [];
  let state = await readState(db, region);
  let sent = 0;

  async function tap(call) {
    const { status, outcome } = await send(urls[sent++ % urls.length], call);
    if (replies.push({ name: call.name, status, outcome }) % CALLS_BETWEEN_CHECKS > 0) return;
    state = await readState(db, region);
    expect(brokenInvariants(state)).toEqual({});
  }

  async function caller() {
    while (sent < total) {
      const { name, taps, ...plan } = upcoming.next().value;
      const call = randomCall(name, { region, state, now: Date.now(), ...plan });
      const length = Math.min(taps, total - sent);
      await Promise.all(Array.from({ length }, () => tap(call)));
    }
  }

  await Promise.all(Array.from({ length: CALLERS }, caller));
  return replies;
}
