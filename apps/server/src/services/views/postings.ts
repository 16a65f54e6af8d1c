/** Postings, each cut down to the lists of the caller's own hospitals. */

import type {
  Collection,
  ListStatus,
  ListSummary,
  ListsQuery,
  Posting,
  PostingSummary,
} from "@wardwave/schemas";
import { and, type SQL, sql } from "drizzle-orm";
import { found, notAllowed } from "../../refusal";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { isGap, isPublished } from "./gaps";
import { fullListJson, type ListFilters, listSummaryJson, matchesFilters } from "./lists";
import { jsonArray } from "./query/json";
import { paged } from "./query/paging";
import { prepared } from "./query/prepared";
import { nowOf } from "./query/time";
import { hospitalsInScope } from "./scope";

type Some<Item> = [Item, ...Item[]];

const MOST_ACTIVE_FIRST: ListStatus[] = ["open", "preferred", "draft", "closed", "cancelled"];

function summarise(lists: Some<ListSummary>): PostingSummary {
  const activity = (list: ListSummary): number => -MOST_ACTIVE_FIRST.indexOf(list.status);
  const leading = lists.reduce((best, list) => (activity(list) > activity(best) ? list : best));
  const total = (count: "slots" | "filled" | "pending"): number =>
    lists.reduce((sum, list) => sum + list[count], 0);
  return {
    id: leading.posting_id,
    title: leading.title,
    status: leading.status,
    deadline: leading.deadline,
    slots: total("slots"),
    filled: total("filled"),
    pending: total("pending"),
    next_gap_at: lists.flatMap((list) => list.next_gap_at ?? []).sort()[0] ?? null,
    lists,
  };
}

/** Needs `postings`. */
function listsAt<Item>(hospitalIds: SQL, list: SQL<Item>): SQL<Item[]> {
  return jsonArray(
    list,
    sql`from shift_lists
      where shift_lists.posting_id = postings.id and shift_lists.hospital_id = any(${hospitalIds})
      order by shift_lists.position, shift_lists.id`,
  );
}

function ownListsReader<Item>(
  listJson: (now: SQL) => SQL<Item>,
): (context: ServiceContext, caller: Caller, id: string) => Promise<Some<Item>> {
  const read = prepared<{ id: string; hospitalIds: string[]; now: string }, Item[]>((given) => ({
    item: listsAt(given.hospitalIds, listJson(given.now)),
    rows: sql`from postings where postings.id = ${given.id}`,
  }));
  return async (context, { hospitalIds }, id) => {
    const [row] = await read(context.db, { id, hospitalIds, now: nowOf(context) });
    const [first, ...others] = found(row, "list");
    if (!first) throw notAllowed();
    return [first, ...others];
  };
}

const readFullLists = ownListsReader(fullListJson);
const readListSummaries = ownListsReader(listSummaryJson);

/**
 * Three tiers: published with a gap, soonest first; drafts; and the rest. A request can wait only
 * on a gap, so the first tier has every decision too. The first two tiers are small. The last grows
 * for years, so only a page of it is read from each hospital's index. That relies on a posting's
 * lists sharing their `created_at`.
 */
const byNeed = paged<ListFilters, ListSummary[]>(
  {
    keys: [
      [sql`postings.tier`, "bigint"],
      [sql`postings.urgency`, "bigint"],
      [sql`postings.created_at`, "timestamptz"],
      [sql`postings.id`, "uuid"],
    ],
    descending: true,
  },
  (given, page) => {
    const { hospitalIds, now } = given;
    const matches = matchesFilters(given);
    const [afterTier, , afterCreation] = page.after;
    const skipsEarlierPages =
      afterTier &&
      sql`created_at <= case when ${afterTier} = 0 then ${afterCreation} else 'infinity' end`;
    return {
      item: listsAt(hospitalIds, listSummaryJson(now)),
      rows: sql`from (
        with pressing as (
          select max(tier) tier, coalesce(max(urgency), 0) urgency, min(created_at) created_at, id
          from (
            select 2 tier, -(extract(epoch from min(shifts.starts_at)) * 1000)::bigint urgency,
              shift_lists.created_at, shift_lists.posting_id id
            from shifts join shift_lists on shift_lists.id = shifts.list_id
            where ${and(sql`shifts.hospital_id = any(${hospitalIds})`, isGap(now), isPublished, matches)}
            group by shift_lists.id
            union all
            select 1, null, created_at, posting_id from shift_lists
            where ${and(sql`hospital_id = any(${hospitalIds}) and status = 'draft'`, matches)}
          ) lists group by id
        )
        select * from pressing
        union
        select settled.* from unnest((select ${hospitalIds}::uuid[])) managed (id), lateral (
          select * from (
            select 0 tier, 0::bigint urgency, created_at, posting_id id from shift_lists
            where ${and(sql`hospital_id = managed.id`, skipsEarlierPages, matches)}
          ) postings ${page.where(sql`postings.id not in (select id from pressing)`)}
        ) settled
      ) postings ${page.where()}`,
    };
  },
);

export async function readPosting(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<Posting> {
  return { id, lists: await readFullLists(context, caller, id) };
}

export async function readPostingSummary(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<PostingSummary> {
  return summarise(await readListSummaries(context, caller, id));
}

/** A posting matches the filters when one of its lists does. */
export async function listPostings(
  context: ServiceContext,
  caller: Caller,
  { hospital, ...query }: ListsQuery,
): Promise<Collection<PostingSummary>> {
  const hospitalIds = hospitalsInScope(caller, hospital);
  const { items, next } = await byNeed(context.db, { ...query, hospitalIds, now: nowOf(context) });
  // Each was found through one of its lists, so none is empty.
  return { items: (items as Some<ListSummary>[]).map(summarise), next };
}
