/** Sends reminders through the ledger, which drops any that a person has had before. */

import { type reminderKind, rowsOf, uuids } from "@wardwave/db";
import { sql } from "drizzle-orm";
import type { Change } from "../change/change";
import type { Notice } from "./notice";

type ReminderKind = (typeof reminderKind.enumValues)[number];

/** Each reminder is keyed by its shift, or by its list when it has none. */
export async function remindOnce(
  change: Change,
  kind: ReminderKind,
  notices: Notice[],
): Promise<void> {
  for (const notice of notices) {
    const fresh = await rowsOf<{ user_id: string }>(
      change.tx,
      sql`insert into reminder_ledger (kind, subject_id, user_id)
        select ${kind}, ${notice.shiftId ?? notice.list?.id}, unnest(${uuids(notice.userIds)})
        on conflict do nothing returning user_id`,
    );
    change.notices.push({ ...notice, userIds: fresh.map((row) => row.user_id) });
  }
}
