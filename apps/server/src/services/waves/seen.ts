/** Records what a professional has looked at. It changes no list, so it takes no list's lock. */

import { rowsOf, uuids } from "@wardwave/db";
import { sql } from "drizzle-orm";
import { found, notAllowed } from "../../refusal";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { currentTerms } from "../rules/booking";
import { maySeeShift } from "../rules/eligibility";

export async function markListsSeen(
  context: ServiceContext,
  caller: Caller,
  listIds: string[],
): Promise<void> {
  // An invite that a wave is writing is left for the next look, so this never waits or deadlocks.
  const seen = await rowsOf<{ hospital_id: string }>(
    context.db,
    sql`with seen as (
        update invites set seen_at = ${context.clock.now().toISOString()} where id in (
          select id from invites
          where user_id = ${caller.id} and list_id = any(${uuids(listIds)}) and seen_at is null
          for no key update skip locked
        ) returning list_id
      )
      select distinct hospital_id from seen join shift_lists on shift_lists.id = list_id`,
  );
  if (seen.length > 0) {
    context.announce({ refresh: seen.map(({ hospital_id }) => ({ topic: "waves", hospital_id })) });
  }
}

/** A look at a version that has since been replaced does not count as seeing today's terms. */
export async function markShiftSeen(
  context: ServiceContext,
  caller: Caller,
  shiftId: string,
  version: number,
): Promise<void> {
  const rows = await rowsOf<{ list_id: string; allowed: boolean }>(
    context.db,
    sql`with looked as (
        select id, list_id, version, ${currentTerms} as terms, ${maySeeShift(caller.id)} as allowed
        from shifts where id = ${shiftId}
      ), saved as (
        insert into shift_views (user_id, shift_id, terms)
        select ${caller.id}, id, terms from looked where allowed and version = ${version}
        on conflict (shift_id, user_id) do update set terms = excluded.terms
          where shift_views.terms <> excluded.terms
      )
      select list_id, allowed from looked`,
  );
  const shift = found(rows[0], "shift");
  if (!shift.allowed) throw notAllowed();
  await markListsSeen(context, caller, [shift.list_id]);
}
