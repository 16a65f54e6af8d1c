/** Pieces that the rules' SQL fragments share. */

import { uuids } from "@wardwave/db";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** A column, a placeholder or other SQL; or a plain value, which is sent as a parameter. */
export type Operand = SQLWrapper | string;

/** A timestamp as the API writes it, for JSON that the database builds. */
export function isoText(timestamp: SQLWrapper): SQL {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The records' ids as an SQL array. */
export function idsOf(records: readonly { id: string }[]): SQL {
  return uuids(records.map(({ id }) => id));
}
