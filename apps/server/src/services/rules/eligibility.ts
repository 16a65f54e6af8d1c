/** Who may work a shift, and who may see it. Statuses are literals so that partial indexes apply. */

import { type SQL, sql } from "drizzle-orm";
import type { Operand } from "./sql";

/** The one definition of eligibility: a relation of `user_id`, `hospital_id` and `skill_id`. */
export const eligibility = sql`(
  select rights.user_id, rights.hospital_id, held.skill_id
  from admitting_rights rights
  join user_skills held on held.user_id = rights.user_id and held.status = 'verified'
  where rights.status = 'verified'
)`;

// The fragments below read the row of `shifts` in the statement around them.

export function isEligible(userId: Operand): SQL<boolean> {
  return sql`exists (
    select from ${eligibility} eligible
    where eligible.user_id = ${userId}
      and eligible.hospital_id = shifts.hospital_id and eligible.skill_id = shifts.skill_id
  )`;
}

export function isInvited(userId: Operand): SQL<boolean> {
  return sql`exists (
    select from invites held where held.list_id = shifts.list_id and held.user_id = ${userId}
  )`;
}

/** Being eligible for one of these makes someone eligible for its list. */
export function isOpenAndAhead(now: Operand): SQL<boolean> {
  return sql`(shifts.status = 'open' and shifts.starts_at > ${now})`;
}

export function maySeeShift(userId: Operand): SQL<boolean> {
  return sql`((${isInvited(userId)} and ${isEligible(userId)}) or exists (
    select from shift_requests own where own.shift_id = shifts.id and own.user_id = ${userId}
  ))`;
}
