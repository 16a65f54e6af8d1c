/**
 * "Confirmed" must never arrive after "Cancelled". So a message is skipped once each of its shifts
 * has a later confirmation or cancellation, and that later one waits for any that is already being
 * sent, or that still has news of another shift.
 */

import { iso } from "@wardwave/core";
import { type Database, rowsOf } from "@wardwave/db";
import type { Channel } from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";

const DECISIVE = sql`('confirmed', 'cancelled')`;

export function isUnleased(now: string): SQL<boolean> {
  return sql`(leased_until is null or leased_until <= ${now})`;
}

export function isOutdated(notification: SQL): SQL<boolean> {
  return sql`(cardinality(${notification}.shift_ids) > 0 and ${notification}.shift_ids <@ array(
    select unnest(later.shift_ids) from notifications later
    where later.user_id = ${notification}.user_id and later.seq > ${notification}.seq
      and later.kind in ${DECISIVE}
  ))`;
}

/** What the notification `message` waits for: each `earlier` one, with its `queued` delivery. */
export function queuedBefore(channel: Channel): SQL {
  return sql`notifications earlier
    join deliveries queued on queued.notification_id = earlier.id and queued.channel = ${channel}
    where message.kind in ${DECISIVE} and earlier.user_id = message.user_id
      and earlier.seq < message.seq and earlier.shift_ids && message.shift_ids`;
}

/**
 * Moves what a notification waits for to the front of the queue, and says when to look again. An
 * outdated one stops waiting for its retry, since it will only be skipped.
 */
export async function hurryEarlier(
  db: Database,
  channel: Channel,
  notificationId: string,
  now: Date,
): Promise<string> {
  const [latest] = await rowsOf<{ due_at: string }>(
    db,
    sql`
      with hurried as (
        update deliveries set priority = -1,
          due_at = case when ahead.outdated then least(due_at, ${iso(now)}) else due_at end
        from notifications message, lateral (
          select queued.id, ${isOutdated(sql`earlier`)} as outdated from ${queuedBefore(channel)}
          for update of queued skip locked
        ) ahead
        where message.id = ${notificationId} and deliveries.id = ahead.id
        returning due_at
      )
      select greatest(max(due_at), ${iso(now)}) as due_at from hurried`,
  );
  return iso(latest?.due_at ?? now);
}
