/** A list as it is being written. Unlike the server's draft, it may be incomplete. */

import {
  type Hospital,
  type InstantBooking,
  listTitle,
  type NewPosting,
  type PlanOutline,
  type Posting,
} from "@wardwave/schemas";
import { dequal } from "dequal";
import { WIDE_OUTLINE } from "../plans";
import { counted } from "../sentences";
import { dateLabel } from "../time-labels";
import {
  clockTimesOf,
  type DraftShift,
  draftShiftOf,
  inStartOrder,
  isFlagged,
} from "./draft-shift";

/** One hospital's part, which the server stores as a list with the same id. */
export interface DraftSection {
  id: string;
  hospital: Hospital;
  plan: PlanOutline;
  /** In order of start. */
  shifts: DraftShift[];
}

export interface Draft {
  id: string;
  title: string;
  deadline: string | null;
  instant_booking: InstantBooking;
  sections: DraftSection[];
}

export function blankDraft(id: string): Draft {
  return { id, title: "", deadline: null, instant_booking: "off", sections: [] };
}

/** True while it holds nothing that somebody would mind typing again. */
export function isBlankDraft(draft: Draft): boolean {
  return !draft.title.trim() && !draft.deadline && shiftsOfDraft(draft).length === 0;
}

export function shiftsOfDraft(draft: Pick<Draft, "sections">): DraftShift[] {
  return draft.sections.flatMap((section) => section.shifts);
}

export function draftOfPosting({ id, lists }: Posting): Draft {
  const { title, deadline, instant_booking } = lists[0] ?? blankDraft(id);
  const sections = lists.map((list) => ({
    id: list.id,
    hospital: list.hospital,
    plan: list.plan ?? WIDE_OUTLINE,
    shifts: inStartOrder(list.shifts.map((shift) => draftShiftOf(shift.id, shift))),
  }));
  return { id, title, deadline, instant_booking, sections };
}

/** "3 shifts · 5 slots · 2 hospitals" */
export function draftTotalsLabel(draft: Draft): string {
  const shifts = shiftsOfDraft(draft);
  const slots = shifts.reduce((sum, shift) => sum + shift.slots, 0);
  const totals = [counted(shifts.length, "shift"), counted(slots, "slot")];
  if (draft.sections.length > 1) totals.push(counted(draft.sections.length, "hospital"));
  return totals.join(" · ");
}

/** "Mon 18 Jan – Fri 22 Jan": the first and last days on which a shift starts. */
export function draftDatesLabel({ sections }: Draft): string {
  const dates = sections
    .flatMap(({ hospital, shifts }) =>
      [shifts[0], shifts.at(-1)].flatMap((shift) =>
        shift ? clockTimesOf(shift, hospital.timezone).date : [],
      ),
    )
    .sort();
  return [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])].map(dateLabel).join(" – ");
}

/** Messages by what they are about: `title`, `deadline`, `lists`, or a section's or shift's id. */
export type DraftProblems = Record<string, string>;

/** What keeps the server from storing it. */
export function draftGaps(draft: Draft): DraftProblems {
  const gaps: DraftProblems = {};
  const titleIssue = listTitle.safeParse(draft.title).error?.issues[0];
  if (titleIssue) gaps.title = titleIssue.message;
  if (draft.sections.length === 0) gaps.lists = "Choose a hospital";
  if (!draft.deadline) gaps.deadline = "Say when requests close";
  for (const { id, times } of shiftsOfDraft(draft)) {
    if (isFlagged(times)) gaps[id] = times.problem;
  }
  return gaps;
}

/** What to send to the server, or null while it has gaps. */
export function draftBody(draft: Draft): Omit<NewPosting, "id"> | null {
  const { title, deadline, instant_booking, sections } = draft;
  if (!deadline || Object.keys(draftGaps(draft)).length > 0) return null;
  const lists = sections.map(({ id, hospital, plan, shifts }) => ({
    id,
    hospital_id: hospital.id,
    plan,
    shifts: shifts.flatMap(({ times, ...rest }) => (isFlagged(times) ? [] : { ...rest, ...times })),
  }));
  return { title: listTitle.parse(title), deadline, instant_booking, lists };
}

/** Whether the server would hold the same for both. */
export function storedAlike(one: Draft, other: Draft): boolean {
  const body = draftBody(one);
  return body !== null && dequal(body, draftBody(other));
}

/** Files each of a refusal's `fields` under the shift, section or heading field that it is about. */
export function draftProblemsOf(
  refusal: { fields: Record<string, string>; subjects: Record<string, string> },
  sent: Draft,
): DraftProblems {
  const problems: DraftProblems = {};
  for (const [path, message] of Object.entries(refusal.fields)) {
    const [field = path, listIndex, part, shiftIndex] = path.split(".");
    const section = sent.sections[Number(listIndex)];
    const aboutShift = part === "shifts" && shiftIndex !== undefined;
    const shiftId = refusal.subjects[path] ?? section?.shifts[Number(shiftIndex)]?.id;
    const subject = (aboutShift ? shiftId : section?.id) ?? field;
    // Every hospital's list has the deadline, but the editor has one field for them all.
    problems[path.endsWith("deadline") ? "deadline" : subject] ??= message;
  }
  return problems;
}
