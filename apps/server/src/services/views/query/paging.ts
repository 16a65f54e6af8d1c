/** Keyset paging. A cursor is the sort key of a page's last row, so a deep page costs no more. */

import { type Collection, id, type PageQuery, paragraph } from "@wardwave/schemas";
import { and, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { invalid } from "../../../refusal";
import { isoText } from "../../rules/sql";
import { type Placeholders, type Statement, statement } from "../../statement";
import type { JsonText } from "./json";
import type { Selection } from "./prepared";

/** What a cursor may hold for each SQL type. Anything else would make the database throw. */
const KEY_VALUES = {
  uuid: id,
  bigint: z.int(),
  text: paragraph(1000),
  timestamptz: z.iso.datetime({ precision: 3 }).regex(/^[12]/),
};

export interface Order {
  /** Together they must be unique, and none may be null. */
  keys: [value: SQL, type: keyof typeof KEY_VALUES][];
  descending?: boolean;
}

export interface Page {
  /** `where`, `order by` and `limit` for the page's rows among those that meet the conditions. */
  where(...conditions: (SQL | undefined)[]): SQL;
  /** The cursor's value for each key. Empty on the first page. */
  after: SQL[];
}

function decodeCursor(cursor: string, order: Order): unknown[] {
  try {
    const values = z
      .array(z.unknown())
      .length(order.keys.length)
      .parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
    return order.keys.map(([, type], index) => KEY_VALUES[type].parse(values[index]));
  } catch {
    throw invalid("cursor", "This is not a cursor from an earlier page");
  }
}

function commas(parts: SQL[]): SQL {
  return sql.join(parts, sql`, `);
}

function pageOf({ keys, descending }: Order, hasCursor: boolean): Page {
  const values = keys.map(([value]) => value);
  const after = hasCursor
    ? keys.map(([, type], index) => sql`${sql.placeholder(`after${index}`)}::${sql.raw(type)}`)
    : [];
  const isAfter = hasCursor
    ? sql`(${commas(values)}) ${descending ? sql`<` : sql`>`} (${commas(after)})`
    : undefined;
  return {
    after,
    // The row past the limit shows whether there is another page.
    where: (...conditions) => sql`where ${and(...conditions, isAfter) ?? sql`true`}
      order by ${commas(descending ? values.map((value) => sql`${value} desc`) : values)}
      limit (select ${sql.placeholder("limit")}::int + 1)`,
  };
}

export type PagedRead<Params, Item> = Statement<Params & PageQuery, Collection<Item>>;

type PageSelector<Params, Item> = (given: Placeholders<Params>, page: Page) => Selection<Item>;

/** For a page that goes straight into a reply, which spares parsing it and writing it again. */
export function pagedText<Params extends object, Item>(
  order: Order,
  select: PageSelector<Params, Item>,
): Statement<Params & PageQuery, JsonText<Collection<Item>>> {
  const key = commas(
    order.keys.map(([value, type]) => (type === "timestamptz" ? isoText(value) : value)),
  );
  const read = statement<Params & PageQuery, { item: string; key: string }[]>((db, given) => {
    const { item, rows } = select(given, pageOf(order, "cursor" in given));
    return db
      .select({ item: sql<string>`item`, key: sql<string>`key` })
      .from(
        sql`(select ${item}::text as item, json_build_array(${key})::text as key ${rows}) page`,
      );
  });

  return async (db, params) => {
    const after = params.cursor === undefined ? [] : decodeCursor(params.cursor, order);
    const rows = await read(db, {
      ...params,
      ...Object.fromEntries(after.map((value, index) => [`after${index}`, value])),
    });
    const items = rows.slice(0, params.limit).map((row) => row.item);
    const last = rows.length > params.limit ? rows[params.limit - 1] : undefined;
    const next = last ? Buffer.from(last.key).toString("base64url") : null;
    return `{"items":[${items.join()}],"next":${JSON.stringify(next)}}` as JsonText<
      Collection<Item>
    >;
  };
}

export function paged<Params extends object, Item>(
  order: Order,
  select: PageSelector<Params, Item>,
): PagedRead<Params, Item> {
  const read = pagedText(order, select);
  return async (db, params) => JSON.parse(await read(db, params));
}
