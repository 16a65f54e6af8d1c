/** Reads and writes the shifts of locked lists. */

import { shifts, skills, uuids } from "@wardwave/db";
import { type NewShift, SHIFT_FIELD_NAMES } from "@wardwave/schemas";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { found, invalid } from "../../refusal";
import { requireHospital } from "../caller";
import { type Act, type Change, touchShift } from "../change/change";
import { type LockedList, listsOf, lockedList, lockLists } from "../change/locks";
import { idsOf } from "../rules/sql";

export type ShiftRow = typeof shifts.$inferSelect;
export type NamedShift = ShiftRow & { skill_name: string };

export interface ListedShift {
  list: LockedList;
  shift: NamedShift;
}

/** Selects a `NamedShift` where `shifts` is joined to `skills`. */
export const namedShift = { ...getTableColumns(shifts), skill_name: skills.name };

export function inLists(lists: readonly LockedList[]): SQL {
  return sql`shifts.list_id = any(${idsOf(lists)})`;
}

/** Soonest first. */
export async function readShifts(
  { tx }: Change,
  lists: readonly LockedList[],
  which: SQL,
): Promise<ListedShift[]> {
  const rows = await tx
    .select(namedShift)
    .from(shifts)
    .innerJoin(skills, eq(skills.id, shifts.skill_id))
    .where(sql`${inLists(lists)} and ${which}`)
    .orderBy(shifts.starts_at, shifts.id);
  return rows.map((shift) => ({ shift, list: lockedList(lists, shift.list_id) }));
}

export async function lockManagedShift(
  change: Act,
  shiftId: string,
  which: SQL = listsOf("shifts", [shiftId]),
): Promise<ListedShift> {
  const lists = await lockLists(change, which);
  const listed = found((await readShifts(change, lists, eq(shifts.id, shiftId)))[0], "shift");
  requireHospital(change.actor, listed.list.hospital_id);
  return listed;
}

/** Saves values on a shift that is not cancelled, and keeps its status true to its counts. */
export async function updateShift(
  change: Change,
  shift: NamedShift,
  values: Partial<ShiftRow>,
): Promise<void> {
  touchShift(change, shift);
  Object.assign(shift, values);
  shift.status = shift.filled < shift.slots ? "open" : "filled";
  await change.tx
    .update(shifts)
    .set({ ...values, status: shift.status })
    .where(eq(shifts.id, shift.id));
}

/** One statement for any number of shifts. */
export async function insertShifts(
  { tx, now }: Change,
  sections: readonly {
    list: LockedList;
    shifts: readonly (NewShift & { rest_of_id?: string })[];
  }[],
): Promise<void> {
  const rows = sections.flatMap(({ list, shifts: added }) =>
    added.map((shift) => ({
      ...shift,
      list_id: list.id,
      hospital_id: list.hospital_id,
      awaiting_start: list.status !== "draft",
      // Saving a draft writes its shifts anew, and the list's version is above any that they had.
      version: list.status === "draft" ? list.version : 1,
    })),
  );
  const fieldColumns = sql.raw(SHIFT_FIELD_NAMES.join(", "));
  const columns = sql`${fieldColumns}, list_id, hospital_id, rest_of_id, awaiting_start, version`;
  await tx.execute(sql`insert into shifts (id, created_at, ${columns})
    select coalesce(id, gen_random_uuid()), ${now}, ${columns}
    from jsonb_populate_recordset(null::shifts, ${JSON.stringify(rows)}::jsonb)`);
}

/** Takes each skill id under the path of its field, and gives the skills' names by id. */
export async function requireSkills(
  { tx }: Change,
  fields: readonly (readonly [path: string, skillId: string])[],
): Promise<Map<string, string>> {
  const wanted = [...new Set(fields.map(([, skillId]) => skillId))];
  const known = await tx
    .select()
    .from(skills)
    .where(sql`id = any(${uuids(wanted)})`);
  const names = new Map(known.map(({ id, name }) => [id, name]));
  const unknown = fields.find(([, skillId]) => !names.has(skillId));
  if (unknown) throw invalid(unknown[0], "There is no such skill");
  return names;
}
