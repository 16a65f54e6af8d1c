import type { WaveStep } from "@wardwave/schemas";
import { describe, expect, it } from "vitest";
import { aListSummary, aManagedShift, aRequester } from "../../test/admin-records";
import { NOW } from "../../test/records";
import { deviceZone } from "../hospital-time";
import {
  boardDates,
  canRepost,
  coverRows,
  declinedByFilling,
  firstInLine,
  impactLines,
  neediestRows,
  recentMark,
  responseLine,
  rivalEdits,
  shiftReadout,
  standingLine,
  touchedFields,
  warningsOf,
  waveHeadline,
} from ".";

const names = (requests: { id: string }[]) => requests.map(({ id }) => id);

describe("requesters", () => {
  const shift = aManagedShift({
    slots: 3,
    filled: 1,
    requests: [
      aRequester("ana", { status: "confirmed" }),
      aRequester("ben", { rest_before_minutes: 480 }),
      aRequester("cho"),
      aRequester("dev"),
      aRequester("eli"),
    ],
  });

  it("declines the others only when the shift fills", () => {
    expect(declinedByFilling(shift, ["cho"])).toEqual([]);
    expect(names(declinedByFilling(shift, ["cho", "dev"]))).toEqual(["ben", "eli"]);
  });

  it("counts those chosen beyond the free slots among the declined", () => {
    expect(names(declinedByFilling(shift, ["ben", "cho", "dev", "eli"]))).toEqual(["dev", "eli"]);
  });

  it("puts nobody with a warning first in line", () => {
    expect(names(firstInLine([shift]))).toEqual(["cho", "dev"]);
  });

  it("gives the gravest warning first, and none once a request has ended", () => {
    const troubled = aRequester("ana", {
      eligible: false,
      failed_channels: ["email", "sms"],
      rest_after_minutes: 0,
    });
    expect(warningsOf(troubled).map(({ text }) => text)).toEqual([
      "No longer eligible",
      "Email and SMS failed",
      "No rest after",
    ]);
    expect(warningsOf({ ...troubled, status: "declined" })).toEqual([]);
  });

  it("says where someone stands with the hospital", () => {
    const regular = aRequester("ana", { groups: ["Core team"], shifts_worked: 14 });
    expect(standingLine(regular)).toBe("Core team · 14 shifts here");
    expect(standingLine(aRequester("ben"))).toBe("Wider pool · New here");
  });
});

describe("what a change will do", () => {
  it("names the first few people and counts the rest", () => {
    const told = [{ kind: "invite" as const, count: 12, names: ["Ana", "Ben", "Cho", "Dev"] }];
    expect(impactLines({ told, deadline_moves_to: NOW }, deviceZone(), NOW)).toEqual([
      "Ana, Ben, Cho and 9 others will be offered the work.",
      expect.stringMatching(/^The deadline moves to today at \d\d:\d\d\.$/),
    ]);
  });

  it("says so when nobody is told", () => {
    expect(impactLines({ told: [], deadline_moves_to: null }, "UTC", NOW)).toEqual([
      "Nobody needs to be told.",
    ]);
  });
});

describe("two administrators editing", () => {
  it("sends only the fields that were touched, and a cleared one as null", () => {
    const opened = { ward: "ICU", slots: 2, rate_note: "£90/h", notes: null };
    const edited: Record<string, unknown> = {
      ...opened,
      slots: 3,
      rate_note: undefined,
      notes: undefined,
    };
    expect(touchedFields(opened, edited)).toEqual({ slots: 3, rate_note: null });
  });

  it("shows both values of what they changed", () => {
    const readout = (fields = {}) => shiftReadout(aManagedShift(fields), "Anaesthetics", "UTC");
    expect(
      rivalEdits(
        readout(),
        readout({ rate_note: "£125/h", ward: "ICU" }),
        readout({ rate_note: "£120/h", slots: 3 }),
      ),
    ).toEqual([
      { label: "Slots", theirs: "3", yours: null },
      { label: "Rate", theirs: "£120/h", yours: "£125/h" },
    ]);
  });
});

describe("progress", () => {
  it("offers to repost only an unfilled shift with enough of it left", () => {
    const midway = "2032-07-18T10:00:00Z";
    expect(canRepost(aManagedShift(), midway)).toBe(true);
    expect(canRepost(aManagedShift(), NOW)).toBe(false);
    expect(canRepost(aManagedShift(), "2032-07-18T14:10:00Z")).toBe(false);
    expect(canRepost(aManagedShift({ filled: 1, reposted: 1 }), midway)).toBe(false);
  });

  it("marks added and changed shifts for a day", () => {
    const later = "2032-07-11T10:00:00Z";
    expect(recentMark(aManagedShift(), NOW, later)).toBeNull();
    expect(recentMark(aManagedShift({ created_at: later }), NOW, later)).toBe("New");
    expect(recentMark(aManagedShift({ changed_at: later }), NOW, later)).toBe("Changed");
    expect(
      recentMark(aManagedShift({ changed_at: later }), NOW, "2032-07-12T10:00:00Z"),
    ).toBeNull();
  });

  it("sums up a ladder of waves", () => {
    const counts = { reach: 0, invited: 7, seen: 6, requested: 4, passed: 2 };
    const sent: WaveStep = {
      id: "first",
      wave: "preferred",
      groups: [],
      due_at: NOW,
      sent_at: NOW,
      ...counts,
    };
    const at = "2032-07-11T09:24:00.000Z";
    const steps = [sent, sent, { ...sent, sent_at: null }];
    const list = aListSummary({ status: "preferred", wider_wave_at: at, next_wave_at: at });
    expect(waveHeadline(list, steps, NOW)).toBe("Wave 2 of 3 · wider pool in 24 min");
    expect(responseLine([sent, sent])).toBe("14 invited · 12 seen · 8 requested · 4 can't");
  });
});

describe("the cover board", () => {
  const hospital = (id: string, timezone = "Europe/London") => ({
    ...aListSummary().hospital,
    id,
    timezone,
  });
  const cell = (hospital_id: string, slots: number, filled: number, next_24h = 0) => ({
    hospital_id,
    date: "2032-07-11",
    slots,
    filled,
    pending: 0,
    next_24h,
  });

  it("starts on the earliest today of its hospitals", () => {
    const hospitals = [hospital("northgate"), hospital("lakeview", "America/Chicago")];
    const night = "2032-07-11T02:00:00Z";
    expect(boardDates(hospitals, night, 0, 2)).toEqual(["2032-07-10", "2032-07-11"]);
    expect(boardDates(hospitals, night, 1, 2)).toEqual(["2032-07-12", "2032-07-13"]);
  });

  it("picks urgent gaps before large ones, and keeps the hospitals' order", () => {
    const rows = coverRows(
      ["a", "b", "c", "d", "e"].map((id) => hospital(id)),
      ["2032-07-11"],
      [cell("a", 2, 2), cell("b", 3, 0), cell("c", 9, 0), cell("d", 1, 0, 1)],
    );
    expect(rows.map(({ days }) => days[0]?.state)).toEqual([
      "covered",
      "gap",
      "gap",
      "urgent",
      "no_shifts",
    ]);
    expect(neediestRows(rows, 2).map((row) => row.hospital.id)).toEqual(["c", "d"]);
  });
});
