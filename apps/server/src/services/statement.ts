/** Statements that are built, parsed and planned once on each connection. */

import type { Database } from "@wardwave/db";
import { type SQL, sql } from "drizzle-orm";

/** A placeholder for each parameter that was given. */
export type Placeholders<Params> = { [Name in keyof Params]: SQL };

export type Statement<Params, Result> = (db: Database, params: Params) => Promise<Result>;

interface Ready<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/** A query from Drizzle's builder, which can be awaited as it is or prepared. */
export interface Query<Result> extends PromiseLike<Result> {
  prepare(name: string): Ready<Result>;
}

let statements = 0;

/**
 * Each combination of optional parameters gets a statement, and so a plan, of its own. A parameter
 * that is undefined or false counts as left out.
 */
export function statement<Params extends object, Result>(
  build: (db: Database, given: Placeholders<Params>) => Query<Result>,
): Statement<Params, Result> {
  const prefix = `statement_${++statements}`;
  const variants = new Map<string, { name: string; on: WeakMap<Database, Ready<Result>> }>();

  function prepare(db: Database, name: string, given: string[]): Ready<Result> {
    const placeholders = given.map((param) => [param, sql`${sql.placeholder(param)}`]);
    return build(db, Object.fromEntries(placeholders)).prepare(name);
  }

  return (db, params) => {
    const values = params as Record<string, unknown>;
    const given = Object.keys(values)
      .filter((param) => values[param] !== undefined && values[param] !== false)
      .sort();
    const key = given.join();
    const variant = variants.get(key) ?? { name: `${prefix}_${variants.size}`, on: new WeakMap() };
    variants.set(key, variant);
    const ready: Ready<Result> = variant.on.get(db) ?? prepare(db, variant.name, given);
    variant.on.set(db, ready);
    return ready.execute(values);
  };
}

/** An array of ids whose length the planner cannot see, so that one plan serves every call. */
export function someIds(placeholder: SQL): SQL {
  return sql`(select ${placeholder}::uuid[])::uuid[]`;
}
