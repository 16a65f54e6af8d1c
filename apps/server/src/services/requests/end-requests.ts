/** The one way that requests are declined or cancelled, and their owners told. */

import { counted } from "@wardwave/core";
import { shiftRequests, shifts, uuids } from "@wardwave/db";
import { type SQL, sql } from "drizzle-orm";
import { type Change, onShift, record, touchRequests } from "../change/change";
import type { LockedList } from "../change/locks";
import { ENDINGS, type EndingCause, ended, shiftName } from "../messages/shift-notices";
import { inLists, type ListedShift, readShifts } from "../shifts/stored-shift";
import { hospitalsNearby, refreshHospitals } from "./nearby";

const isPending = sql`shift_requests.status = 'pending'`;

export function withReason(summary: string, reason: string | null): string {
  return reason ? `${summary}. Reason: ${reason}` : summary;
}

/** `which` reads `shift_requests` and `shifts`. Gives each shift touched, with whose requests ended. */
export async function endRequests(
  change: Change,
  lists: readonly LockedList[],
  which: SQL,
  cause: EndingCause,
  reason: string | null = null,
): Promise<(ListedShift & { userIds: string[] })[]> {
  const requests = await change.tx
    .update(shiftRequests)
    .set({ status: ENDINGS[cause].status, cause, reason, decided_at: change.now, remind_at: null })
    .from(shifts)
    .where(sql`shifts.id = shift_requests.shift_id and ${inLists(lists)} and ${which}`)
    .returning({
      shift_id: shiftRequests.shift_id,
      user_id: shiftRequests.user_id,
      confirmed_at: shiftRequests.confirmed_at,
      nearby: hospitalsNearby,
    });
  if (requests.length === 0) return [];
  refreshHospitals(
    change,
    requests.filter((request) => request.confirmed_at),
  );

  const owners = new Map<string, string[]>();
  for (const { shift_id, user_id } of requests) {
    owners.set(shift_id, [...(owners.get(shift_id) ?? []), user_id]);
  }
  const touched = await readShifts(
    change,
    lists,
    sql`shifts.id = any(${uuids([...owners.keys()])})`,
  );
  return touched.map((listed) => {
    const userIds = owners.get(listed.shift.id) ?? [];
    change.notices.push({ ...ended(listed, cause, reason), userIds });
    touchRequests(change, listed.list.id);
    return { ...listed, userIds };
  });
}

const LAPSES = {
  filled: "the shift was filled",
  started: "the shift started",
  not_eligible: "no longer eligible",
} as const;

/** Declines pending requests because of a rule, with nobody having decided on them. */
export async function lapseRequests(
  change: Change,
  lists: readonly LockedList[],
  which: SQL,
  cause: keyof typeof LAPSES,
): Promise<void> {
  for (const { list, shift, userIds } of await endRequests(
    change,
    lists,
    sql`${isPending} and ${which}`,
    cause,
  )) {
    const summary = `Declined ${counted(userIds.length, "request")} for ${shiftName(shift, list.timezone)}: ${LAPSES[cause]}`;
    record({ ...change, actor: null }, onShift(shift), "lapsed", summary);
  }
}
