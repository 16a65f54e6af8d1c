/** Where the migrations are, and whether this program is new enough for a database. */

import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { type Database, rowsOf } from "./database";

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL("../migrations", import.meta.url)),
};

/** When the last migration that this program knows was written. */
export function schemaVersion(): number {
  return Math.max(...readMigrationFiles(MIGRATIONS).map((migration) => migration.folderMillis));
}

/** Call it after migrating, which leaves a newer database untouched. */
export async function refuseNewerSchema(db: Database): Promise<void> {
  const unknown = await rowsOf(
    db,
    sql`select id from drizzle.__drizzle_migrations where created_at > ${schemaVersion()}`,
  );
  if (unknown.length > 0) {
    throw new Error("A newer Wardwave has upgraded this database. Install that version to use it.");
  }
}
