/** Writes a change's notifications and queues their deliveries, in one statement. */

import { CHANNELS, type Channel, type NotificationKind } from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import type { Change } from "../change/change";
import type { NotificationNews } from "../change/news";
import { statement } from "../statement";
import { composeMessages, type Message } from "./notice";

const PRIORITY = { personal: 0, smallWave: 1, largeWave: 2 };
const SMALL_WAVE = 200;

const WANTED: Record<Channel, SQL> = {
  email: sql`notify_email`,
  sms: sql`notify_sms and mobile is not null`,
  push: sql`notify_push and push_token is not null`,
};

/** A sick call's few invitations also go ahead of next month's ten thousand. */
function priorityOf({ kind }: Message, audience: number): number {
  if (kind !== "invite" && kind !== "reminder") return PRIORITY.personal;
  return audience <= SMALL_WAVE ? PRIORITY.smallWave : PRIORITY.largeWave;
}

const writeMessages = statement<
  { messages: string; now: string } & Partial<Record<Channel, boolean>>,
  NotificationNews[]
>((tx, { messages, now, ...hasSender }) => {
  const states = CHANNELS.map(
    (channel) => sql`case when not (${hasSender[channel] ? WANTED[channel] : sql`false`})
      then 'skipped'::channel_state end as ${sql.raw(`${channel}_state`)}`,
  );
  // `limit 1` keeps the look-up of each person on the primary key, whatever the planner guesses.
  const outgoing = tx.$with("outgoing", {}).as(sql`
    select gen_random_uuid() as id, user_id, kind, title, body, shift_id, list_id, posting_id,
      shift_ids, priority, states.*
    from jsonb_to_recordset(${messages}::jsonb) as message(
        user_ids uuid[], kind notification_kind, title text, body text, shift_id uuid,
        list_id uuid, posting_id uuid, shift_ids uuid[], priority smallint
      ),
      unnest(user_ids) as user_id,
      lateral (select ${sql.join(states, sql`, `)} from users where users.id = user_id limit 1) states`);
  const written = tx.$with("written", {}).as(sql`
    insert into notifications (id, user_id, kind, title, body, shift_id, list_id, posting_id,
      shift_ids, created_at, email_state, sms_state, push_state)
    select id, user_id, kind, title, body, shift_id, list_id, posting_id,
      shift_ids, ${now}, email_state, sms_state, push_state
    from outgoing`);
  const queued = tx.$with("queued", {}).as(sql`
    insert into deliveries (notification_id, channel, priority, due_at)
    select id, channel::delivery_channel, priority, ${now}
    from outgoing, lateral (
      values ('email', email_state), ('sms', sms_state), ('push', push_state)
    ) as channels(channel, state)
    where state is null`);
  return tx
    .with(outgoing, written, queued)
    .select({
      id: sql<string>`id`,
      user_id: sql<string>`user_id`,
      kind: sql<NotificationKind>`kind`,
    })
    .from(sql`outgoing`);
});

export async function saveNotifications(
  { tx, now, notices }: Change,
  channels: readonly Channel[],
): Promise<NotificationNews[]> {
  const messages = composeMessages(notices);
  if (messages.length === 0) return [];
  const audience = messages.reduce((sum, message) => sum + message.user_ids.length, 0);
  const ranked = messages.map((message) => ({
    ...message,
    priority: priorityOf(message, audience),
  }));
  const hasSender = Object.fromEntries(channels.map((channel) => [channel, true]));
  return writeMessages(tx, { ...hasSender, messages: JSON.stringify(ranked), now });
}
