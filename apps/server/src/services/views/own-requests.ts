/** A professional's own requests: My shifts, and the timeline around a shift. */

import { DAY } from "@wardwave/core";
import { shiftRequests } from "@wardwave/db";
import {
  type Collection,
  type Commitment,
  commitment,
  type OwnRequest,
  type PageQuery,
  type Segment,
} from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { isActive } from "../rules/booking";
import { offeredShiftJson, personalJoins, type Viewer } from "./offered-shifts";
import { jsonObject, storedFields } from "./query/json";
import { type Order, type PagedRead, paged } from "./query/paging";
import { prepared } from "./query/prepared";
import { interval, nowOf } from "./query/time";
import { requestFields, SOONEST_REQUEST } from "./records";

/** Far enough back to total the hours of the week so far, in any timezone. */
const SCHEDULE_REACHES_BACK = 8 * DAY;

const fromRequests = sql`from shift_requests join shifts on shifts.id = shift_requests.shift_id`;

function ownRequestJson(userId: SQL, now: SQL): SQL<OwnRequest> {
  return jsonObject<OwnRequest>({
    ...requestFields(now),
    // In a scope of its own, as the shift's latest request may be a later one than this.
    shift: sql`(select ${offeredShiftJson(userId, now)} from (select) own ${personalJoins(userId)})`,
  });
}

function segmentOf(order: Order, holds?: (now: SQL) => SQL): PagedRead<Viewer, OwnRequest> {
  return paged<Viewer, OwnRequest>(order, ({ userId, now }, page) => ({
    item: ownRequestJson(userId, now),
    rows: sql`${fromRequests} ${page.where(sql`shift_requests.user_id = ${userId}`, holds?.(now))}`,
  }));
}

function isYetToEnd(now: SQL): SQL {
  return sql`shift_requests.ends_at > ${now}`;
}

const SEGMENT_READS = {
  all: segmentOf(SOONEST_REQUEST),
  requested: segmentOf(
    SOONEST_REQUEST,
    (now) => sql`shift_requests.status = 'pending' and ${isYetToEnd(now)}`,
  ),
  confirmed: segmentOf(
    SOONEST_REQUEST,
    (now) => sql`shift_requests.status = 'confirmed' and ${isYetToEnd(now)}`,
  ),
  past: segmentOf(
    { ...SOONEST_REQUEST, descending: true },
    (now) => sql`not (${isActive} and ${isYetToEnd(now)})`,
  ),
};

const byIds = prepared<Viewer & { ids: readonly string[] }, OwnRequest>(({ userId, now, ids }) => ({
  item: ownRequestJson(userId, now),
  rows: sql`${fromRequests}
    join unnest((select ${ids}::uuid[])) with ordinality asked (id, place)
      on asked.id = shift_requests.id
    where shift_requests.user_id = ${userId} order by asked.place`,
}));

const commitments = paged<Viewer, Commitment>(SOONEST_REQUEST, ({ userId, now }, page) => ({
  item: jsonObject<Commitment>({
    ...storedFields(
      commitment.omit({ ward: true, hospital_name: true, timezone: true }),
      shiftRequests,
    ),
    ward: sql`shifts.ward`,
    hospital_name: sql`(select name from hospitals where hospitals.id = shifts.hospital_id)`,
    timezone: sql`(select timezone from hospitals where hospitals.id = shifts.hospital_id)`,
  }),
  rows: sql`${fromRequests} ${page.where(
    sql`shift_requests.user_id = ${userId}`,
    isActive,
    isYetToEnd(sql`${now}::timestamptz - ${interval(SCHEDULE_REACHES_BACK)}`),
  )}`,
}));

export function listOwnRequests(
  context: ServiceContext,
  caller: Caller,
  { segment, ...page }: PageQuery & { segment?: Segment },
): Promise<Collection<OwnRequest>> {
  const read = SEGMENT_READS[segment ?? "all"];
  return read(context.db, { ...page, userId: caller.id, now: nowOf(context) });
}

/** In the order of `ids`, leaving out any that is not the caller's. */
export function readOwnRequests(
  context: ServiceContext,
  caller: Caller,
  ids: readonly string[],
): Promise<OwnRequest[]> {
  return byIds(context.db, { ids, userId: caller.id, now: nowOf(context) });
}

export function listCommitments(
  context: ServiceContext,
  caller: Caller,
  query: PageQuery,
): Promise<Collection<Commitment>> {
  return commitments(context.db, { ...query, userId: caller.id, now: nowOf(context) });
}
