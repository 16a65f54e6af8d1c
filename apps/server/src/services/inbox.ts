/** Marking notifications as read, on all of a person's devices. */

import { notifications } from "@wardwave/db";
import type { Notification } from "@wardwave/schemas";
import { and, eq, not, type SQL } from "drizzle-orm";
import type { Caller } from "./caller";
import type { ServiceContext } from "./context";
import { readOwnNotification } from "./views/inbox";

/** The whole inbox, unless `only` narrows it. */
export async function markInboxRead(
  context: ServiceContext,
  caller: Caller,
  only?: SQL,
): Promise<void> {
  const marked = await context.db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.user_id, caller.id), not(notifications.read), only))
    .returning({ id: notifications.id });
  if (marked.length > 0) context.announce({ refresh: [{ topic: "inbox", user_id: caller.id }] });
}

export async function markNotificationRead(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<Notification> {
  await markInboxRead(context, caller, eq(notifications.id, id));
  return readOwnNotification(context, caller, id);
}
