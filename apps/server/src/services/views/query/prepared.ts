/** A prepared read of one value from each row. */

import { type SQL, sql } from "drizzle-orm";
import { type Placeholders, type Statement, statement } from "../../statement";

export interface Selection<Item> {
  item: SQL<Item>;
  /** The statement from its `from` onwards. */
  rows: SQL;
}

export type Read<Params, Item> = Statement<Params, Item[]>;

export function prepared<Params extends object, Item>(
  select: (given: Placeholders<Params>) => Selection<Item>,
): Read<Params, Item> {
  const read = statement<Params, { item: Item }[]>((db, given) => {
    const { item, rows } = select(given);
    return db
      .select({ item: sql<Item>`item` })
      .from(sql`(select ${item} as item ${rows}) selection`);
  });
  return async (db, params) => (await read(db, params)).map((row) => row.item);
}
