/** Searching and sorting text, without regard to case or accents. */

import { type SQL, sql } from "drizzle-orm";
import type { Order } from "./paging";

/** `folded` has been through `fold_text`, and holds every word of the search, in any order. */
export function contains(folded: SQL, search: SQL): SQL<boolean> {
  // Wildcards are escaped last, as folding can make them.
  const patterns = sql`select '%' || regexp_replace(word, '[%_\\\\]', '\\\\\\&', 'g') || '%'
    from regexp_split_to_table(fold_text(${search}), '[ ,]+') word order by length(word) desc`;
  // The trigram index cannot answer `like all`, so the longest word goes to it alone.
  return sql`(${folded} like (${patterns} limit 1) and ${folded} like all (array(${patterns})))`;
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
