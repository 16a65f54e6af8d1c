/** Booking someone changes whether they are free or rested on other lists, at any hospital. */

import { MINIMUM_REST } from "@wardwave/core";
import { sql } from "drizzle-orm";
import type { Change } from "../change/change";

const rest = sql.raw(`interval '${MINIMUM_REST} milliseconds'`);

/** The hospitals of the requester's other active requests around this one. Needs `shift_requests`. */
export const hospitalsNearby = sql<string[]>`array(
  select near.hospital_id from shift_requests near
  where near.user_id = shift_requests.user_id and near.list_id <> shift_requests.list_id
    and near.status in ('pending', 'confirmed')
    and near.starts_at < shift_requests.ends_at + ${rest}
    and near.ends_at > shift_requests.starts_at - ${rest}
)`;

export function refreshHospitals(change: Change, requests: readonly { nearby: string[] }[]): void {
  for (const hospital_id of requests.flatMap(({ nearby }) => nearby)) {
    change.refresh.push({ topic: "lists", hospital_id });
  }
}
