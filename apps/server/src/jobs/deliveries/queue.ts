/** The statements that take deliveries from the queue and record how they ended. */

import { iso, millis, SECOND } from "@wardwave/core";
import { type Database, deliveries, rowsOf } from "@wardwave/db";
import type { Channel, ChannelState, User } from "@wardwave/schemas";
import { and, eq, sql } from "drizzle-orm";
import { SEND_TIMEOUT_MS } from "../../senders/dispatch";
import type { SendTarget } from "../../senders/sender";
import { isoText } from "../../services/rules/sql";
import { isOutdated, isUnleased, queuedBefore } from "./order";

/** Longer than a send may take, and short enough that a dead process's work resumes within 30 s. */
const LEASE_MS = SEND_TIMEOUT_MS + 5 * SECOND;

export interface Delivery {
  id: string;
  notification_id: string;
  attempts: number;
  leased_until: string;
  user: User;
  title: string;
  body: string;
  target: SendTarget;
  outdated: boolean;
  /** Messages that have to settle before this one may go. */
  behind: boolean;
}

export interface Settlement {
  notification_id: string;
  state: ChannelState;
}

export function claimDeliveries(
  db: Database,
  channel: Channel,
  most: number,
  now: Date,
): Promise<Delivery[]> {
  return rowsOf(
    db,
    sql`
      with claimed as (
        update deliveries set leased_until = ${iso(millis(now) + LEASE_MS)}
        where id = any(array(
          select id from deliveries
          where channel = ${channel} and due_at <= ${iso(now)} and ${isUnleased(iso(now))}
          order by priority, due_at limit ${most} for update skip locked))
        returning *
      )
      select claimed.id::text, claimed.notification_id, claimed.attempts, claimed.leased_until,
        message.title, message.body,
        to_jsonb(users) - 'search_text'
          || jsonb_build_object('created_at', ${isoText(sql`users.created_at`)}) as "user",
        json_build_object('shift_id', message.shift_id, 'list_id', message.list_id,
          'posting_id', message.posting_id) as target,
        ${isOutdated(sql`message`)} as outdated,
        exists (select from ${queuedBefore(channel)}) as behind
      from claimed
      join notifications message on message.id = claimed.notification_id
      join users on users.id = message.user_id
      order by claimed.priority, message.seq`,
  );
}

/** Does nothing if the lease ran out and another process has the delivery now. */
export async function putBack(
  db: Database,
  { id, leased_until }: Delivery,
  changes: { due_at: string; attempts?: number },
): Promise<void> {
  await db
    .update(deliveries)
    .set({ ...changes, leased_until: null })
    .where(and(eq(deliveries.id, Number(id)), eq(deliveries.leased_until, leased_until)));
}

/**
 * Gives the ids of the notifications that it recorded. One that another channel or its reader has
 * locked is left for the next call, since waiting for it could deadlock.
 */
export async function settleDeliveries(
  db: Database,
  channel: Channel,
  settlements: Settlement[],
): Promise<string[]> {
  const rows = await rowsOf<{ id: string }>(
    db,
    sql`
      with ended as (
        select notifications.id, given.state
        from json_to_recordset(${JSON.stringify(settlements)}::text::json)
          as given (notification_id uuid, state channel_state)
        join notifications on notifications.id = given.notification_id
        for no key update of notifications skip locked
      ), dequeued as (
        delete from deliveries
        where channel = ${channel} and notification_id = any(array(select id from ended))
      )
      update notifications set ${sql.identifier(`${channel}_state`)} = ended.state
      from ended where notifications.id = ended.id
      returning notifications.id`,
  );
  return rows.map((row) => row.id);
}
