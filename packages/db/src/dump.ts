/** Every row as JSON, and back again. Either database can load what the other wrote. */

import { getTableName, is, type SQL, sql } from "drizzle-orm";
import { getTableConfig, PgTable } from "drizzle-orm/pg-core";
import { type Database, rowsOf } from "./database";
import * as schema from "./schema";

const ROWS_PER_BATCH = 2000;
/** Codes and rate limits would have lapsed by the time that a dump is loaded. */
const PASSING: PgTable[] = [schema.signInCodes, schema.tallies];

export interface RowBatch {
  table: string;
  rows: unknown[];
}

/** Each table comes after those that it refers to. */
function tablesInOrder(): PgTable[] {
  const seen = new Set(PASSING);
  function withParents(table: PgTable): PgTable[] {
    if (seen.has(table)) return [];
    seen.add(table);
    const parents = getTableConfig(table).foreignKeys.map((key) => key.reference().foreignTable);
    return [...parents.flatMap(withParents), table];
  }
  return Object.values<unknown>(schema).flatMap((part) =>
    is(part, PgTable) ? withParents(part) : [],
  );
}

async function liftTimeLimits(tx: Database): Promise<void> {
  await tx.execute(sql`set local statement_timeout = 0`);
  await tx.execute(sql`set local idle_in_transaction_session_timeout = 0`);
}

/** Reads one moment of the database, however busy it is, and gives the number of rows. */
export function dumpRows(db: Database, write: (batch: RowBatch) => unknown): Promise<number> {
  const nextBatch = sql.raw(`fetch ${ROWS_PER_BATCH} from dumped`);
  return db.transaction(
    async (tx) => {
      await liftTimeLimits(tx);
      let total = 0;
      for (const table of tablesInOrder()) {
        await tx.execute(
          sql`declare dumped no scroll cursor for select to_json(kept) as row from ${table} kept`,
        );
        for (;;) {
          const batch = await rowsOf<{ row: unknown }>(tx, nextBatch);
          if (batch.length === 0) break;
          await write({ table: getTableName(table), rows: batch.map(({ row }) => row) });
          total += batch.length;
        }
        await tx.execute(sql`close dumped`);
      }
      return total;
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}

/** One insert for the whole table, so that its rows may refer to each other in any order. */
function fillingStatements(table: PgTable): SQL[] {
  const { name, columns } = getTableConfig(table);
  const stored = columns.filter((column) => !column.generated);
  const names = sql.join(
    stored.map((column) => sql.identifier(column.name)),
    sql`, `,
  );
  const counters = columns.filter((column) => column.generatedIdentity);
  return [
    sql`insert into ${table} (${names}) select ${names}
      from loaded, json_populate_recordset(null::${table}, loaded_rows) where loaded_table = ${name}`,
    ...counters.map(
      (column) =>
        sql`select setval(pg_get_serial_sequence(${name}, ${column.name}), max(${column})) from ${table}`,
    ),
  ];
}

/** Loads all of a dump into an empty database, or none of it, and gives the number of rows. */
export function loadRows(db: Database, batches: AsyncIterable<RowBatch>): Promise<number> {
  const tables = tablesInOrder();
  return db.transaction(async (tx) => {
    await liftTimeLimits(tx);
    for (const table of tables) {
      if ((await rowsOf(tx, sql`select 1 from ${table} limit 1`)).length > 0) {
        throw new Error("This database already has records. Restore into an empty one.");
      }
    }
    await tx.execute(
      sql`create temporary table loaded (loaded_table text, loaded_rows json) on commit drop`,
    );
    let total = 0;
    for await (const { table, rows } of batches) {
      await tx.execute(
        sql`insert into loaded values (${table}, ${JSON.stringify(rows)}::text::json)`,
      );
      total += rows.length;
    }
    for (const statement of tables.flatMap(fillingStatements)) await tx.execute(statement);
    await tx.execute(sql`analyze ${sql.join(tables, sql`, `)}`);
    return total;
  });
}
