/**
 * Every write locks in one order, so none deadlock: a person's claims or a posting, then
 * hospitals, then lists, then people. A list's lock covers its shifts, invites and requests.
 *
 * Work on a list shares its hospital's lock, and a change of eligibility or membership takes it
 * alone. Otherwise a publish and a verification that run together would each miss the other.
 */

import { type Database, hospitals, postings, shiftLists, users, uuids } from "@wardwave/db";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { found, notAllowed } from "../../refusal";
import { requireHospital } from "../caller";
import { type Query, type Statement, someIds, statement } from "../statement";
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
function hospitalLocks(tx: Database, query: SQL, mode: "shared" | "alone"): Query<unknown> {
  const lock = mode === "shared" ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  return tx.select({ locked: sql`${lock}(${HOSPITAL_LOCKS}, key)` }).from(sql`(
    select distinct hashtext(hospital_id::text) as key from (${query}) chosen order by key
  ) keys`);
}

function sharedHospitalLocks(tx: Database, lists: SQL): Query<unknown> {
  return hospitalLocks(tx, sql`select hospital_id from shift_lists where ${lists}`, "shared");
}

function listLocks(tx: Database, which: SQL): Query<LockedList[]> {
  return tx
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
}

function personLocks(tx: Database, ids: SQL): Query<unknown> {
  return tx
    .select({ id: users.id })
    .from(users)
    .where(sql`users.id = any(${ids})`)
    .orderBy(users.id)
    .for("no key update");
}

export async function lockHospitals(
  { tx }: Change,
  query: SQL,
  mode: "shared" | "alone",
): Promise<void> {
  await hospitalLocks(tx, query, mode);
}

export async function lockLists(change: Change, which: SQL): Promise<LockedList[]> {
  await sharedHospitalLocks(change.tx, which);
  const lists = await listLocks(change.tx, which);
  change.now = change.readClock();
  return lists;
}

function listsOwning(table: "shifts" | "shift_requests", ids: SQL): SQL {
  return sql`shift_lists.id = any(array(
    select list_id from ${sql.raw(table)} owned where owned.id = any(${ids})
  ))`;
}

/** The lists that these shifts or requests belong to. */
export function listsOf(table: "shifts" | "shift_requests", ids: readonly string[]): SQL {
  return listsOwning(table, uuids(ids));
}

function ofRequests<Result>(
  locks: (tx: Database, ids: SQL) => Query<Result>,
): Statement<{ ids: string[] }, Result> {
  return statement((tx, { ids }) => locks(tx, someIds(ids)));
}

const FOR_CONFIRMS = {
  hospitals: ofRequests((tx, ids) => sharedHospitalLocks(tx, listsOwning("shift_requests", ids))),
  lists: ofRequests((tx, ids) => listLocks(tx, listsOwning("shift_requests", ids))),
  people: ofRequests((tx, ids) =>
    personLocks(tx, sql`array(select user_id from shift_requests where id = any(${ids}))`),
  ),
};

/** The lists of these requests, and the people who made them. */
export async function lockForConfirms(change: Change, ids: string[]): Promise<LockedList[]> {
  await FOR_CONFIRMS.hospitals(change.tx, { ids });
  const lists = await FOR_CONFIRMS.lists(change.tx, { ids });
  await FOR_CONFIRMS.people(change.tx, { ids });
  change.now = change.readClock();
  return lists;
}

export async function lockManagedList(change: Act, listId: string): Promise<LockedList> {
  const list = found((await lockLists(change, eq(shiftLists.id, listId)))[0], "list");
  requireHospital(change.actor, list.hospital_id);
  return list;
}

/**
 * The actor's own lists in a posting. The others stay out of sight. Hospitals that are `joining` it
 * are locked with the rest, since locking them later would be out of order.
 */
export async function lockManagedPosting(
  change: Act,
  postingId: string,
  joining: string[] = [],
): Promise<LockedList[]> {
  const [posting] = await change.tx
    .select()
    .from(postings)
    .where(eq(postings.id, postingId))
    .for("no key update");
  found(posting, "list");
  const own = sql`shift_lists.posting_id = ${postingId}
    and shift_lists.hospital_id = any(${uuids(change.actor.hospitalIds)})`;
  if (joining.length > 0) {
    const all = sql`select hospital_id from shift_lists where ${own} union select unnest(${uuids(joining)})`;
    await lockHospitals(change, all, "shared");
  }
  const lists = await lockLists(change, own);
  if (lists.length === 0) throw notAllowed();
  return lists;
}

/** Lets one hospital at a time book or move a person. `ids` is an SQL array. */
export async function lockPeople({ tx }: Change, ids: SQL): Promise<void> {
  await personLocks(tx, ids);
}

export function lockedList(lists: readonly LockedList[], listId: string): LockedList {
  return found(
    lists.find((list) => list.id === listId),
    "list",
  );
}
