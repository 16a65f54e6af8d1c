/** The queue of email, SMS and push that has yet to settle. */

import { CHANNELS } from "@wardwave/schemas";
import { bigint, index, pgEnum, pgTable, smallint, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

export const deliveryChannel = pgEnum("delivery_channel", CHANNELS);

export const deliveries = pgTable(
  "deliveries",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    notification_id: uuid().notNull(),
    channel: deliveryChannel().notNull(),
    /** Lower goes first, so that a confirmation does not wait behind a wave. */
    priority: smallint().notNull(),
    due_at: instant().notNull(),
    /** Those that failed. One cut short by a crash does not count. */
    attempts: smallint().notNull().default(0),
    /** A process is sending it, and no other may before this time. */
    leased_until: instant(),
  },
  (table) => [
    index("deliveries_due").on(table.channel, table.priority, table.due_at),
    index("deliveries_by_notification").on(table.notification_id),
  ],
);
