/** Edits to a draft. Whatever an edit leaves alone keeps its identity, so its row is not redrawn. */

import { type Hospital, LIMITS, type PlanOutline, TOO_MANY_SHIFTS } from "@wardwave/schemas";
import { WIDE_OUTLINE } from "../plans";
import { counted } from "../sentences";
import { type Draft, type DraftSection, shiftsOfDraft } from "./draft";
import { clockTimesOf, type DraftShift, inStartOrder, timesMoved } from "./draft-shift";

export type IdSource = () => string;

export interface PlacedShift {
  hospital: Hospital;
  shift: DraftShift;
}

function mapSections(draft: Draft, change: (section: DraftSection) => DraftSection): Draft {
  return { ...draft, sections: draft.sections.map(change) };
}

/** Adds a section for each of these hospitals that has none. */
export function withHospitals(draft: Draft, hospitals: Hospital[], newId: IdSource): Draft {
  const missing = new Map(hospitals.map((hospital) => [hospital.id, hospital]));
  for (const section of draft.sections) missing.delete(section.hospital.id);
  const added = [...missing.values()].map((hospital) => ({
    id: newId(),
    hospital,
    plan: WIDE_OUTLINE,
    shifts: [],
  }));
  return { ...draft, sections: [...draft.sections, ...added] };
}

export function withoutSection(draft: Draft, sectionId: string): Draft {
  return { ...draft, sections: draft.sections.filter((section) => section.id !== sectionId) };
}

/** Its shifts keep their clock times. Its plan starts again, since groups belong to a hospital. */
export function withSectionMoved(
  draft: Draft,
  sectionId: string,
  hospital: Hospital,
  newId: IdSource,
): Draft {
  return mapSections(draft, (section) => {
    if (section.id !== sectionId || section.hospital.id === hospital.id) return section;
    const from = section.hospital.timezone;
    const shifts = section.shifts.map((shift) => ({
      ...shift,
      id: newId(),
      times:
        from === hospital.timezone
          ? shift.times
          : timesMoved(clockTimesOf(shift, from), 0, hospital.timezone),
    }));
    return { id: newId(), hospital, plan: WIDE_OUTLINE, shifts: inStartOrder(shifts) };
  });
}

export function withPlan(draft: Draft, sectionId: string, plan: PlanOutline): Draft {
  return mapSections(draft, (section) =>
    section.id === sectionId ? { ...section, plan } : section,
  );
}

/** Adds each shift at its hospital, in place of any that has its id. */
export function withShifts(draft: Draft, placed: PlacedShift[], newId: IdSource): Draft {
  const hospitals = placed.map(({ hospital }) => hospital);
  return mapSections(withHospitals(draft, hospitals, newId), (section) => {
    const here = placed.filter(({ hospital }) => hospital.id === section.hospital.id);
    if (here.length === 0) return section;
    const all = [...section.shifts, ...here.map(({ shift }) => shift)];
    const latest = new Map(all.map((shift) => [shift.id, shift]));
    return { ...section, shifts: inStartOrder([...latest.values()]) };
  });
}

export function withoutShifts(draft: Draft, shiftIds: string[]): Draft {
  const gone = new Set(shiftIds);
  return mapSections(draft, (section) => {
    const shifts = section.shifts.filter((shift) => !gone.has(shift.id));
    return shifts.length === section.shifts.length ? section : { ...section, shifts };
  });
}

/** The same contents as a draft of its own, since no id can be used twice. */
export function withNewIds(draft: Draft, newId: IdSource): Draft {
  return mapSections({ ...draft, id: newId() }, (section) => ({
    ...section,
    id: newId(),
    shifts: inStartOrder(section.shifts.map((shift) => ({ ...shift, id: newId() }))),
  }));
}

/** Why this many more shifts would not fit, or null when they would. */
export function roomProblem(draft: Draft, more: number): string | null {
  const room = LIMITS.shiftsPerPosting - shiftsOfDraft(draft).length;
  if (more <= room) return null;
  const left = room > 0 ? `There is room for ${counted(room, "more", "more")}` : "This one is full";
  return `${TOO_MANY_SHIFTS}. ${left}.`;
}
