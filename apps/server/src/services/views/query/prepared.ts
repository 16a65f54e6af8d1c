/** Reads that are built once in each process, and parsed and planned once on each connection. */

import type { Database } from "@wardwave/db";
import { type SQL, sql } from "drizzle-orm";

/** A placeholder for each parameter that was given. */
export type Placeholders<Params> = { [Name in keyof Params]: SQL };

export interface Selection<Item> {
  item: SQL<Item>;
  /** The statement from its `from` onwards. */
  rows: SQL;
}

export type Read<Params, Item> = (db: Database, params: Params) => Promise<Item[]>;

interface Statement<Item> {
  execute(values: Record<string, unknown>): Promise<{ item: Item }[]>;
}

let reads = 0;

/**
 * Each combination of optional parameters gets a statement, and so a plan, of its own. A parameter
 * that is undefined or false counts as left out.
 */
export function prepared<Params extends object, Item>(
  select: (given: Placeholders<Params>) => Selection<Item>,
): Read<Params, Item> {
  const prefix = `read_${++reads}`;
  const variants = new Map<string, { name: string; on: WeakMap<Database, Statement<Item>> }>();

  function prepare(db: Database, name: string, given: string[]): Statement<Item> {
    const placeholders = given.map((param) => [param, sql`${sql.placeholder(param)}`]);
    const { item, rows } = select(Object.fromEntries(placeholders));
    return db
      .select({ item: sql<Item>`item` })
      .from(sql`(select ${item} as item ${rows}) selection`)
      .prepare(name);
  }

  return async (db, params) => {
    const values = params as Record<string, unknown>;
    const given = Object.keys(values)
      .filter((param) => values[param] !== undefined && values[param] !== false)
      .sort();
    const key = given.join();
    const variant = variants.get(key) ?? { name: `${prefix}_${variants.size}`, on: new WeakMap() };
    variants.set(key, variant);
    const statement: Statement<Item> = variant.on.get(db) ?? prepare(db, variant.name, given);
    variant.on.set(db, statement);
    return (await statement.execute(values)).map((row) => row.item);
  };
}
