import { HOUR, iso } from "@wardwave/core";
import { endpoints } from "@wardwave/schemas";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { onBothDatabases } from "../support/suites";
import { send } from "./harness/send";
import { isLong, seed, timeout } from "./harness/size";
import { expectedOutcome, openShifts } from "./model/expected";
import { brokenInvariants } from "./model/invariants";
import { readState } from "./model/state";
import { brokenStepRules } from "./model/step-rules";
import {
  endpointsLeftOut,
  randomCall,
  readNames,
  seeds,
  WRITES,
  writeNames,
} from "./traffic/operations";
import { createRegion } from "./traffic/region";

const CORE = ["publishPosting", "requestShift", "confirmRequest", "editShift", "releaseRequest"];

const calling = fc.record({ write: writeNames, read: readNames, seed: seeds });
const waiting = fc.record({ hours: fc.constantFrom(1, 1, 1, 2, 3, 4, 6, 12) });
const sequences = fc.noBias(
  fc.array(fc.oneof({ weight: 8, arbitrary: calling }, { weight: 1, arbitrary: waiting }), {
    minLength: 70,
    maxLength: isLong ? 200 : 70,
    size: "max",
  }),
);

test("every endpoint takes part in the random sequences", () => {
  expect(endpointsLeftOut).toEqual([]);
});

onBothDatabases((server) => {
  // The clocks change in London two days later.
  let now = Date.parse("2032-03-26T00:00:00Z");
  const succeeded = new Set();
  let stepsTaken = 0;

  async function answer(call) {
    const reply = await send(server.url, call);
    expect(reply.status, call.name).toBeLessThan(500);
    if (reply.ok) expect(reply.body).toEqual(endpoints[call.name].reply?.parse(reply.body));
    return reply;
  }

  async function settled(region) {
    await server.settle();
    return readState(server.db, region);
  }

  async function write(call, region, before) {
    const reply = await answer(call);
    const after = await settled(region);
    const expected = expectedOutcome[call.name]?.(before, call, now);
    if (expected) expect(reply.outcome).toBe(expected);
    if (!reply.ok || call.name === "rehearse") expect(after, "it changes nothing").toEqual(before);
    if (reply.ok) {
      succeeded.add(call.name);
      const again = await answer(call);
      // A deleted group leaves no record to answer with.
      const status = call.name === "deleteGroup" ? 404 : reply.body ? 200 : 204;
      expect(again.status, `a repeat is answered: ${again.text}`).toBe(status);
      expect(await readState(server.db, region), "a repeat changes nothing").toEqual(after);
    }
    return after;
  }

  async function expectOpenShifts(person, state) {
    const { body } = await answer({ name: "listOpenShifts", as: person, query: { limit: 200 } });
    const expected = openShifts(state, person.id, now).sort(
      (one, other) => one.starts_at - other.starts_at || (one.id < other.id ? -1 : 1),
    );
    expect(body.items.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  }

  /** Gives each call a distinct timestamp. A reminder can fall due within that millisecond. */
  async function advanceOneMillisecond(region, before) {
    now++;
    const after = await settled(region);
    expect(brokenStepRules({ before, after, now })).toEqual({});
    return after;
  }

  async function runSequence(steps, transcript) {
    now = Math.ceil(now / HOUR) * HOUR;
    const region = await createRegion(server);
    let state = await settled(region);
    for (const step of steps) {
      const before = state;
      const call = step.write && randomCall(step.write, { region, state, now, seed: step.seed });
      if (call) {
        transcript.log(JSON.stringify({ ...call, as: call.as.id }));
        state = await write(call, region, before);
        const read = randomCall(step.read, { region, state, now, seed: step.seed });
        if (read.name === step.read) await answer(read);
      } else {
        now = (Math.floor(now / HOUR) + step.hours) * HOUR;
        transcript.log(iso(now));
        state = await settled(region);
      }

      expect(brokenInvariants(state, now)).toEqual({});
      expect(brokenStepRules({ before, after: state, now, actor: call?.as })).toEqual({});
      await Promise.all(region.professionals.map((person) => expectOpenShifts(person, state)));
      if (call) state = await advanceOneMillisecond(region, state);
      stepsTaken++;
    }
  }

  test(`every rule holds after each random step (seed ${seed})`, { timeout }, async () => {
    // A clock that stands still lets a call land on the very instant of a deadline or a start.
    vi.spyOn(server.clock, "now").mockImplementation(() => new Date(now));
    await fc.assert(fc.asyncProperty(sequences, fc.context(), runSequence), {
      seed,
      numRuns: (isLong ? 15 : 1) * (server.databaseUrl ? 2 : 1),
      // Shrinking would replay for minutes, and the transcript already ends at the faulty call.
      endOnFailure: true,
    });
    const expectedNames = isLong ? Object.keys(WRITES) : CORE;
    expect(expectedNames.filter((name) => !succeeded.has(name))).toEqual([]);
    if (isLong) console.info(`${stepsTaken} steps checked`);
  });
});
