/**
 * The one way that invites are made: first waves, later waves and latecomers alike. It invites
 * everyone who is eligible for a list, is reached by a wave that has gone, and has no invite yet.
 */

import { counted } from "@wardwave/core";
import { rowsOf, uuids } from "@wardwave/db";
import { type SQL, sql } from "drizzle-orm";
import { type Change, onList, record, touchRequests } from "../change/change";
import type { LockedList } from "../change/locks";
import { invited } from "../messages/list-notices";
import { turnedDown } from "../rules/booking";
import { eligibility, isOpenAndAhead } from "../rules/eligibility";
import { deadlineReminderAt } from "../rules/reminder-times";
import { idsOf } from "../rules/sql";
import { readShifts } from "../shifts/stored-shift";

/** The people newly invited to one list for one of its skills. */
interface Invitation {
  first_shift_id: string;
  shift_count: number;
  user_ids: string[];
}

function inviteStatement(now: string, lists: readonly LockedList[], only: string | undefined): SQL {
  const listIds = idsOf(lists);
  const openedIds = uuids(lists.filter((list) => list.opened_at).map(({ id }) => id));
  const chosen = only ? sql`user_id = ${only}` : sql`true`;

  // Shifts are summed up by skill first, so the work grows with people and not people times shifts.
  // Someone who has just called in sick is not asked to cover their own shift: theirs starts passed.
  return sql`with work as (
      select list_id, hospital_id, skill_id, count(*)::int as shift_count,
        (array_agg(id order by starts_at, id))[1] as first_shift_id
      from shifts where list_id = any(${listIds}) and ${isOpenAndAhead(now)}
      group by list_id, hospital_id, skill_id
    ), preferred as (
      select distinct on (list_id, user_id) list_id, user_id, wave_steps.id as step_id
      from wave_steps join group_members on group_id = any(group_ids)
      where list_id = any(${listIds}) and sent_at is not null and ${chosen}
      order by list_id, user_id, sent_at, due_at
    ), spared as (
      select first_shift_id, user_id
      from work join shifts on shifts.id = first_shift_id, lateral (${turnedDown}) people
      where shift_count = 1
    ), reached as (
      select list_id, user_id, step_id, first_shift_id, shift_count,
        (first_shift_id, user_id) not in (select * from spared) as asked
      from work join ${eligibility} eligible using (hospital_id, skill_id)
      left join preferred using (list_id, user_id)
      where ${chosen} and (step_id is not null or list_id = any(${openedIds})) and not exists (
        select from invites where invites.list_id = work.list_id and invites.user_id = eligible.user_id
      )
    ), saved as (
      insert into invites (list_id, user_id, step_id, wave, sent_at, remind_at, passed_at)
      select list_id, user_id, step_id,
        (case when step_id is null then 'wider' else 'preferred' end)::invite_wave,
        ${now}, ${deadlineReminderAt(now, sql`shift_lists.deadline`)},
        case when not asked then ${now}::timestamptz end
      from (
        select list_id, user_id, step_id, bool_or(asked) as asked from reached group by 1, 2, 3
      ) people
      join shift_lists on shift_lists.id = list_id
    )
    select first_shift_id, shift_count, json_agg(user_id) as user_ids
    from reached where asked group by first_shift_id, shift_count`;
}

/** The lists must be live. Gives how many people it asked; `only` narrows it to one person. */
export async function inviteReached(
  change: Change,
  lists: readonly LockedList[],
  only?: string,
): Promise<number> {
  if (lists.length === 0) return 0;
  const rows = await rowsOf<Invitation>(change.tx, inviteStatement(change.now, lists, only));
  if (rows.length === 0) return 0;

  const invitations = new Map(rows.map((row) => [row.first_shift_id, row]));
  const firstShifts = await readShifts(
    change,
    lists,
    sql`shifts.id = any(${uuids([...invitations.keys()])})`,
  );
  const notices = firstShifts.flatMap((first) => {
    const invitation = invitations.get(first.shift.id);
    return invitation
      ? [{ ...invited(first, invitation.shift_count), userIds: invitation.user_ids }]
      : [];
  });
  change.notices.push(...notices);

  let total = 0;
  for (const list of lists) {
    const people = new Set(
      notices.flatMap((notice) => (notice.list === list ? notice.userIds : [])),
    ).size;
    if (people === 0) continue;
    total += people;
    touchRequests(change, list.id);
    record(change, onList(list), "invited", `Invited ${counted(people, "person", "people")}`);
  }
  return total;
}
