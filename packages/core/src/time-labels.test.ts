import { afterEach, expect, test, vi } from "vitest";
import {
  clockChangeNote,
  foreignZoneLabel,
  hoursLabel,
  relativeMomentLabel,
  spanLabel,
  zoneLabel,
} from "./time-labels";

const LONDON = "Europe/London";
const span = (starts_at, ends_at) => ({ starts_at, ends_at });

afterEach(() => vi.unstubAllEnvs());

test("a shift is labelled with its hospital's day and clock", () => {
  const shift = span("2032-04-07T01:00:00Z", "2032-04-07T04:00:00Z");
  expect(spanLabel(shift, LONDON)).toBe("Wed 7 Apr, 02:00–05:00");
  expect(spanLabel(shift, "America/Chicago", " · ")).toBe("Tue 6 Apr · 20:00–23:00");
});

test.each([
  ["2032-03-19T23:59:00Z", "17:00–23:59"],
  ["2032-03-20T00:00:00Z", "17:00–00:00 +1"],
  ["2032-03-22T08:00:00Z", "17:00–08:00 +3"],
])("hours until %s count the midnights: %s", (end, label) => {
  expect(hoursLabel(span("2032-03-19T17:00:00Z", end), LONDON)).toBe(label);
});

test.each([
  ["2032-07-17T22:30:00Z", "yesterday at 23:30"],
  ["2032-07-18T16:00:00Z", "today at 17:00"],
  ["2032-07-18T23:00:00Z", "tomorrow at 00:00"],
  ["2032-07-20T07:00:00Z", "Tue 20 Jul, 08:00"],
])("just after the hospital's midnight, %s is %s", (moment, label) => {
  expect(relativeMomentLabel(moment, LONDON, "2032-07-17T23:30:00Z")).toBe(label);
});

test("a zone is named by its city", () => {
  expect(zoneLabel("America/Argentina/Buenos_Aires")).toBe("Buenos Aires time");
});

test("a zone is named only while its clock differs from the device's", () => {
  vi.stubEnv("TZ", "Atlantic/Reykjavik");
  expect(foreignZoneLabel("2032-01-18T07:00:00Z", LONDON)).toBeNull();
  expect(foreignZoneLabel("2032-07-18T07:00:00Z", LONDON)).toBe("London time");
});

test.each([
  ["2032-03-27T20:00Z", "2032-03-28T07:00Z", "The clocks go forward 1 h during this shift."],
  ["2032-10-30T19:00Z", "2032-10-31T08:00Z", "The clocks go back 1 h during this shift."],
  ["2032-10-31T08:00Z", "2032-10-31T20:00Z", null],
])("from %s to %s the note on the clocks is %j", (start, end, note) => {
  expect(clockChangeNote(span(start, end), LONDON)).toBe(note);
});
