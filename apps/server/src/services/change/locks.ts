/**
 * Every write locks in one order, so none deadlock: a person's claims or a posting, then
 * hospitals, then lists, then people. A list's lock covers its shifts, invites and requests.
 *
 * Work on a list shares its hospital's lock, and a change of eligibility or membership takes it
 * alone. Otherwise a publish and a verification that run together would each miss the other.
 */

import { hospitals, postings, shiftLists, users, uuids } from "@wardwave/db";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { found, notAllowed } from "../../refusal";
import { requireHospital } from "../caller";
import type { Act, Change } from "./change";

const HOSPITAL_LOCKS = sql.raw("7101");
const CLAIM_LOCKS = sql.raw("7102");

export type LockedList = typeof shiftLists.$inferSelect & {
  hospital_name: string;
  timezone: string;
  admin_ids: string[];
};

export async function lockClaims({ tx }: Change, userId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${CLAIM_LOCKS}, hashtext(${userId}))`);
}

/**
 * Locks the `hospital_id`s of a query. Advisory locks queue fairly, where a row that is always
 * shared by someone would starve a verification.
 */
export async function lockHospitals(
  change: Change,
  query: SQL,
  mode: "shared" | "alone",
): Promise<void> {
  const lock = mode === "shared" ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  await change.tx.execute(sql`select ${lock}(${HOSPITAL_LOCKS}, key) from (
    select distinct hashtext(hospital_id::text) as key from (${query}) chosen order by key
  ) keys`);
}

export async function lockLists(change: Change, which: SQL): Promise<LockedList[]> {
  await lockHospitals(change, sql`select hospital_id from shift_lists where ${which}`, "shared");
  const lists = await change.tx
    .select({
      ...getTableColumns(shiftLists),
      hospital_name: hospitals.name,
      timezone: hospitals.timezone,
      admin_ids: sql<string[]>`array(
        select admin_id from admin_hospitals where admin_hospitals.hospital_id = hospitals.id
      )`,
    })
    .from(shiftLists)
    .innerJoin(hospitals, eq(hospitals.id, shiftLists.hospital_id))
    .where(which)
    .orderBy(shiftLists.id)
    .for("no key update", { of: shiftLists });
  change.now = change.readClock();
  return lists;
}

/** The lists that these shifts or requests belong to. */
export function listsOf(table: "shifts" | "shift_requests", ids: readonly string[]): SQL {
  return sql`shift_lists.id = any(array(
    select list_id from ${sql.raw(table)} owned where owned.id = any(${uuids(ids)})
  ))`;
}

export async function lockManagedList(change: Act, listId: string): Promise<LockedList> {
  const list = found((await lockLists(change, eq(shiftLists.id, listId)))[0], "list");
  requireHospital(change.actor, list.hospital_id);
  return list;
}

/** The actor's own lists in a posting. The others stay out of sight. */
export async function lockManagedPosting(change: Act, postingId: string): Promise<LockedList[]> {
  const [posting] = await change.tx
    .select()
    .from(postings)
    .where(eq(postings.id, postingId))
    .for("no key update");
  found(posting, "list");
  const lists = await lockLists(
    change,
    sql`shift_lists.posting_id = ${postingId}
      and shift_lists.hospital_id = any(${uuids(change.actor.hospitalIds)})`,
  );
  if (lists.length === 0) throw notAllowed();
  return lists;
}

/** Lets one hospital at a time book or move a person. `ids` is an SQL array. */
export async function lockPeople({ tx }: Change, ids: SQL): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(sql`users.id = any(${ids})`)
    .orderBy(users.id)
    .for("no key update");
}

export function lockedList(lists: readonly LockedList[], listId: string): LockedList {
  return found(
    lists.find((list) => list.id === listId),
    "list",
  );
}
