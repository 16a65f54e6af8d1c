import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { iso, MINUTE } from "./durations";
import {
  addDays,
  daysBetween,
  instantsAt,
  isRealDate,
  localDate,
  localTime,
  offsetMinutes,
  weekdayOf,
} from "./hospital-time";

const LONDON = "Europe/London";

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

describe("a hospital's clock", () => {
  test("is the same on a device in New York", () => {
    vi.stubEnv("TZ", "America/New_York");
    expect(new Date("2032-07-18T07:00:00Z").getHours()).toBe(3);

    expect(instantsAt("2032-07-18", "08:00", LONDON)).toEqual(["2032-07-18T07:00:00.000Z"]);
    expect(localTime("2032-07-18T07:00:00Z", LONDON)).toBe("08:00");
    // New York skips this time, and London does not.
    expect(instantsAt("2032-03-14", "02:30", LONDON)).toEqual(["2032-03-14T02:30:00.000Z"]);
  });

  test("is right on an engine whose Date parses only ISO text", () => {
    const strict = (value) => (typeof value === "string" && !/^\d{4}-/.test(value) ? NaN : value);
    vi.stubGlobal(
      "Date",
      new Proxy(Date, { construct: (Real, values) => new Real(...values.map(strict)) }),
    );
    expect(new Date("7/18/2032, 8:39:00 AM").getTime()).toBeNaN();

    expect(localTime("2032-07-18T00:39:00Z", "Asia/Shanghai")).toBe("08:39");
    expect(instantsAt("2032-07-18", "08:39", "Asia/Shanghai")).toEqual([
      "2032-07-18T00:39:00.000Z",
    ]);
  });

  test("shows midnight as 00:00 of the new day", () => {
    expect(localTime("2032-07-17T23:00:00Z", LONDON)).toBe("00:00");
    expect(localDate("2032-07-17T23:00:00Z", LONDON)).toBe("2032-07-18");
  });

  test.each([
    [LONDON, 60],
    ["America/Chicago", -300],
    ["Asia/Kathmandu", 345],
    ["Pacific/Kiritimati", 840],
  ])("in %s is %i minutes ahead in July, whatever the seconds", (zone, minutes) => {
    expect(offsetMinutes("2032-07-18T07:00:59.999Z", zone)).toBe(minutes);
  });

  test("never shows a skipped time, and shows a repeated one twice", () => {
    expect(instantsAt("2032-03-28", "01:30", LONDON)).toEqual([]);
    expect(instantsAt("2032-10-31", "01:30", LONDON)).toEqual([
      "2032-10-31T00:30:00.000Z",
      "2032-10-31T01:30:00.000Z",
    ]);
    // These clocks go back by half an hour.
    expect(instantsAt("2032-04-04", "01:45", "Australia/Lord_Howe")).toEqual([
      "2032-04-03T14:45:00.000Z",
      "2032-04-03T15:15:00.000Z",
    ]);
  });

  test("leads back to any instant, in any zone", () => {
    const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
    fc.assert(
      fc.property(zones, fc.nat(366 * 24 * 60), (zone, minutes) => {
        const moment = iso(Date.UTC(2032, 0) + minutes * MINUTE);
        expect(instantsAt(localDate(moment, zone), localTime(moment, zone), zone)).toContain(
          moment,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("calendar dates", () => {
  test.each([
    ["2032-02-29", true],
    ["2033-02-29", false],
    ["2032-02-30", false],
    ["2032-13-01", false],
    ["2032-3-1", false],
    ["", false],
  ])("%j is real: %s", (date, real) => {
    expect(isRealDate(date)).toBe(real);
  });

  test("are counted in whole days across a clock change and a new year", () => {
    vi.stubEnv("TZ", LONDON);
    expect(addDays("2032-03-27", 2)).toBe("2032-03-29");
    expect(addDays("2033-01-01", -1)).toBe("2032-12-31");
    expect(daysBetween("2032-03-27", "2032-03-29")).toBe(2);
    expect(daysBetween("2032-11-01", "2032-10-30")).toBe(-2);
  });

  test("start the week on Monday", () => {
    expect(["2032-03-15", "2032-03-21"].map(weekdayOf)).toEqual([0, 6]);
  });
});
