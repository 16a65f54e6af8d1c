/** The cover board: hospitals by days, its totals, and the shifts behind each figure. */

import { URGENT_WITHIN } from "@wardwave/core";
import type {
  Board,
  BoardQuery,
  BoardShiftsQuery,
  Collection,
  ShiftReview,
} from "@wardwave/schemas";
import { and, type SQL, sql } from "drizzle-orm";
import { found } from "../../refusal";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { isWaitingForDecision } from "../rules/booking";
import { isGap, isPublished, unfilledSlots } from "./gaps";
import { shiftReviewJson } from "./managed-shifts";
import { type JsonText, jsonArray, jsonObject } from "./query/json";
import { pagedText } from "./query/paging";
import { prepared } from "./query/prepared";
import { hospitalDate, interval, nowOf, startsBetween } from "./query/time";
import { SOONEST_SHIFT } from "./records";
import { hospitalsInScope } from "./scope";

interface BoardParams extends Pick<BoardQuery, "from" | "to"> {
  hospitalIds: string[];
  now: string;
}

const fromShifts = sql`from hospitals
  join shifts on shifts.hospital_id = hospitals.id and shifts.status <> 'cancelled'
  join shift_lists on shift_lists.id = shifts.list_id and ${isPublished}`;

function today(now: SQL): SQL {
  return hospitalDate(sql`${now}::timestamptz`);
}

function startsSoon(now: SQL): SQL {
  return sql`shifts.starts_at <= ${now}::timestamptz + ${interval(URGENT_WITHIN)}`;
}

const board = prepared<BoardParams, Board>(({ hospitalIds, now, from, to }) => {
  const isManaged = sql`hospitals.id = any(${hospitalIds})`;
  const waiting = sql`from shift_requests
    where shift_requests.hospital_id = any(${hospitalIds}) and ${isWaitingForDecision}`;
  const cells = sql`
    select hospitals.id hospital_id, ${hospitalDate(sql`shifts.starts_at`)} date,
      sum(shifts.filled + ${unfilledSlots(now)}) slots, sum(shifts.filled) filled,
      coalesce(sum(waiting.requests), 0) pending,
      coalesce(sum(${unfilledSlots(now)}) filter (where ${isGap(now)} and ${startsSoon(now)}), 0)
        next_24h
    ${fromShifts}
    left join (select shift_id, count(*) requests ${waiting} group by shift_id) waiting
      on waiting.shift_id = shifts.id
    where ${and(isManaged, startsBetween(from ?? today(now), to))}
    group by 1, 2 order by 2, hospitals.name`;
  return {
    item: jsonObject<Board>({
      items: jsonArray(sql`row_to_json(cells)`, sql`from (${cells}) cells`),
      totals: sql`row_to_json(totals)`,
    }),
    rows: sql`from (
      select coalesce(sum(${unfilledSlots(now)}), 0) unfilled,
        coalesce(sum(${unfilledSlots(now)}) filter (where ${startsSoon(now)}), 0) next_24h,
        (select count(*) ${waiting}) to_decide
      ${fromShifts} where ${isManaged} and ${isGap(now)}
    ) totals`,
  };
});

const boardShifts = pagedText<
  BoardParams & { gapsOnly?: boolean; soonOnly?: boolean },
  ShiftReview
>(SOONEST_SHIFT, ({ hospitalIds, now, from, to, gapsOnly, soonOnly }, page) => ({
  item: shiftReviewJson(now),
  rows: sql`${fromShifts} ${page.where(
    sql`hospitals.id = any(${hospitalIds})`,
    gapsOnly && isGap(now),
    soonOnly && startsSoon(now),
    // The totals count a night shift that began yesterday, so their shifts must include it.
    startsBetween(from ?? (gapsOnly ? undefined : today(now)), to),
  )}`,
}));

export async function readBoard(
  context: ServiceContext,
  caller: Caller,
  { hospital, ...dates }: BoardQuery,
): Promise<Board> {
  const hospitalIds = hospitalsInScope(caller, hospital);
  const [row] = await board(context.db, { ...dates, hospitalIds, now: nowOf(context) });
  return found(row, "board");
}

export function listBoardShifts(
  context: ServiceContext,
  caller: Caller,
  { hospital, only, ...query }: BoardShiftsQuery,
): Promise<JsonText<Collection<ShiftReview>>> {
  return boardShifts(context.db, {
    ...query,
    hospitalIds: hospitalsInScope(caller, hospital),
    now: nowOf(context),
    gapsOnly: only !== undefined,
    soonOnly: only === "next_24h",
  });
}
