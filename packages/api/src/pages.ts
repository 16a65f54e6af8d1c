/** Reads a whole collection, for the few that screens need complete. */

import { type Collection, LIMITS, type PageQuery } from "@wardwave/schemas";

export async function allPages<Item>(
  readPage: (query: PageQuery) => Promise<Collection<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ limit: LIMITS.pageSize, cursor });
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}
