import { describe, expect, it } from "vitest";
import { aListSummary, aManagedShift, aRequester } from "../../test/admin-records";
import { aShift, NOW } from "../../test/records";
import { confirmEffect, firstInLine, queuedShifts, rosterOf, withChoice } from ".";

const hours = (day: number, from: string, to: string) => ({
  starts_at: `2032-07-${day}T${from}:00.000Z`,
  ends_at: `2032-07-${day}T${to}:00.000Z`,
});
const shiftIds = (entries: { shift: { id: string } }[]) => entries.map(({ shift }) => shift.id);

describe("a roster", () => {
  const lists = [
    [
      aManagedShift({ id: "ended", ...hours(10, "08:00", "16:00") }),
      aManagedShift({ id: "cancelled", status: "cancelled", ...hours(12, "08:00", "16:00") }),
      aManagedShift({ id: "asked", ward: "ICU", requests: [aRequester("Mei Lin")] }),
    ],
    [
      aManagedShift({
        id: "full",
        filled: 2,
        requests: [
          aRequester("Tomás Reyes", { status: "confirmed" }),
          aRequester("Mei Lin", { status: "declined" }),
        ],
        ...hours(13, "08:00", "16:00"),
      }),
      aManagedShift({ id: "started", ...hours(11, "08:00", "16:00") }),
    ],
  ].map((shifts) => ({
    ...aListSummary(),
    invited: { preferred: 0, wider: 0 },
    plan: null,
    shifts,
  }));

  it("runs soonest first across hospitals, with what is over or cancelled last", () => {
    expect(shiftIds(rosterOf(lists, { text: "" }, NOW))).toEqual([
      "started",
      "full",
      "asked",
      "ended",
      "cancelled",
    ]);
  });

  it.each([
    [{ text: "tomas" }, ["full"]],
    [{ text: "MEI" }, ["asked"]],
    [{ text: "icu" }, ["asked"]],
    [{ text: "", focus: "unfilled" }, ["started", "asked"]],
    [{ text: "", focus: "to_decide" }, ["asked"]],
  ] as const)("narrows to %j", (filter, expected) => {
    expect(shiftIds(rosterOf(lists, filter, NOW))).toEqual(expected);
  });
});

describe("the queue", () => {
  const queued = (name: string, id: string) => ({
    ...aRequester(name, { shift_id: id }),
    shift: aShift({ id }),
  });
  const queue = [queued("ana", "early"), queued("ben", "early"), queued("cho", "late")];

  it("gathers requests under their shifts", () => {
    expect(queuedShifts(queue, false).map(({ shift }) => shift.requests.length)).toEqual([2, 1]);
  });

  it("leaves out a shift whose requests may go on over the page", () => {
    expect(shiftIds(queuedShifts(queue, true))).toEqual(["early"]);
  });

  it("suggests nobody for two shifts without rest between them", () => {
    const requests = [aRequester("ana"), aRequester("ben")];
    const shifts = [
      hours(18, "08:00", "13:00"),
      hours(18, "20:00", "23:00"),
      hours(19, "00:00", "08:00"),
    ].map((span) => aManagedShift({ slots: 1, requests, ...span }));
    expect(firstInLine(shifts).map(({ id }) => id)).toEqual(["ana", "ben", "ana"]);
  });

  const shift = aManagedShift({
    slots: 2,
    requests: ["ana", "ben", "cho"].map((name) => aRequester(name)),
  });

  it("never holds more ticks for a shift than it has free slots", () => {
    expect(withChoice(["elsewhere", "ana"], shift, "ben")).toEqual(["elsewhere", "ana", "ben"]);
    expect(withChoice(["elsewhere", "ana", "ben"], shift, "cho")).toEqual([
      "elsewhere",
      "ben",
      "cho",
    ]);
  });

  it("says what a confirm does to the rest of the shift", () => {
    expect(confirmEffect(shift, "ana")).toBe("Confirming leaves 1 slot open.");
    expect(confirmEffect({ ...shift, filled: 1 }, "ana")).toBe(
      "Last slot: confirming declines 2 others.",
    );
  });
});
