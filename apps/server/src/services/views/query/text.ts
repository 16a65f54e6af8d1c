/** Searching and sorting text, without regard to case or accents. */

import { type SQL, sql } from "drizzle-orm";
import type { Order } from "./paging";

/** `folded` has been through `fold_text`. Wildcards are escaped last, as folding can make them. */
export function contains(folded: SQL, search: SQL): SQL<boolean> {
  return sql`${folded} like
    (select '%' || regexp_replace(fold_text(${search}), '[%_\\\\]', '\\\\\\&', 'g') || '%')`;
}

export function byName(table: "hospitals" | "skills" | "users" | "preferred_groups"): Order {
  const row = sql.identifier(table);
  return {
    keys: [
      [sql`fold_text(${row}.name)`, "text"],
      [sql`${row}.id`, "uuid"],
    ],
  };
}
