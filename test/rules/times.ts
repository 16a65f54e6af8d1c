/** From the clock times that people type, through the API, to what each hospital's clock shows. */

import { HOUR, hoursLabel, lengthOf, moveLocalSpan, readLocalSpan } from "@wardwave/core";
import { expect, onTestFinished, test, vi } from "vitest";
import type { StandIn } from "../stand-in";
import { badFields, idsOf, scene } from "./scene";

const LONDON = "Europe/London";

export function times(server: StandIn) {
  /** The shift as a professional gets it, after an administrator typed these times. */
  async function typed(local, timezone = LONDON) {
    const { ana, publish } = await scene(server, { timezone });
    const { shift } = await publish({ shifts: [readLocalSpan(local, timezone).value] });
    return { ...(await ana.open(shift)), invitation: (await ana.told())[0].body };
  }

  test.for([
    ["2032-05-10", "19:00", "09:00", 14],
    ["2032-05-10", "08:00", "08:00", 24],
    ["2032-03-27", "20:00", "08:00", 11],
    ["2032-10-30", "20:00", "08:00", 13],
  ])("on %s, %s to %s ends the next day and lasts %i h", async ([date, start, end, length]) => {
    const shift = await typed({ date, start, end });
    expect(lengthOf(shift)).toBe(length * HOUR);
    expect(shift.invitation).toContain(`${start}–${end} +1`);
  });

  test("08:30 copied a week on, past a change of the clocks, is 08:30 again", async () => {
    const shift = await typed(
      moveLocalSpan({ date: "2032-03-22", start: "08:30", end: "12:00" }, 7),
    );
    expect(shift.starts_at).toBe("2032-03-29T07:30:00.000Z");
    expect(shift.invitation).toContain("Mon 29 Mar, 08:30–12:00");
  });

  test("08:00 typed in New York for a London hospital is 07:00Z, and shown as 08:00", async () => {
    vi.stubEnv("TZ", "America/New_York");
    onTestFinished(() => vi.unstubAllEnvs());
    const shift = await typed({ date: "2032-07-18", start: "08:00", end: "16:00" });
    expect(new Date(shift.starts_at).getHours()).toBe(3);
    expect(shift.starts_at).toBe("2032-07-18T07:00:00.000Z");
    expect(hoursLabel(shift, shift.hospital.timezone)).toBe("08:00–16:00");
    expect(shift.invitation).toContain("08:00–16:00");
  });

  test("00:39Z at a hospital in Shanghai is 08:39", async () => {
    const shift = await typed(
      { date: "2032-07-18", start: "08:39", end: "12:00" },
      "Asia/Shanghai",
    );
    expect(shift.starts_at).toBe("2032-07-18T00:39:00.000Z");
    expect(shift.invitation).toContain("08:39–12:00");
  });

  test("a time that the clocks skip is refused, and one that they repeat asks which", () => {
    const read = (date, startOccurrence?) =>
      readLocalSpan({ date, start: "01:30", end: "09:00", startOccurrence }, LONDON);
    expect(read("2032-03-28").problem.message).toContain("the clocks skip that time");
    expect(read("2032-10-31").problem.kind).toBe("repeated");
    expect(read("2032-10-31", "first").value.starts_at).toBe("2032-10-31T00:30:00.000Z");
    expect(read("2032-10-31", "second").value.starts_at).toBe("2032-10-31T01:30:00.000Z");
  });

  test("the API needs an offset, answers in UTC, and never adjusts an instant", async () => {
    const { draft } = await scene(server);
    const save = (starts_at, ends_at) => draft({ shifts: [{ starts_at, ends_at }] });
    const { shifts } = await save("2032-05-10T19:00:00-05:00", "2032-05-11T09:00:00+01:00");
    expect(shifts).toMatchObject([
      { starts_at: "2032-05-11T00:00:00.000Z", ends_at: "2032-05-11T08:00:00.000Z" },
    ]);
    expect(await badFields(save("2032-05-10T19:00:00", "2032-05-10T21:00:00Z"))).toEqual([
      "shifts.0.starts_at",
    ]);
    for (const end of ["2032-05-10T09:00:00Z", "2032-05-10T19:00:00Z"]) {
      expect(await badFields(save("2032-05-10T19:00:00Z", end))).toEqual(["shifts.0.ends_at"]);
    }
  });

  test("from and to are inclusive dates of the start, on the hospital's clock", async () => {
    const timezone = "America/Chicago";
    const { admin, ana, publish } = await scene(server, { timezone });
    const starts = ["17 23:59", "18 00:00", "19 23:59", "20 00:00"].map((text) => {
      const [day, start] = text.split(" ");
      return readLocalSpan({ date: `2032-07-${day}`, start, end: "06:00" }, timezone).value;
    });
    const { shifts } = await publish({ shifts: starts });
    const query = { from: "2032-07-18", to: "2032-07-19" };
    expect(await ana.feed(query)).toEqual(idsOf(shifts.slice(1, 3)));
    expect((await admin.api.getBoard({ query })).items).toMatchObject([
      { date: "2032-07-18", slots: 1 },
      { date: "2032-07-19", slots: 1 },
    ]);
  });

  test("Past holds ended shifts, and declined, withdrawn and cancelled requests", async () => {
    const { admin, ana, hours, publish, until } = await scene(server);
    const { shifts } = await publish({ shifts: [hours(1, 2), hours(2, 9), hours(72)] });
    const [ended, underWay, ahead] = shifts;
    const past = [
      await admin.assign(ended, ana),
      await admin.decline(await ana.request(ahead)),
      await ana.withdraw(await ana.request(ahead)),
      await admin.release(await admin.assign(ahead, ana)),
    ];
    const confirmed = [await admin.assign(underWay, ana)];
    const requested = [await ana.request(ahead)];
    await until(3);
    for (const [segment, expected] of Object.entries({ requested, confirmed, past })) {
      const { items } = await ana.api.listMyRequests({ query: { segment } });
      expect(idsOf(items).sort(), segment).toEqual(idsOf(expected).sort());
    }
  });
}
