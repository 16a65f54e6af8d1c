/** Sign-in codes, sessions, and the counts behind every rate limit. */

import { bigint, index, integer, pgTable, smallint, text } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { userId } from "./people";

/** One for each address, whether or not it has an account. */
export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  code_hash: text().notNull(),
  expires_at: instant().notNull(),
  tries_left: smallint().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    token_hash: text().notNull().unique(),
    user_id: userId(),
    last_used_at: instant().notNull(),
  },
  (table) => [index("sessions_by_user").on(table.user_id)],
);

/** How often something has happened in a window that began the first time it did. */
export const tallies = pgTable("tallies", {
  key: text().primaryKey(),
  count: integer().notNull(),
  resets_at: instant().notNull(),
});
