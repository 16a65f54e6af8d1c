/**
 * One transaction, and all that must follow from it. Services note history, notices and touched
 * lists here as they go; `runChange` writes them before the commit and announces them after.
 */

import type { Database, history } from "@wardwave/db";
import type { Caller } from "../caller";
import type { Notice } from "../messages/notice";
import type { RefreshNews } from "./news";

export interface Touch {
  adminsOnly: boolean;
  allShifts: boolean;
  /** The shifts touched, each with the skill that it had before. */
  formerSkills: Map<string, string>;
}

export interface Change<Actor extends Caller | null = Caller | null> {
  tx: Database;
  /** Null for a timer. */
  actor: Actor;
  /** ISO text. It is read again after waiting for a lock. */
  now: string;
  readClock(): string;
  history: (typeof history.$inferInsert)[];
  notices: Notice[];
  touched: Map<string, Touch>;
  refresh: RefreshNews[];
  /** Set when a deadline moved as a side effect, for a rehearsal to report. */
  movedDeadline: string | null;
}

/** A change that a person asked for. */
export type Act = Change<Caller>;

interface HistoryPlace {
  hospital_id: string;
  list_id?: string;
  shift_id?: string;
  user_id?: string;
}

export function record(change: Change, place: HistoryPlace, action: string, summary: string): void {
  const { actor, now } = change;
  // A skill decided at one hospital has effects at others, which must not learn who decided it.
  const stranger = actor?.role === "admin" && !actor.hospitalIds.includes(place.hospital_id);
  change.history.push({
    ...place,
    action,
    summary,
    at: now,
    actor_id: stranger ? null : actor?.id,
  });
}

export function onList(list: { id: string; hospital_id: string }): HistoryPlace {
  return { hospital_id: list.hospital_id, list_id: list.id };
}

export function onShift(
  shift: { id: string; list_id: string; hospital_id: string },
  userId?: string,
): HistoryPlace {
  return {
    hospital_id: shift.hospital_id,
    list_id: shift.list_id,
    shift_id: shift.id,
    user_id: userId,
  };
}

/** A request on the list changed, which only its administrators hear of. */
export function touchRequests(change: Change, listId: string): Touch {
  const touch = change.touched.get(listId) ?? {
    adminsOnly: true,
    allShifts: false,
    formerSkills: new Map(),
  };
  change.touched.set(listId, touch);
  return touch;
}

export function touchList(change: Change, listId: string): Touch {
  return Object.assign(touchRequests(change, listId), { adminsOnly: false });
}

export function touchShift(
  change: Change,
  shift: { id: string; list_id: string; skill_id: string },
): void {
  const { formerSkills } = touchList(change, shift.list_id);
  if (!formerSkills.has(shift.id)) formerSkills.set(shift.id, shift.skill_id);
}
