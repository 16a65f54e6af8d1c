/** Requests with what an administrator needs to decide them. Nothing names another hospital. */

import { MINIMUM_REST } from "@wardwave/core";
import {
  CHANNELS,
  type Collection,
  type PageQuery,
  type QueuedRequest,
  type ReviewedRequest,
} from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { isWaitingForDecision, LONGEST_SHIFT } from "../rules/booking";
import { isEligible } from "../rules/eligibility";
import { type Fields, type JsonText, jsonArray, jsonObject } from "./query/json";
import { pagedText } from "./query/paging";
import { prepared } from "./query/prepared";
import { interval, nowOf } from "./query/time";
import {
  personOf,
  placedShiftFields,
  requestFields,
  SOONEST_REQUEST,
  verifiedSkillNames,
} from "./records";
import { hospitalsInScope } from "./scope";

const requester = sql`shift_requests.user_id`;

const fromTheirBookings = sql`from shift_requests booked
  where booked.user_id = ${requester} and booked.status = 'confirmed'`;

/** In minutes, the shortest gap to a booking at any hospital, if it is too short a rest. */
function shortRest(gap: SQL): SQL<number | null> {
  const rest = interval(MINIMUM_REST);
  return sql`(select floor(extract(epoch from min(${gap})) / 60)::int ${fromTheirBookings}
    and booked.starts_at between shifts.starts_at - ${LONGEST_SHIFT} - ${rest} and shifts.ends_at + ${rest}
    and ${gap} >= ${interval(0)} and ${gap} < ${rest})`;
}

const failedChannels = jsonArray(
  sql`channel.name`,
  sql`from (
    select email_state, sms_state, push_state from notifications
    where notifications.user_id = ${requester}
      and (notifications.shift_id = shifts.id or shifts.id = any(notifications.shift_ids))
    order by notifications.seq desc limit 1
  ) latest,
  lateral (values ${sql.raw(CHANNELS.map((name) => `('${name}', ${name}_state)`).join())})
    channel (name, state)
  where channel.state = 'failed'`,
);

/** Needs `shift_requests` and `shifts`. */
export function reviewedRequestFields(now: SQL): Fields<ReviewedRequest> {
  return {
    ...requestFields(now),
    user: personOf(requester),
    skills: verifiedSkillNames(requester),
    groups: jsonArray(
      sql`preferred_groups.name`,
      sql`from group_members join preferred_groups on preferred_groups.id = group_members.group_id
        where group_members.user_id = ${requester}
          and preferred_groups.hospital_id = shifts.hospital_id
        order by preferred_groups.name`,
    ),
    wave: sql`(select invites.wave from invites
      where invites.list_id = shifts.list_id and invites.user_id = ${requester})`,
    shifts_worked: sql`(select count(*) ${fromTheirBookings}
      and booked.hospital_id = shifts.hospital_id and booked.ends_at <= ${now})`,
    rest_before_minutes: shortRest(sql`shifts.starts_at - booked.ends_at`),
    rest_after_minutes: shortRest(sql`booked.starts_at - shifts.ends_at`),
    eligible: isEligible(requester),
    failed_channels: failedChannels,
  };
}

const byIds = prepared<{ ids: readonly string[]; now: string }, ReviewedRequest>(
  ({ ids, now }) => ({
    item: jsonObject<ReviewedRequest>(reviewedRequestFields(now)),
    rows: sql`from unnest((select ${ids}::uuid[])) with ordinality asked (id, place)
      join shift_requests on shift_requests.id = asked.id
      join shifts on shifts.id = shift_requests.shift_id
      order by asked.place`,
  }),
);

const queue = pagedText<{ hospitalIds: string[]; now: string }, QueuedRequest>(
  SOONEST_REQUEST,
  ({ hospitalIds, now }, page) => ({
    item: jsonObject<QueuedRequest>({
      ...reviewedRequestFields(now),
      shift: jsonObject<QueuedRequest["shift"]>(placedShiftFields),
    }),
    rows: sql`from shift_requests
      join shifts on shifts.id = shift_requests.shift_id
      join shift_lists on shift_lists.id = shifts.list_id
      ${page.where(sql`shift_requests.hospital_id = any(${hospitalIds})`, isWaitingForDecision)}`,
  }),
);

/** In the order of `ids`. The caller has already checked whose they are. */
export function readReviewedRequests(
  context: ServiceContext,
  ids: readonly string[],
): Promise<ReviewedRequest[]> {
  return byIds(context.db, { ids, now: nowOf(context) });
}

export function listQueue(
  context: ServiceContext,
  caller: Caller,
  { hospital, ...page }: PageQuery & { hospital?: string },
): Promise<JsonText<Collection<QueuedRequest>>> {
  const hospitalIds = hospitalsInScope(caller, hospital);
  return queue(context.db, { ...page, hospitalIds, now: nowOf(context) });
}
