/** One hospital's list as its administrators see it, in brief and in full. */

import type { Collection, List, ListSummary, ListsQuery } from "@wardwave/schemas";
import { and, type SQL, sql } from "drizzle-orm";
import { found } from "../../refusal";
import { type Caller, requireHospital } from "../caller";
import type { ServiceContext } from "../context";
import { isWaitingForDecision } from "../rules/booking";
import { isoText } from "../rules/sql";
import type { Placeholders } from "../statement";
import { isGap } from "./gaps";
import { managedShiftFields } from "./managed-shifts";
import { type Fields, type JsonText, jsonArray, jsonObject } from "./query/json";
import { pagedText } from "./query/paging";
import { prepared } from "./query/prepared";
import { containsAllWords } from "./query/text";
import { nowOf } from "./query/time";
import { hospitalOf, listFields } from "./records";
import { hospitalsInScope } from "./scope";

const nextWaveAt = sql`(case when shift_lists.status = 'preferred' then least(
  shift_lists.wider_wave_at,
  (select min(due_at) from wave_steps where list_id = shift_lists.id and sent_at is null)
) end)`;

const summaryFields: Fields<ListSummary> = {
  ...listFields,
  hospital: hospitalOf(sql`shift_lists.hospital_id`),
  slots: sql`tally.slots`,
  filled: sql`tally.filled`,
  pending: sql`(select count(*) from shift_requests
    where shift_requests.list_id = shift_lists.id and ${isWaitingForDecision})`,
  shift_count: sql`tally.shift_count`,
  first_starts_at: isoText(sql`tally.first_starts_at`),
  next_gap_at: isoText(sql`tally.next_gap_at`),
  next_wave_at: isoText(nextWaveAt),
};

/** Puts in scope the `tally` of the list's shifts, taken in one pass. */
function withTally<Shape>(json: SQL<Shape>, now: SQL): SQL<Shape> {
  return sql`(select ${json} from (
    select coalesce(sum(slots), 0) slots, coalesce(sum(filled), 0) filled, count(*) shift_count,
      min(starts_at) first_starts_at, min(starts_at) filter (where ${isGap(now)}) next_gap_at
    from shifts where shifts.list_id = shift_lists.id and shifts.status <> 'cancelled'
  ) tally)`;
}

/** Needs `shift_lists`. */
export function listSummaryJson(now: SQL): SQL<ListSummary> {
  return withTally(jsonObject<ListSummary>(summaryFields), now);
}

/** Needs `shift_lists`. */
export function fullListJson(now: SQL): SQL<List> {
  const list = jsonObject<List>({
    ...summaryFields,
    plan: sql`case when shift_lists.status = 'draft' then shift_lists.plan end`,
    invited: sql`(select json_build_object(
      'preferred', count(*) filter (where wave = 'preferred'),
      'wider', count(*) filter (where wave = 'wider')
    ) from invites where invites.list_id = shift_lists.id)`,
    shifts: jsonArray(
      jsonObject(managedShiftFields(now)),
      sql`from shifts where shifts.list_id = shift_lists.id
        order by shifts.starts_at, shifts.ward, shifts.id`,
    ),
  });
  return withTally(list, now);
}

export interface ListFilters extends Pick<ListsQuery, "status" | "q"> {
  hospitalIds: string[];
  now: string;
}

/** Needs `shift_lists`. */
export function matchesFilters({ status, q }: Placeholders<ListFilters>): SQL | undefined {
  return and(
    status && sql`shift_lists.status = ${status}`,
    q && containsAllWords(sql`fold_text(shift_lists.title)`, q),
  );
}

const byId = prepared<{ id: string; now: string }, List>(({ id, now }) => ({
  item: fullListJson(now),
  rows: sql`from shift_lists where shift_lists.id = ${id}`,
}));

const newestFirst = pagedText<ListFilters, List>(
  {
    keys: [
      [sql`shift_lists.created_at`, "timestamptz"],
      [sql`shift_lists.id`, "uuid"],
    ],
    descending: true,
  },
  (given, page) => ({
    item: fullListJson(given.now),
    // A page from each hospital's index, so that older lists are never read.
    rows: sql`from unnest((select ${given.hospitalIds}::uuid[])) managed (id), lateral (
      select * from shift_lists
      ${page.where(sql`shift_lists.hospital_id = managed.id`, matchesFilters(given))}
    ) shift_lists ${page.where()}`,
  }),
);

export async function readList(context: ServiceContext, caller: Caller, id: string): Promise<List> {
  const [row] = await byId(context.db, { id, now: nowOf(context) });
  const list = found(row, "list");
  requireHospital(caller, list.hospital_id);
  return list;
}

export function listLists(
  context: ServiceContext,
  caller: Caller,
  { hospital, ...query }: ListsQuery,
): Promise<JsonText<Collection<List>>> {
  const hospitalIds = hospitalsInScope(caller, hospital);
  return newestFirst(context.db, { ...query, hospitalIds, now: nowOf(context) });
}
