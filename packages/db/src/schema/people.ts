/** People, hospitals, skills, and the claims and groups that tie them together. */

import { CLAIM_STATUSES, ROLES } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId } from "./columns";

export const userRole = pgEnum("user_role", ROLES);
export const claimStatus = pgEnum("claim_status", CLAIM_STATUSES);

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    auth_subject: text().notNull().unique().default(sql`gen_random_uuid()::text`),
    role: userRole().notNull().default("professional"),
    name: text().notNull().default(""),
    email: text().notNull().unique(),
    /** Null until the profile is set up. */
    mobile: text(),
    reg_number: text(),
    notify_email: boolean().notNull().default(true),
    notify_sms: boolean().notNull().default(true),
    notify_push: boolean().notNull().default(true),
    push_token: text(),
    created_at: instant().notNull(),
    search_text: text().generatedAlwaysAs(
      sql`fold_text(name || ' ' || email || ' ' || coalesce(reg_number, ''))`,
    ),
  },
  (table) => [
    check("users_email_lower", sql`${table.email} = lower(${table.email})`),
    // Hashed, since a token can be longer than an index entry.
    uniqueIndex("users_push_token")
      .on(sql`md5(${table.push_token})`)
      .where(sql`push_token is not null`),
    index("users_by_name").on(sql`fold_text(${table.name})`, table.id),
  ],
);

export const hospitals = pgTable(
  "hospitals",
  {
    id: primaryId(),
    name: text().notNull(),
    timezone: text().notNull(),
    phone: text(),
    address: text(),
    report_to: text(),
  },
  (table) => [uniqueIndex("hospitals_name").on(sql`lower(${table.name})`)],
);

export const skills = pgTable("skills", { id: primaryId(), name: text().notNull() }, (table) => [
  uniqueIndex("skills_name").on(sql`lower(${table.name})`),
]);

export function userId() {
  return uuid()
    .notNull()
    .references(() => users.id);
}

export function hospitalId() {
  return uuid()
    .notNull()
    .references(() => hospitals.id);
}

export function skillId() {
  return uuid()
    .notNull()
    .references(() => skills.id);
}

export const adminHospitals = pgTable(
  "admin_hospitals",
  { admin_id: userId(), hospital_id: hospitalId() },
  (table) => [
    primaryKey({ columns: [table.admin_id, table.hospital_id] }),
    index("admin_hospitals_by_hospital").on(table.hospital_id),
  ],
);

function claim() {
  return { user_id: userId(), status: claimStatus().notNull().default("pending"), reason: text() };
}

export const userSkills = pgTable("user_skills", { ...claim(), skill_id: skillId() }, (table) => [
  primaryKey({ columns: [table.user_id, table.skill_id] }),
  index("user_skills_verified").on(table.skill_id, table.user_id).where(sql`status = 'verified'`),
  index("user_skills_pending").on(table.user_id).where(sql`status = 'pending'`),
]);

export const admittingRights = pgTable(
  "admitting_rights",
  {
    /** With `version`, this identifies the person's verification card at the hospital. */
    id: primaryId(),
    version: integer().notNull().default(1),
    ...claim(),
    hospital_id: hospitalId(),
    verified_by: uuid().references(() => users.id),
  },
  (table) => [
    uniqueIndex("admitting_rights_claim").on(table.user_id, table.hospital_id),
    index("admitting_rights_by_hospital").on(table.hospital_id, table.status, table.user_id),
  ],
);

export const preferredGroups = pgTable(
  "preferred_groups",
  { id: primaryId(), hospital_id: hospitalId(), name: text().notNull(), created_by: userId() },
  (table) => [
    check("preferred_groups_name", sql`char_length(${table.name}) between 1 and 60`),
    index("preferred_groups_by_hospital").on(table.hospital_id),
  ],
);

export const groupMembers = pgTable(
  "group_members",
  {
    group_id: uuid()
      .notNull()
      .references(() => preferredGroups.id, { onDelete: "cascade" }),
    user_id: userId(),
  },
  (table) => [
    primaryKey({ columns: [table.group_id, table.user_id] }),
    index("group_members_by_user").on(table.user_id),
  ],
);
