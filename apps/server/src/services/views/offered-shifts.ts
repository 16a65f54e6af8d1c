/** Shifts as a professional sees them: the Open shifts feed, and one shift's detail. */

import { DAY } from "@wardwave/core";
import { invites } from "@wardwave/db";
import {
  type Collection,
  type OfferedShift,
  type OpenShiftsQuery,
  offeredShift,
} from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import { found, notAllowed } from "../../refusal";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import {
  booksInstantly,
  clashingShift,
  currentTerms,
  isActive,
  requestRefusal,
} from "../rules/booking";
import { isEligible, isOpenAndAhead, maySeeShift } from "../rules/eligibility";
import { type JsonText, jsonObject, storedFields } from "./query/json";
import { pagedText } from "./query/paging";
import { prepared } from "./query/prepared";
import { interval, nowOf, startsBetween } from "./query/time";
import { placedShiftFields, requestFields, SOONEST_SHIFT } from "./records";

export interface Viewer {
  userId: string;
  now: string;
}

/** Joins to `shifts` its list, and the person's invite, last look and latest request. */
export function personalJoins(userId: SQL): SQL {
  return sql`join shift_lists on shift_lists.id = shifts.list_id
    left join invites on invites.list_id = shifts.list_id and invites.user_id = ${userId}
    left join shift_views on shift_views.shift_id = shifts.id and shift_views.user_id = ${userId}
    left join lateral (
      select * from shift_requests
      where shift_requests.shift_id = shifts.id and shift_requests.user_id = ${userId}
      order by ${isActive} desc, shift_requests.seq desc limit 1
    ) shift_requests on true`;
}

const lastSeenTerms = sql`coalesce(
  case when ${isActive} then shift_requests.agreed_terms end,
  shift_views.terms,
  case when shifts.changed_at > invites.sent_at then shifts.previous_terms end
)`;

const inviteJson = jsonObject(storedFields(offeredShift.shape.invite.unwrap(), invites));

/** Needs `shifts` and its `personalJoins`. */
export function offeredShiftJson(userId: SQL, now: SQL): SQL<OfferedShift> {
  return jsonObject<OfferedShift>({
    ...placedShiftFields,
    invite: sql`case when invites.id is not null then ${inviteJson} end`,
    my_request: sql`case when shift_requests.id is not null
      then ${jsonObject(requestFields(now))} end`,
    blocked_by: sql`case when (${isActive}) is not true then ${requestRefusal(userId, now)} end`,
    clash_shift_id: clashingShift(userId),
    instant: booksInstantly,
    is_new: sql`(shift_views.shift_id is null and shift_requests.id is null
      and greatest(invites.sent_at, shifts.created_at, shifts.offered_at)
        > ${now}::timestamptz - ${interval(DAY)})`,
    was: sql`case when ${lastSeenTerms} is not null
      then nullif(${lastSeenTerms}, ${currentTerms}) end`,
  });
}

const openShifts = pagedText<Viewer & OpenShiftsQuery, OfferedShift>(
  SOONEST_SHIFT,
  ({ userId, now, hospital, skill, posting, from, to }, page) => ({
    item: offeredShiftJson(userId, now),
    rows: sql`from shifts ${personalJoins(userId)}
      left join hospitals on hospitals.id = shifts.hospital_id
      ${page.where(
        isEligible(userId),
        sql`invites.user_id = ${userId}`,
        sql`shift_lists.status in ('preferred', 'open')`,
        isOpenAndAhead(now),
        hospital && sql`shifts.hospital_id = ${hospital}`,
        skill && sql`shifts.skill_id = ${skill}`,
        posting && sql`shift_lists.posting_id = ${posting}`,
        startsBetween(from, to),
      )}`,
  }),
);

/** Null for a shift that is not theirs to see. */
const byId = prepared<Viewer & { id: string }, OfferedShift | null>(({ userId, now, id }) => ({
  item: sql`case when ${maySeeShift(userId)} then ${offeredShiftJson(userId, now)} end`,
  rows: sql`from shifts ${personalJoins(userId)} where shifts.id = ${id}`,
}));

export function listOpenShifts(
  context: ServiceContext,
  caller: Caller,
  query: OpenShiftsQuery,
): Promise<JsonText<Collection<OfferedShift>>> {
  return openShifts(context.db, { ...query, userId: caller.id, now: nowOf(context) });
}

export async function readOfferedShift(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<OfferedShift> {
  const [shift] = await byId(context.db, { id, userId: caller.id, now: nowOf(context) });
  if (shift === null) throw notAllowed();
  return found(shift, "shift");
}
