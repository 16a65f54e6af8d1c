/** Which hospitals and lists an administrator's read may cover. */

import { sql } from "drizzle-orm";
import { found } from "../../refusal";
import { type Caller, requireHospital } from "../caller";
import type { ServiceContext } from "../context";
import { prepared, type Read } from "./query/prepared";

/** The hospital that they filtered by, which must be theirs, or else all of theirs. */
export function hospitalsInScope(caller: Caller, hospitalId: string | undefined): string[] {
  if (hospitalId === undefined) return caller.hospitalIds;
  requireHospital(caller, hospitalId);
  return [hospitalId];
}

function hospitalLookup(table: string, column: string): Read<{ id: string }, string> {
  return prepared(({ id }) => ({
    item: sql`${sql.identifier(column)}`,
    rows: sql`from ${sql.identifier(table)} where id = ${id}`,
  }));
}

const HOSPITAL_OF = {
  hospital: hospitalLookup("hospitals", "id"),
  list: hospitalLookup("shift_lists", "hospital_id"),
  shift: hospitalLookup("shifts", "hospital_id"),
};

/** Refuses a record that is unknown or is another hospital's. Returns its hospital's id. */
export async function requireOwn(
  context: ServiceContext,
  caller: Caller,
  what: keyof typeof HOSPITAL_OF,
  id: string,
): Promise<string> {
  const [row] = await HOSPITAL_OF[what](context.db, { id });
  const hospitalId = found(row, what);
  requireHospital(caller, hospitalId);
  return hospitalId;
}
