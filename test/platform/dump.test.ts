import { dumpRows, rowsOf } from "@wardwave/db";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { sharedStandIn } from "../support/suites";
import { createScene } from "../trust/routes/scene";

const TRANSIENT_TABLES = ["sign_in_codes", "tallies"];

const server = sharedStandIn();

/** Reads table names from the system catalog, independently of the list that dumpRows uses. */
async function countRowsByTable(db) {
  const tables = await rowsOf(db, sql`select tablename from pg_tables where schemaname = 'public'`);
  const rowCounts = {};
  for (const { tablename } of tables) {
    const rowCount = await db.$count(sql`${sql.identifier(tablename)}`);
    if (rowCount > 0 && !TRANSIENT_TABLES.includes(tablename)) rowCounts[tablename] = rowCount;
  }
  return rowCounts;
}

test("a dump contains every row of every persistent table", async () => {
  await createScene(server);
  await server.settle();

  const dumpedRowCounts = {};
  await dumpRows(server.db, ({ table, rows }) => {
    dumpedRowCounts[table] = (dumpedRowCounts[table] ?? 0) + rows.length;
  });

  expect(dumpedRowCounts).toEqual(await countRowsByTable(server.db));
});
