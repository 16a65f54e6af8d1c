/** Searching and sorting text, without regard to case or accents. */

import { type SQL, sql } from "drizzle-orm";
import type { Order } from "./paging";

/** True when `foldedText`, a result of `fold_text`, contains every word of `search` in any order. */
export function containsAllWords(foldedText: SQL, search: SQL): SQL<boolean> {
  // Wildcards are escaped after folding, because `fold_text` can produce them.
  const patterns = sql`select '%' || regexp_replace(word, '[%_\\\\]', '\\\\\\&', 'g') || '%'
    from regexp_split_to_table(fold_text(${search}), '[ ,]+') word`;
  return sql`${foldedText} like all (array(${patterns}))`;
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

/**
 * Joins `users` by primary key, once for each outer row. Without the `limit 1`, the planner may
 * scan the whole region's users in name order to find a few matches at one hospital.
 */
export function joinUserById(userId: SQL): SQL {
  return sql`cross join lateral (select * from users where id = ${userId} limit 1) users`;
}
