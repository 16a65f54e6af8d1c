import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { HOUR, iso, lengthOf, MINUTE } from "./durations";
import { moveLocalSpan, readLocalSpan, toLocalSpan } from "./shift-times";

const LONDON = "Europe/London";

const read = (date, start, end, more = {}) => readLocalSpan({ date, start, end, ...more }, LONDON);
const hours = (reading) => lengthOf(reading.value) / HOUR;

describe("typed times", () => {
  test.each([
    ["2032-03-15", "19:00", "09:00", 14],
    ["2032-03-15", "08:00", "08:00", 24],
    ["2032-03-15", "12:00", "00:00", 12],
    ["2032-03-27", "20:00", "08:00", 11],
    ["2032-10-30", "20:00", "08:00", 13],
  ])("on %s, %s to %s ends the next day and lasts %i h", (date, start, end, length) => {
    expect(hours(read(date, start, end))).toBe(length);
  });

  test("run to an end date, for at most 72 hours", () => {
    expect(hours(read("2032-03-19", "17:00", "08:00", { endDate: "2032-03-22" }))).toBe(63);
    expect(hours(read("2032-03-19", "17:00", "17:00", { endDate: "2032-03-22" }))).toBe(72);
    expect(read("2032-03-19", "17:00", "17:01", { endDate: "2032-03-22" }).problem).toMatchObject({
      field: "end",
      message: "A shift lasts at most 72 hours",
    });
  });

  test("are not moved to the next day when the end date says otherwise", () => {
    expect(read("2032-03-19", "20:00", "08:00", { endDate: "2032-03-19" }).problem.message).toBe(
      "A shift must end after it starts",
    );
  });

  test.each([
    ["2032-02-30", "08:00", "13:00", "start", "invalid"],
    ["", "08:00", "13:00", "start", "invalid"],
    ["1032-03-15", "08:00", "13:00", "start", "invalid"],
    ["2032-03-15", "08:00", "25:00", "end", "invalid"],
    ["2032-03-28", "01:30", "09:00", "start", "skipped"],
    ["2032-03-27", "17:00", "01:00", "end", "skipped"],
    ["2032-10-31", "01:30", "09:00", "start", "repeated"],
    ["2032-10-30", "17:00", "01:00", "end", "repeated"],
  ])("on %j, %s to %s has a problem with its %s: %s", (date, start, end, field, kind) => {
    expect(read(date, start, end).problem).toMatchObject({ field, kind });
  });

  test("take either occurrence of a repeated time", () => {
    expect(hours(read("2032-10-31", "01:30", "09:30", { startOccurrence: "first" }))).toBe(9);
    expect(hours(read("2032-10-31", "01:30", "09:30", { startOccurrence: "second" }))).toBe(8);
  });
});

describe("a copy a week on", () => {
  test("keeps its clock times across a clock change", () => {
    const original = toLocalSpan(read("2032-03-22", "08:30", "17:00").value, LONDON);
    const copy = moveLocalSpan(original, 7);
    expect(copy).toMatchObject({ date: "2032-03-29", start: "08:30" });
    expect(readLocalSpan(copy, LONDON).value.starts_at).toBe("2032-03-29T07:30:00.000Z");
  });

  test("moves its end date too", () => {
    const weekend = { date: "2032-03-19", start: "17:00", end: "08:00", endDate: "2032-03-22" };
    expect(moveLocalSpan(weekend, 7).endDate).toBe("2032-03-29");
  });
});

test("any shift around a clock change is written in a way that reads back the same", () => {
  const changes = fc.constantFrom(
    [LONDON, "2032-03-28T01:00:00Z"],
    [LONDON, "2032-10-31T01:00:00Z"],
    ["America/Chicago", "2032-11-07T07:00:00Z"],
    ["America/Santiago", "2032-04-04T03:00:00Z"],
  );
  const quarters = (min, max) => fc.integer({ min, max }).map((count) => count * 15 * MINUTE);
  fc.assert(
    fc.property(changes, quarters(-12, 12), quarters(1, 288), ([zone, change], lead, length) => {
      const start = Date.parse(change) + lead;
      const span = { starts_at: iso(start), ends_at: iso(start + length) };
      expect(readLocalSpan(toLocalSpan(span, zone), zone)).toEqual({ ok: true, value: span });
    }),
    { seed: 1, numRuns: 300 },
  );
});
