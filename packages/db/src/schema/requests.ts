/** What ties a professional to work: invites, requests, and what they have looked at. */

import { REQUEST_CAUSES, REQUEST_STATUSES, type Terms, WAVES } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import {
  bigint,
  foreignKey,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId } from "./columns";
import { listId, shifts } from "./lists";
import { userId } from "./people";

export const inviteWave = pgEnum("invite_wave", WAVES);
export const requestStatus = pgEnum("request_status", REQUEST_STATUSES);
export const requestCause = pgEnum("request_cause", REQUEST_CAUSES);

export const invites = pgTable(
  "invites",
  {
    id: primaryId(),
    list_id: listId(),
    user_id: userId(),
    wave: inviteWave().notNull(),
    /** The step of groups that reached them. Null in the wider wave. */
    step_id: uuid(),
    sent_at: instant().notNull(),
    seen_at: instant(),
    passed_at: instant(),
    /** When their deadline reminder is due. */
    remind_at: instant(),
  },
  (table) => [
    uniqueIndex("invites_one_per_list").on(table.list_id, table.user_id),
    index("invites_by_user").on(table.user_id, table.list_id),
    index("invites_reminding").on(table.remind_at).where(sql`remind_at is not null`),
  ],
);

/** Drizzle cannot declare `shift_requests_no_overlap`, so a migration of its own adds it. */
export const shiftRequests = pgTable(
  "shift_requests",
  {
    id: primaryId(),
    /** The order of asking, which a clock cannot give within a millisecond. */
    seq: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    shift_id: uuid().notNull(),
    user_id: userId(),
    status: requestStatus().notNull().default("pending"),
    created_at: instant().notNull(),
    confirmed_at: instant(),
    decided_at: instant(),
    note: text(),
    cause: requestCause(),
    reason: text(),
    /** The shift's terms when they requested it or last acknowledged a change. */
    agreed_terms: jsonb().$type<Terms>().notNull(),
    /** When the reminder of a confirmed shift is due. */
    remind_at: instant(),
    // Copies from the shift. The foreign key keeps the times true for the overlap constraint.
    list_id: uuid().notNull(),
    hospital_id: uuid().notNull(),
    starts_at: instant().notNull(),
    ends_at: instant().notNull(),
  },
  (table) => [
    foreignKey({
      name: "shift_requests_shift_times",
      columns: [table.shift_id, table.starts_at, table.ends_at],
      foreignColumns: [shifts.id, shifts.starts_at, shifts.ends_at],
    }).onUpdate("cascade"),
    uniqueIndex("shift_requests_one_active")
      .on(table.shift_id, table.user_id)
      .where(sql`status in ('pending', 'confirmed')`),
    index("shift_requests_by_shift").on(table.shift_id, table.user_id),
    index("shift_requests_by_list").on(table.list_id, table.user_id),
    index("shift_requests_by_user").on(table.user_id, table.starts_at),
    index("shift_requests_waiting")
      .on(table.hospital_id, table.starts_at)
      .where(sql`status = 'pending'`),
    index("shift_requests_reminding").on(table.remind_at).where(sql`remind_at is not null`),
  ],
);

/** A shift's terms when someone last opened it. */
export const shiftViews = pgTable(
  "shift_views",
  {
    user_id: userId(),
    shift_id: uuid()
      .notNull()
      .references(() => shifts.id),
    terms: jsonb().$type<Terms>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shift_id, table.user_id] })],
);
