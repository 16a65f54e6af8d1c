/** Postings, their lists and shifts, and the waves that a list goes out in. */

import {
  INSTANT_BOOKING,
  LIST_STATUSES,
  type PlanOutline,
  SHIFT_STATUSES,
  type Terms,
} from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId } from "./columns";
import { hospitalId, skillId, userId } from "./people";

export const listStatus = pgEnum("list_status", LIST_STATUSES);
export const shiftStatus = pgEnum("shift_status", SHIFT_STATUSES);
export const instantBooking = pgEnum("instant_booking", INSTANT_BOOKING);

/** Ties together the lists, one for each hospital, that were written as one. */
export const postings = pgTable("postings", {
  id: primaryId(),
  created_by: userId(),
  /** The administrators who deleted their hospitals' part of it while it was a draft. */
  deleted_by: uuid().array().notNull().default([]),
});

export const shiftLists = pgTable(
  "shift_lists",
  {
    id: primaryId(),
    posting_id: uuid()
      .notNull()
      .references(() => postings.id),
    /** Its place among the posting's hospitals. */
    position: integer().notNull().default(0),
    hospital_id: hospitalId(),
    title: text().notNull(),
    deadline: instant().notNull(),
    status: listStatus().notNull().default("draft"),
    wider_wave_at: instant(),
    instant_booking: instantBooking().notNull().default("off"),
    urgent: boolean().notNull().default(false),
    /** The plan saved with a draft, or the one that urgent cover went out with. */
    plan: jsonb().$type<PlanOutline>(),
    created_by: userId(),
    created_at: instant().notNull(),
    published_at: instant(),
    /** When the wider pool was invited. It decides which status a closed list returns to. */
    opened_at: instant(),
    /** When the administrators' deadline reminder is due. */
    remind_at: instant(),
    version: integer().notNull().default(1),
    seq: integer().notNull().default(0),
  },
  (table) => [
    check("shift_lists_title", sql`char_length(${table.title}) between 1 and 80`),
    uniqueIndex("shift_lists_by_posting").on(table.posting_id, table.hospital_id),
    index("shift_lists_by_hospital").on(table.hospital_id, table.created_at, table.id),
    index("shift_lists_by_status").on(table.hospital_id, table.status, table.created_at),
    index("shift_lists_urgent").on(table.hospital_id, table.created_at).where(sql`urgent`),
    index("shift_lists_closing").on(table.deadline).where(sql`status in ('preferred', 'open')`),
    index("shift_lists_widening").on(table.wider_wave_at).where(sql`status = 'preferred'`),
    index("shift_lists_reminding").on(table.remind_at).where(sql`remind_at is not null`),
  ],
);

export function listId() {
  return uuid()
    .notNull()
    .references(() => shiftLists.id, { onDelete: "cascade" });
}

export const shifts = pgTable(
  "shifts",
  {
    id: primaryId(),
    list_id: listId(),
    /** Its list's, copied so that the board reads one index. */
    hospital_id: uuid().notNull(),
    ward: text().notNull(),
    skill_id: skillId(),
    starts_at: instant().notNull(),
    ends_at: instant().notNull(),
    slots: integer().notNull(),
    filled: integer().notNull().default(0),
    rate_note: text(),
    notes: text(),
    status: shiftStatus().notNull().default("open"),
    version: integer().notNull().default(1),
    created_at: instant().notNull(),
    /** When the terms last changed after publishing, and what they were before. */
    changed_at: instant(),
    previous_terms: jsonb().$type<Terms>(),
    offered_at: instant(),
    /** The version last offered on demand, so that a double tap offers it once. */
    offered_version: integer(),
    /** Published, and the timer for its start has yet to run. */
    awaiting_start: boolean().notNull().default(false),
    /** The started shift whose remaining hours this one covers. */
    rest_of_id: uuid().references((): AnyPgColumn => shifts.id),
  },
  (table) => [
    check("shifts_filled", sql`${table.filled} between 0 and ${table.slots}`),
    check("shifts_slots", sql`${table.slots} between 1 and 20`),
    check("shifts_span", sql`${table.ends_at} > ${table.starts_at}`),
    check("shifts_notes", sql`char_length(${table.notes}) <= 500`),
    unique("shifts_times").on(table.id, table.starts_at, table.ends_at),
    index("shifts_by_list").on(table.list_id, table.starts_at),
    index("shifts_open")
      .on(table.list_id, table.skill_id, table.starts_at)
      .where(sql`status = 'open'`),
    index("shifts_by_hospital").on(table.hospital_id, table.starts_at),
    index("shifts_unfilled").on(table.hospital_id, table.ends_at).where(sql`status = 'open'`),
    index("shifts_starting").on(table.starts_at).where(sql`awaiting_start`),
    index("shifts_rest_of").on(table.rest_of_id).where(sql`rest_of_id is not null`),
  ],
);

/** A step of preferred groups. The wider pool is the list's `wider_wave_at` and `opened_at`. */
export const waveSteps = pgTable(
  "wave_steps",
  {
    id: primaryId(),
    /** Orders the steps that go at the same time. */
    seq: integer().generatedByDefaultAsIdentity(),
    list_id: listId(),
    group_ids: uuid().array().notNull(),
    /** Kept here because a step outlives a deleted group. */
    group_names: text().array().notNull(),
    due_at: instant().notNull(),
    sent_at: instant(),
    /** It fell due while its list was closed, so it waits for a reopening and not for a timer. */
    held: boolean().notNull().default(false),
  },
  (table) => [
    index("wave_steps_by_list").on(table.list_id),
    index("wave_steps_due").on(table.due_at).where(sql`sent_at is null and not held`),
  ],
);
