/** Wraps any change to a person's claims, and deals with the eligibility that they gain or lose. */

import { admittingRights, shiftRequests, shifts, uuids } from "@wardwave/db";
import { eq, sql } from "drizzle-orm";
import { type Change, touchRequests } from "../change/change";
import { lockClaims, lockHospitals, lockLists } from "../change/locks";
import { isLive } from "../lists/list-state";
import { noLongerEligible } from "../messages/shift-notices";
import { lapseRequests } from "../requests/end-requests";
import { isActive, isTakingRequests } from "../rules/booking";
import { isEligible } from "../rules/eligibility";
import { readShifts } from "../shifts/stored-shift";
import { inviteReached } from "../waves/invite";
import { type Claims, readClaims } from "./stored-claims";

interface Engagement {
  shift_id: string;
  list_id: string;
  status: string;
  eligible: boolean;
}

/** Which verification cards a change altered: those of some hospitals, all of them, or none. */
export type CardsChanged = string[] | "all";

function readEngagements({ tx, now }: Change, userId: string): Promise<Engagement[]> {
  return tx
    .select({
      shift_id: shifts.id,
      list_id: shifts.list_id,
      status: shiftRequests.status,
      eligible: isEligible(userId),
    })
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shift_id))
    .where(sql`shift_requests.user_id = ${userId} and ${isActive} and shifts.ends_at > ${now}`);
}

async function followEligibility(
  change: Change,
  { user }: Claims,
  before: Engagement[],
): Promise<void> {
  const flipped = (await readEngagements(change, user.id)).filter((now) =>
    before.some((then) => then.shift_id === now.shift_id && then.eligible !== now.eligible),
  );
  const lists = await lockLists(
    change,
    sql`shift_lists.id = any(${uuids(flipped.map(({ list_id }) => list_id))} || array(
      select shift_lists.id from admitting_rights rights join shift_lists using (hospital_id)
      where rights.user_id = ${user.id} and rights.status = 'verified'
        and ${isTakingRequests(change.now)}
        and not exists (select from invites where list_id = shift_lists.id and user_id = ${user.id})
    ))`,
  );
  for (const { list_id } of flipped) touchRequests(change, list_id);

  const lost = flipped.filter(({ eligible }) => !eligible);
  if (lost.length > 0) {
    const among = (status: string) =>
      sql`shifts.id = any(${uuids(lost.filter((each) => each.status === status).map(({ shift_id }) => shift_id))})`;
    await lapseRequests(
      change,
      lists,
      sql`shift_requests.user_id = ${user.id} and ${among("pending")}`,
      "not_eligible",
    );
    for (const listed of await readShifts(change, lists, among("confirmed"))) {
      change.notices.push({
        ...noLongerEligible(listed, user.name),
        userIds: listed.list.admin_ids,
      });
    }
  }
  await inviteReached(
    change,
    lists.filter((list) => isLive(list) && list.deadline > change.now),
    user.id,
  );
}

/** `decidingAt` is a hospital whose right the work may verify. */
export async function changeClaims(
  change: Change,
  userId: string,
  decidingAt: string | null,
  work: (claims: Claims) => Promise<CardsChanged>,
): Promise<void> {
  await lockClaims(change, userId);
  await lockHospitals(
    change,
    sql`select hospital_id from admitting_rights
      where user_id = ${userId} and (status = 'verified' or hospital_id = ${decidingAt})`,
    "alone",
  );
  const claims = await readClaims(change, userId);
  const before = await readEngagements(change, userId);
  const cards = await work(claims);
  if (cards.length === 0) return;

  const revised = await change.tx
    .update(admittingRights)
    .set({ version: sql`version + 1` })
    .where(
      sql`user_id = ${userId} and ${cards === "all" ? sql`true` : sql`hospital_id = any(${uuids(cards)})`}`,
    )
    .returning({ hospital_id: admittingRights.hospital_id });
  const hospitalIds =
    cards === "all" ? [...claims.rights, ...revised].map((right) => right.hospital_id) : cards;
  change.refresh.push(
    { topic: "profile", user_id: userId },
    ...hospitalIds.map((hospital_id) => ({ topic: "verifications" as const, hospital_id })),
  );
  await followEligibility(change, claims, before);
}
