/** Who changed what on a list, and when. */

import { history } from "@wardwave/db";
import {
  type Collection,
  type HistoryEntry,
  historyEntry,
  type PageQuery,
} from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { jsonObject, storedFields } from "./query/json";
import { paged } from "./query/paging";
import { requireOwn } from "./scope";

const entries = paged<{ listId: string; shift?: string }, HistoryEntry>(
  { keys: [[sql`history.id`, "bigint"]], descending: true },
  ({ listId, shift }, page) => ({
    item: jsonObject<HistoryEntry>({
      ...storedFields(historyEntry.omit({ id: true, actor: true }), history),
      id: sql`history.id::text`,
      actor: sql`(select json_build_object('id', users.id, 'name', users.name)
        from users where users.id = history.actor_id)`,
    }),
    rows: sql`from history ${page.where(
      sql`history.list_id = ${listId}`,
      shift && sql`history.shift_id = ${shift}`,
    )}`,
  }),
);

export async function listHistory(
  context: ServiceContext,
  caller: Caller,
  listId: string,
  query: PageQuery & { shift?: string },
): Promise<Collection<HistoryEntry>> {
  await requireOwn(context, caller, "list", listId);
  return entries(context.db, { ...query, listId });
}
