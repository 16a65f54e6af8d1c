import { type Hospital, newPosting, type Posting } from "@wardwave/schemas";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addDays } from "../hospital-time";
import {
  blankDraft,
  clockTimesOf,
  copiesOf,
  type Draft,
  type DraftShift,
  draftBody,
  draftFromEarlier,
  draftGaps,
  draftOfPosting,
  draftProblemsOf,
  draftTotalsLabel,
  locateProblems,
  mergeDrafts,
  type PlacedShift,
  publishWarnings,
  repeatDates,
  repeatProblem,
  roomProblem,
  shiftsOfDraft,
  standingProblems,
  suggestedDeadline,
  timesMoved,
  weeksToPassToday,
  withDeadlineFollowing,
  withoutSection,
  withoutShifts,
  withSectionMoved,
  withShifts,
} from ".";

let issued = 0;
const newId = () => `00000000-0000-4000-8000-${String(++issued).padStart(12, "0")}`;
const hospital = (name: string, timezone: string) => ({ id: newId(), name, timezone }) as Hospital;
const northgate = hospital("Northgate", "Europe/London");
const lakeview = hospital("Lakeview", "America/Chicago");
const skill_id = newId();

function placed(date: string, start = "08:30", end = "16:00", at = northgate): PlacedShift {
  const times = timesMoved({ date, start, end }, 0, at.timezone);
  return {
    hospital: at,
    shift: { id: newId(), ward: "ICU", skill_id, slots: 2, rate_note: null, notes: null, times },
  };
}

const put = (draft: Draft, ...shifts: PlacedShift[]) => withShifts(draft, shifts, newId);
const changed = (source: PlacedShift, changes: Partial<DraftShift>) => ({
  ...source,
  shift: { ...source.shift, ...changes },
});
const draftWith = (...shifts: PlacedShift[]) =>
  put({ ...blankDraft(newId()), title: "March", deadline: "2032-03-21T18:00:00.000Z" }, ...shifts);
const sectionId = (draft: Draft, index: number) => draft.sections[index]?.id ?? "";

function stored({ id, sections, ...heading }: Draft, list = {}): Posting {
  const lists = sections.map((section) => ({
    ...heading,
    ...section,
    shifts: section.shifts.map(({ times, ...shift }) => ({ status: "open", ...shift, ...times })),
    ...list,
  }));
  return { id, lists } as unknown as Posting;
}

function copy(source: PlacedShift, dates: string[], hospitals = [source.hospital]) {
  return copiesOf(draftWith(source), source, { dates, hospitals }, newId).map(
    ({ shift }) => shift.times,
  );
}

describe("a draft", () => {
  it("names what the server still needs", () => {
    const draft = blankDraft(newId());
    expect(Object.keys(draftGaps(draft))).toEqual(["title", "lists", "deadline"]);
    expect(draftBody(draft)).toBeNull();
  });

  it("makes a body that the API accepts, and comes back the same", () => {
    const draft = draftWith(placed("2032-03-23"), placed("2032-03-22", "20:00", "08:00", lakeview));
    expect(newPosting.safeParse(draftBody(draft)).error).toBeUndefined();
    expect(draftOfPosting(stored(draft))).toEqual(draft);
    expect(draftTotalsLabel(draft)).toBe("2 shifts · 4 slots · 2 hospitals");
  });

  it("keeps shifts in order, and leaves other hospitals' sections as they were", () => {
    const [late, early] = [placed("2032-03-25"), placed("2032-03-22")];
    const before = draftWith(late, placed("2032-03-22", "08:00", "12:00", lakeview));
    const after = put(before, early);
    expect(after.sections[0]?.shifts).toEqual([early.shift, late.shift]);
    expect(after.sections[1]).toBe(before.sections[1]);
  });

  it("keeps clock times when a section moves to a hospital in another zone", () => {
    const draft = draftWith(placed("2032-07-18", "08:00"));
    const moved = withSectionMoved(draft, sectionId(draft, 0), lakeview, newId);
    expect(shiftsOfDraft(moved)[0]?.times).toMatchObject({ starts_at: "2032-07-18T13:00:00.000Z" });
  });

  it("names the limit on shifts, and the room that is left", () => {
    const one = placed("2032-03-22");
    const draft = draftWith(...Array.from({ length: 1998 }, () => changed(one, { id: newId() })));
    expect(roomProblem(draft, 2)).toBeNull();
    expect(roomProblem(draft, 3)).toBe(
      "At most 2,000 shifts in one list. There is room for 2 more.",
    );
  });

  it("points each part of a refusal at its shift, section or field", () => {
    const [first, second] = [placed("2032-03-22"), placed("2032-03-23")];
    const draft = draftWith(first, second);
    const fields = {
      "lists.0.shifts.7.starts_at": "past",
      "lists.0.shifts.1.skill_id": "unknown",
      "lists.0.groups": "deleted",
      "lists.0.deadline": "passed",
    };
    const subjects = { "lists.0.shifts.7.starts_at": first.shift.id };
    expect(draftProblemsOf({ fields, subjects }, draft)).toEqual({
      [first.shift.id]: "past",
      [second.shift.id]: "unknown",
      [sectionId(draft, 0)]: "deleted",
      deadline: "passed",
    });
  });

  it("suggests the evening before as a deadline, or the start when that is too near", () => {
    const draft = draftWith(placed("2032-07-18", "08:00"));
    expect(suggestedDeadline(draft, "2032-07-10T09:00Z")).toBe("2032-07-17T17:00:00.000Z");
    expect(suggestedDeadline(draft, "2032-07-17T15:00Z")).toBe("2032-07-18T07:00:00.000Z");
    expect(suggestedDeadline(draft, "2032-07-19T00:00Z")).toBeNull();
  });
});

describe("copies", () => {
  it("08:30 on 2032-03-22, copied a week on, is 08:30 again, which is 07:30Z", () => {
    expect(copy(placed("2032-03-22"), ["2032-03-29"])).toMatchObject([
      { starts_at: "2032-03-29T07:30:00.000Z" },
    ]);
  });

  it("keep their clock times on any day at any hospital", () => {
    const source = placed("2032-01-01", "01:30", "02:30");
    const anywhere = fc.constantFrom(northgate, lakeview);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 365 }), anywhere, (days, at) => {
        const date = addDays("2032-01-01", days);
        const clocks = copy(source, [date], [at]).map((times) =>
          clockTimesOf({ ...source.shift, times }, at.timezone),
        );
        expect(clocks).toMatchObject([{ date, start: "01:30", end: "02:30" }]);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ["2032-03-28", /clocks skip/],
    ["2032-10-31", /happens twice/],
  ])("are flagged at 01:30 on %s, and keep the draft off the server", (date, reason) => {
    const source = placed("2032-03-22", "01:30");
    const to = { dates: [date], hospitals: [northgate] };
    const draft = draftWith(source, ...copiesOf(draftWith(source), source, to, newId));
    expect(Object.values(draftGaps(draft))).toEqual([expect.stringMatching(reason)]);
    expect(draftBody(draft)).toBeNull();
  });

  it("leave out work that the draft already has", () => {
    const source = placed("2032-03-22");
    const draft = draftWith(source, placed("2032-03-23"));
    const to = { dates: ["2032-03-22", "2032-03-23"], hospitals: [northgate, lakeview] };
    const places = copiesOf(draft, source, to, newId).map((each) => each.hospital.name);
    expect(places).toEqual(["Lakeview", "Lakeview"]);
  });

  it("repeat on chosen weekdays up to and including the last day, for a year at most", () => {
    expect(repeatDates("2032-03-22", "2032-03-29", [0, 2])).toEqual([
      "2032-03-22",
      "2032-03-24",
      "2032-03-29",
    ]);
    expect(repeatProblem("2032-03-22", "2099-01-01")).toMatch(/at most a year/);
    expect(repeatDates("2032-03-22", "2032-03-01", [0])).toEqual([]);
  });
});

describe("a list made from an earlier one", () => {
  it("moves shifts and deadline by whole weeks across a change of the clocks", () => {
    const earlier = draftWith(placed("2032-03-22"));
    const plan = { groups: [newId()], later: [], wider: { at: "2032-03-15T11:00:00.000Z" } };
    const posting = stored(earlier, { plan, published_at: "2032-03-15T09:00:00.000Z" });
    const draft = draftFromEarlier(newId(), posting, 2, newId);
    expect(draft.deadline).toBe("2032-04-04T17:00:00.000Z");
    expect(draft.sections).toMatchObject([
      {
        plan: { wider: { after_minutes: 120 } },
        shifts: [{ times: { starts_at: "2032-04-05T07:30:00.000Z" } }],
      },
    ]);
    expect(shiftsOfDraft(draft)[0]?.id).not.toBe(shiftsOfDraft(earlier)[0]?.id);
  });

  it.each([
    ["2032-03-10T09:00Z", 1],
    ["2032-03-28T09:00Z", 1],
    ["2032-03-29T05:00Z", 2],
  ])("is first offered, on %s, %i weeks on", (now, weeks) => {
    expect(weeksToPassToday("2032-03-22T08:30Z", "Europe/London", now)).toBe(weeks);
  });
});

describe("two administrators' edits", () => {
  const wording = { skill: () => "Anaesthetics", plan: () => "plan" };
  const [one, two] = [placed("2032-03-22"), placed("2032-03-23")];
  const base = draftWith(one, two);

  it("are all kept when they touch different things", () => {
    const added = placed("2032-03-24", "08:00", "12:00", lakeview);
    const mine = put({ ...base, title: "Mine" }, changed(one, { slots: 5 }));
    const theirs = put(withoutShifts(base, [two.shift.id]), added);
    const { draft, clashes } = mergeDrafts({ base, mine, theirs }, "mine", wording);
    expect(clashes).toEqual([]);
    expect(draft.title).toBe("Mine");
    expect(shiftsOfDraft(draft)).toEqual([{ ...one.shift, slots: 5 }, added.shift]);
  });

  it("clash, with both values, when they change the same shift", () => {
    const mine = put({ ...base, title: "Mine" }, changed(one, { slots: 5 }));
    const theirs = put(base, changed(one, { slots: 1 }));
    const { draft, clashes } = mergeDrafts({ base, mine, theirs }, "theirs", wording);
    expect(clashes).toEqual([
      {
        label: "A shift at Northgate",
        mine: "Mon 22 Mar · 08:30–16:00 · Anaesthetics · ICU · 5 slots",
        theirs: "Mon 22 Mar · 08:30–16:00 · Anaesthetics · ICU · 1 slot",
      },
    ]);
    expect(draft).toEqual({ ...theirs, title: "Mine" });
  });

  it("clash when one removes a hospital that the other added to", () => {
    const mine = put(base, placed("2032-03-24"));
    const theirs = withoutSection(base, sectionId(base, 0));
    expect(mergeDrafts({ base, mine, theirs }, "mine", wording).clashes).toEqual([
      { label: "Northgate", mine: "Kept, with 3 shifts", theirs: "Removed" },
    ]);
  });
});

describe("checks before publishing", () => {
  const now = "2032-03-01T09:00Z";

  it("moves a suggested deadline with the first shift, and never a chosen one", () => {
    const add = (draft: Draft, date: string) =>
      withDeadlineFollowing(draft, put(draft, placed(date)), now);
    const suggested = add(blankDraft(newId()), "2032-03-22");
    expect(suggested.deadline).toBe("2032-03-21T18:00:00.000Z");
    expect(add(suggested, "2032-03-15").deadline).toBe("2032-03-14T18:00:00.000Z");
    const chosen = { ...suggested, deadline: "2032-03-19T12:00:00.000Z" };
    expect(add(chosen, "2032-03-15").deadline).toBe(chosen.deadline);
  });

  it("keeps each problem until its own subject is edited", () => {
    const [first, second] = [placed("2032-02-02"), placed("2032-02-03")];
    const refused = draftWith(first, second);
    const problems = { [second.shift.id]: "later", [first.shift.id]: "sooner", deadline: "passed" };
    const left = (draft: Draft) =>
      locateProblems(draft, standingProblems(problems, refused, draft)).map((each) => each.message);
    expect(left({ ...refused, title: "April" })).toEqual(["passed", "sooner", "later"]);
    expect(left(put(refused, changed(first, { slots: 3 })))).toEqual(["passed", "later"]);
    expect(left(withoutShifts({ ...refused, deadline: null }, [second.shift.id]))).toEqual([
      "sooner",
    ]);
  });

  it("warns of a skill that nobody has and a wave that reaches nobody, by hospital", () => {
    const draft = draftWith(placed("2032-03-22"), placed("2032-03-22", "08:00", "16:00", lakeview));
    const reaches = [
      { hospital_id: northgate.id, steps: [], wider: 4, uncovered_skill_ids: [] },
      { hospital_id: lakeview.id, steps: [], wider: 0, uncovered_skill_ids: [skill_id] },
    ];
    expect(publishWarnings(draft, reaches, () => "Perfusion")).toEqual([
      "Nobody at Lakeview is verified for Perfusion",
      "Nobody would be invited at Lakeview",
    ]);
  });
});
