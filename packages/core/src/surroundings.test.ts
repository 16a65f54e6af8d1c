import { expect, test } from "vitest";
import { aCommitment } from "../test/records";
import { HOUR } from "./durations";
import { confirmedInWeekOf, restLabel, shortRests } from "./surroundings";

const night = { starts_at: "2032-03-23T20:00:00Z", ends_at: "2032-03-24T08:00:00Z" };

test("rest is measured to the nearest confirmed shift on each side", () => {
  const rests = shortRests(night, [
    aCommitment("2032-03-23T12:00:00Z", "2032-03-23T20:00:00Z"),
    aCommitment("2032-03-24T17:00:00Z", "2032-03-24T20:00:00Z"),
    aCommitment("2032-03-24T14:00:00Z", "2032-03-24T16:00:00Z"),
  ]);
  expect(rests.map(restLabel)).toEqual(["No rest before", "6 h rest after"]);
});

test("eleven hours, a pending request and a clash are not short rest", () => {
  const rests = shortRests(night, [
    aCommitment("2032-03-23T01:00:00Z", "2032-03-23T09:00:00Z"),
    aCommitment("2032-03-24T09:00:00Z", "2032-03-24T12:00:00Z", "pending"),
    aCommitment("2032-03-24T07:00:00Z", "2032-03-24T09:00:00Z"),
  ]);
  expect(rests).toEqual([]);
});

test("the week runs from Monday on the hospital's clock, in elapsed hours", () => {
  const others = [
    aCommitment("2032-03-21T20:00:00Z", "2032-03-22T00:00:00Z"),
    aCommitment("2032-03-22T00:00:00Z", "2032-03-22T08:00:00Z"),
    aCommitment("2032-03-25T08:00:00Z", "2032-03-25T16:00:00Z", "pending"),
    // 20:00–08:00 as the clocks go forward, then 00:30 on the next Monday.
    aCommitment("2032-03-27T20:00:00Z", "2032-03-28T07:00:00Z"),
    aCommitment("2032-03-28T23:30:00Z", "2032-03-29T07:00:00Z"),
  ];
  expect(confirmedInWeekOf(night, others, "Europe/London")).toBe(19 * HOUR);
});
