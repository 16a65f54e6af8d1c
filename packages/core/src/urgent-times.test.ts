import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { hoursLabel } from "./time-labels";
import { urgentTimes } from "./urgent-times";

const LONDON = "Europe/London";
const day = { starts_at: "2032-01-05T08:00:00.000Z", ends_at: "2032-01-05T20:00:00.000Z" };
const night = { starts_at: "2032-01-05T20:00:00.000Z", ends_at: "2032-01-06T08:00:00.000Z" };

const offered = (like: typeof day, now: string) =>
  urgentTimes(like, LONDON, now).map(({ label, span }) => `${label} ${hoursLabel(span, LONDON)}`);

describe("urgent cover like an earlier shift", () => {
  it("keeps its clock times in summer, and offers today first", () => {
    expect(offered(day, "2032-07-18T05:30Z")).toEqual([
      "Today 08:00–20:00",
      "Tomorrow 08:00–20:00",
      "In 1 h 07:30–19:30",
    ]);
  });

  it("offers the rest of a shift first while most of it is left", () => {
    expect(offered(day, "2032-01-20T08:10Z")[0]).toBe("Rest of shift 08:40–20:00");
    expect(offered(night, "2032-01-20T00:30Z")[0]).toBe("Rest of shift 01:00–08:00");
    expect(offered(day, "2032-01-20T18:00Z")[0]).toBe("Tomorrow 08:00–20:00");
  });

  it("leaves out a day on which the clocks skip its start", () => {
    const early = { ...day, starts_at: "2032-01-05T01:30:00.000Z" };
    expect(offered(early, "2032-03-27T22:00Z").join()).not.toContain("Tomorrow");
  });

  it("always has a choice, and never one in the past", () => {
    const in2032 = fc.integer({ min: Date.UTC(2032, 0), max: Date.UTC(2033, 0) });
    const zones = fc.constantFrom(LONDON, "America/Chicago", "Asia/Kathmandu");
    fc.assert(
      fc.property(fc.constantFrom(day, night), zones, in2032, (like, zone, now) => {
        const starts = urgentTimes(like, zone, now).map(({ span }) => Date.parse(span.starts_at));
        expect(starts).not.toHaveLength(0);
        expect(Math.min(...starts)).toBeGreaterThan(now);
      }),
      { seed: 1 },
    );
  });
});
