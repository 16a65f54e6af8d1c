/** What people were told, and the record of who did what. */

import { CHANNEL_STATES, NOTIFICATION_KINDS } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId } from "./columns";
import { userId } from "./people";

export const notificationKind = pgEnum("notification_kind", NOTIFICATION_KINDS);
export const channelState = pgEnum("channel_state", CHANNEL_STATES);

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    /** The order of writing, which the clocks of several processes cannot give. */
    seq: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    user_id: userId(),
    kind: notificationKind().notNull(),
    // No foreign keys: nothing published is ever deleted, and a wave would check each 10,000 times.
    shift_id: uuid(),
    list_id: uuid(),
    posting_id: uuid(),
    /** Every shift that it is about, where `shift_id` is only the one that it opens. */
    shift_ids: uuid().array().notNull().default([]),
    title: text().notNull(),
    body: text().notNull(),
    read: boolean().notNull().default(false),
    created_at: instant().notNull(),
    email_state: channelState(),
    sms_state: channelState(),
    push_state: channelState(),
  },
  (table) => [
    index("notifications_inbox").on(table.user_id, table.seq),
    index("notifications_unread").on(table.user_id).where(sql`not read`),
  ],
);

export const reminderKind = pgEnum("reminder_kind", [
  "deadline",
  "shift_soon",
  "unfilled_at_deadline",
  "started_unfilled",
  "everyone_passed",
]);

/** Its key is what makes a reminder go once, across restarts and processes. */
export const reminderLedger = pgTable(
  "reminder_ledger",
  {
    kind: reminderKind().notNull(),
    /** A shift or a list, according to the kind. */
    subject_id: uuid().notNull(),
    user_id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject_id, table.user_id, table.kind] })],
);

export const history = pgTable(
  "history",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    at: instant().notNull(),
    /** Null when a timer or a rule did it. */
    actor_id: uuid(),
    action: text().notNull(),
    summary: text().notNull(),
    hospital_id: uuid().notNull(),
    list_id: uuid(),
    shift_id: uuid(),
    /** The professional whom it concerns. */
    user_id: uuid(),
  },
  (table) => [index("history_by_list").on(table.list_id, table.id)],
);
