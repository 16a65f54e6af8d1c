/** A person's notifications. */

import { notifications } from "@wardwave/db";
import { type Notification, notification, type PageQuery, type ReplyOf } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import { found, notAllowed } from "../../refusal";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { jsonObject, storedFields } from "./query/json";
import { paged } from "./query/paging";
import { prepared } from "./query/prepared";

const item = jsonObject<Notification>(storedFields(notification, notifications));

const newestFirst = paged<{ userId: string }, Notification>(
  { keys: [[sql`notifications.seq`, "bigint"]], descending: true },
  ({ userId }, page) => ({
    item,
    rows: sql`from notifications ${page.where(sql`notifications.user_id = ${userId}`)}`,
  }),
);

const unreadCount = prepared<{ userId: string }, number>(({ userId }) => ({
  item: sql`count(*)::int`,
  rows: sql`from notifications where user_id = ${userId} and not read`,
}));

const byId = prepared<{ id: string }, Notification>(({ id }) => ({
  item,
  rows: sql`from notifications where notifications.id = ${id}`,
}));

export async function listNotifications(
  { db }: ServiceContext,
  { id: userId }: Caller,
  query: PageQuery,
): Promise<ReplyOf<"listNotifications">> {
  const page = await newestFirst(db, { ...query, userId });
  const [unread = 0] = await unreadCount(db, { userId });
  return { ...page, unread };
}

export async function readOwnNotification(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<Notification> {
  const [row] = await byId(context.db, { id });
  const own = found(row, "notification");
  if (own.user_id !== caller.id) throw notAllowed();
  return own;
}
