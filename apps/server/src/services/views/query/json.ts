/** Builds replies as JSON in the database. A schema names the fields, so no other column leaks. */

import { type Column, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { isoText } from "../../rules/sql";

/** A `Shape`, already written out as JSON. */
export type JsonText<Shape> = string & { readonly writes: Shape };

export type Fields<Shape> = Record<keyof Shape, SQLWrapper>;

/** The table's column for each of the schema's fields. */
export function storedFields<Name extends string>(
  schema: { shape: Record<Name, unknown> },
  table: Record<NoInfer<Name>, Column>,
): Record<Name, SQLWrapper> {
  const entries = (Object.keys(schema.shape) as Name[]).map((name) => {
    const column = table[name];
    return [name, column.getSQLType().startsWith("timestamp") ? isoText(column) : column];
  });
  return Object.fromEntries(entries);
}

/** A row is quicker to write out than `json_build_object`'s pairs, and has no padding. */
export function jsonObject<Shape>(fields: Fields<Shape>): SQL<Shape> {
  const columns = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(columns, sql`, `)}) fields)`;
}

/** `rows` is a statement from its `from` onwards. */
export function jsonArray<Item>(item: SQL<Item>, rows: SQL): SQL<Item[]> {
  return sql`to_json(array(select ${item} ${rows}))`;
}
