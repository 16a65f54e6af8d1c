import fc from "fast-check";
import { expect, test } from "vitest";
import { aCommitment } from "../test/records";
import { HOUR, iso, millis } from "./durations";
import { localTime } from "./hospital-time";
import { timelineAround } from "./timeline";

const night = { starts_at: "2032-01-07T20:00:00Z", ends_at: "2032-01-08T08:00:00Z" };

test("a neighbour shares the lane, a clash gets its own, and distant work is left out", () => {
  const next = aCommitment("2032-01-08T14:00:00Z", "2032-01-08T22:00:00Z");
  const clash = aCommitment("2032-01-08T06:00:00Z", "2032-01-08T12:00:00Z", "pending");
  const distant = aCommitment("2032-01-10T08:00:00Z", "2032-01-10T16:00:00Z");
  const { lanes } = timelineAround(night, [clash, next, distant], "Europe/London");
  expect(lanes.map((lane) => lane.map((bar) => bar.commitment))).toEqual([[null, next], [clash]]);
});

test("ticks fall on whole hours of the hospital's clock", () => {
  const { ticks } = timelineAround(night, [], "Asia/Kolkata");
  expect(ticks.map((tick) => localTime(tick, "Asia/Kolkata")).join(" ")).toBe(
    "21:00 02:00 07:00 12:00 17:00",
  );
});

test("the shift is drawn whole, and every other bar has some width", () => {
  const at = (hours) => iso(millis(night.starts_at) + hours * HOUR);
  const other = fc
    .tuple(fc.integer({ min: -96, max: 48 }), fc.integer({ min: 1, max: 72 }))
    .map(([start, length]) => aCommitment(at(start), at(start + length)));
  fc.assert(
    fc.property(fc.array(other, { maxLength: 6 }), (others) => {
      const [own, ...rest] = timelineAround(night, others, "Europe/London").lanes.flat();
      expect(own.from > 0 && own.to < 1).toBe(true);
      expect(rest.every((bar) => bar.to > bar.from)).toBe(true);
    }),
    { seed: 5 },
  );
});
