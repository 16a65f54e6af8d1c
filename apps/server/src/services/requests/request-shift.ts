/** A professional asks for shifts. */

import { randomUUID } from "node:crypto";
import { REQUEST_REFUSAL_TEXT } from "@wardwave/core";
import { invites, shiftLists, shifts, skills, uuids } from "@wardwave/db";
import type { NewRequest } from "@wardwave/schemas";
import { eq, sql } from "drizzle-orm";
import { found, Refusal } from "../../refusal";
import type { Act } from "../change/change";
import { requireVersion, type Saved } from "../change/edits";
import { type LockedList, listsOf, lockedList, lockLists, lockPeople } from "../change/locks";
import { requested } from "../messages/shift-notices";
import { booksInstantly, requestRefusal } from "../rules/booking";
import { namedShift } from "../shifts/stored-shift";
import { eachInTurn, type Outcome } from "./batch";
import { book } from "./book";
import { earlierRequest, insertRequest, noteRequest, readRequest } from "./stored-request";

async function lockForRequests(change: Act, wanted: NewRequest[]): Promise<LockedList[]> {
  const lists = await lockLists(
    change,
    listsOf(
      "shifts",
      wanted.map(({ shift_id }) => shift_id),
    ),
  );
  await lockPeople(change, uuids([change.actor.id]));
  return lists;
}

async function requestLocked(change: Act, lists: LockedList[], wanted: NewRequest): Promise<Saved> {
  const { tx, now, actor } = change;
  const { shift_id, id = randomUUID(), note = null } = wanted;
  const earlier = await earlierRequest(change, shift_id, actor.id, wanted.id);
  if (earlier) return { id: earlier.id, isNew: false };

  const rows = await tx
    .select({ shift: namedShift, refusal: requestRefusal(actor.id, now), instant: booksInstantly })
    .from(shifts)
    .innerJoin(skills, eq(skills.id, shifts.skill_id))
    .innerJoin(shiftLists, eq(shiftLists.id, shifts.list_id))
    .leftJoin(invites, sql`invites.list_id = shifts.list_id and invites.user_id = ${actor.id}`)
    .where(eq(shifts.id, shift_id));
  const { shift, refusal, instant } = found(rows[0], "shift");
  if (refusal) throw new Refusal(refusal, REQUEST_REFUSAL_TEXT[refusal]);
  requireVersion(shift, wanted.version, "shift");

  const listed = { shift, list: lockedList(lists, shift.list_id) };
  await insertRequest(change, shift, { id, user_id: actor.id, note });
  await tx
    .update(invites)
    .set({ passed_at: null, seen_at: sql`coalesce(seen_at, ${now})` })
    .where(sql`list_id = ${shift.list_id} and user_id = ${actor.id}
      and (passed_at is not null or seen_at is null)`);
  change.notices.push({
    ...requested(listed, actor.name, note, instant),
    userIds: listed.list.admin_ids,
  });

  if (instant) await book(change, await readRequest(change, lists, id), "booked");
  else noteRequest(change, listed, actor.id, { action: "requested", what: "Requested" });
  return { id, isNew: true };
}

export async function requestShift(change: Act, wanted: NewRequest): Promise<Saved> {
  return requestLocked(change, await lockForRequests(change, [wanted]), wanted);
}

export async function requestShifts(
  change: Act,
  wanted: NewRequest[],
): Promise<Outcome<NewRequest>[]> {
  const lists = await lockForRequests(change, wanted);
  return eachInTurn(wanted, async (one) => (await requestLocked(change, lists, one)).id);
}
