/** Which shifts an administrator's screens show, and in what order. */

import type {
  Hospital,
  List,
  ManagedShift,
  QueuedRequest,
  ShiftList,
  ShiftReview,
} from "@wardwave/schemas";
import { type Moment, millis } from "../durations";
import { foldName } from "../spreadsheets/names";
import { gapOf, isCoverable } from "./progress";
import { canConfirm, isActiveRequest } from "./requesters";

export interface RosterEntry {
  shift: ManagedShift;
  hospital: Hospital;
  list: ShiftList;
}

export function placed(shift: ShiftReview): RosterEntry {
  return { shift, hospital: shift.hospital, list: shift.list };
}

export type RosterFocus = "unfilled" | "to_decide";

export interface RosterFilter {
  focus?: RosterFocus;
  /** Part of a ward, a skill, or the name of someone who has a request. */
  text: string;
}

function hasFocus(shift: ManagedShift, focus: RosterFocus, now: Moment): boolean {
  return focus === "unfilled"
    ? isCoverable(shift, now) && gapOf(shift) > 0
    : shift.requests.some(canConfirm);
}

function mentions({ ward, skill, requests }: ManagedShift, folded: string): boolean {
  const people = requests.filter(isActiveRequest).map(({ user }) => user.name);
  return [ward, skill.name, ...people].some((text) => foldName(text).includes(folded));
}

/** The lists' shifts as one run: soonest first, with those that ended or were cancelled last. */
export function rosterOf(
  lists: readonly List[],
  { focus, text }: RosterFilter,
  now: Moment,
): RosterEntry[] {
  const folded = foldName(text);
  const entries = lists
    .flatMap((list) => list.shifts.map((shift) => ({ shift, list, hospital: list.hospital })))
    .filter(
      ({ shift }) =>
        (!focus || hasFocus(shift, focus, now)) && (!folded || mentions(shift, folded)),
    )
    .sort((a, b) => millis(a.shift.starts_at) - millis(b.shift.starts_at));
  return [
    ...entries.filter(({ shift }) => isCoverable(shift, now)),
    ...entries.filter(({ shift }) => !isCoverable(shift, now)),
  ];
}

/** The queue's requests under their shifts. A shift that the next page may continue is left out. */
export function queuedShifts(queue: readonly QueuedRequest[], hasMore: boolean): RosterEntry[] {
  const byShift = new Map<string, ShiftReview>();
  for (const request of queue) {
    const shift: ShiftReview = byShift.get(request.shift_id) ?? {
      ...request.shift,
      reposted: 0,
      requests: [],
    };
    shift.requests.push(request);
    byShift.set(shift.id, shift);
  }
  const entries = [...byShift.values()].map(placed);
  return hasMore && entries.length > 1 ? entries.slice(0, -1) : entries;
}
