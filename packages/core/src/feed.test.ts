import { expect, test } from "vitest";
import { aShift, NOW } from "../test/records";
import { groupByDay, isStillOpen, matchesFilters, namedDates } from "./feed";

const chicagoEvening = aShift({
  id: "chicago",
  starts_at: "2032-07-19T01:00:00Z",
  hospital: { id: "lakeview", timezone: "America/Chicago" },
});

test("days follow each hospital's clock and never repeat", () => {
  const days = groupByDay([
    aShift({ id: "morning" }),
    aShift({ id: "midnight", starts_at: "2032-07-18T23:30:00Z" }),
    chicagoEvening,
  ]);
  expect(days.map(({ date, shifts }) => [date, ...shifts.map(({ id }) => id)])).toEqual([
    ["2032-07-18", "morning", "chicago"],
    ["2032-07-19", "midnight"],
  ]);
});

test.each([
  [{ from: "2032-07-18", to: "2032-07-18", hospital: "lakeview", skill: "anaesthetics" }, true],
  [{ from: "2032-07-19" }, false],
  [{ to: "2032-07-17" }, false],
  [{ hospital: "northgate" }, false],
  [{ skill: "midwifery" }, false],
  [{ posting: "another" }, false],
])("filters %o match: %s", (filters, matches) => {
  expect(matchesFilters(chicagoEvening, filters)).toBe(matches);
});

test("a shift leaves the feed when it fills, closes or starts", () => {
  expect(isStillOpen(aShift(), NOW)).toBe(true);
  expect(isStillOpen(aShift({ status: "filled" }), NOW)).toBe(false);
  expect(isStillOpen(aShift({ list: { status: "closed" } }), NOW)).toBe(false);
  expect(isStillOpen(aShift(), aShift().starts_at)).toBe(false);
});

test.each(["2032-07-12", "2032-07-18"])("on %s the weekend is the 17th and 18th", (today) => {
  expect(namedDates(today)).toContainEqual({
    label: "This weekend",
    from: "2032-07-17",
    to: "2032-07-18",
  });
});
