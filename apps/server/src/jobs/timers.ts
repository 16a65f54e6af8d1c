/**
 * Everything that happens at a set time. A timer is a column of the row that it concerns, so it
 * commits with the change that set it. Work is checked again under the lists' locks, so any number
 * of processes can run these at once.
 */

import { rowsOf, shiftLists, waveSteps } from "@wardwave/db";
import { eq, type SQL, sql } from "drizzle-orm";
import type { Change } from "../services/change/change";
import { type LockedList, lockLists } from "../services/change/locks";
import { runChange } from "../services/change/run-change";
import type { ServiceContext } from "../services/context";
import { idsOf, isoText } from "../services/rules/sql";
import { advanceLists } from "../services/waves/advance";
import { remindAdministrators, remindConfirmed, remindInvitees } from "./reminders";
import { startShifts } from "./shift-starts";

const ROWS_PER_PASS = 200;
const POSTINGS_AT_ONCE = 3;

interface Timer {
  /** Queries of `list_id` and `due_at`, each answered by a partial index. */
  sources: SQL[];
  run(change: Change, lists: LockedList[]): Promise<void>;
}

async function runWavesAndDeadlines(change: Change, lists: LockedList[]): Promise<void> {
  await advanceLists(change, lists);
  await change.tx
    .update(waveSteps)
    .set({ held: true })
    .where(sql`list_id = any(${idsOf(lists)}) and sent_at is null and due_at <= ${change.now}`);
}

const SCHEDULE: Record<string, Timer> = {
  wavesAndDeadlines: {
    sources: [
      sql`select list_id, due_at from wave_steps where sent_at is null and not held`,
      sql`select id as list_id, wider_wave_at as due_at from shift_lists where status = 'preferred'`,
      sql`select id as list_id, deadline as due_at from shift_lists where status in ('preferred', 'open')`,
    ],
    run: runWavesAndDeadlines,
  },
  shiftStarts: {
    sources: [sql`select list_id, starts_at as due_at from shifts where awaiting_start`],
    run: startShifts,
  },
  inviteeReminders: {
    sources: [sql`select list_id, remind_at as due_at from invites`],
    run: remindInvitees,
  },
  administratorReminders: {
    sources: [sql`select id as list_id, remind_at as due_at from shift_lists`],
    run: remindAdministrators,
  },
  shiftReminders: {
    sources: [sql`select list_id, remind_at as due_at from shift_requests`],
    run: remindConfirmed,
  },
};

function dueRows(context: ServiceContext, sources: SQL[], limit: number): SQL {
  const now = context.clock.now().toISOString();
  return sql.join(
    sources.map(
      (source) =>
        sql`(select * from (${source}) timers where due_at <= ${now} order by due_at limit ${limit})`,
    ),
    sql` union all `,
  );
}

/** A posting is handled whole, so that someone due at three of its hospitals is told once. */
async function runDue(context: ServiceContext, name: string, timer: Timer): Promise<number> {
  const queue = await rowsOf<{ posting_id: string }>(
    context.db,
    sql`select (select posting_id from shift_lists where id = list_id) as posting_id
      from (${dueRows(context, timer.sources, ROWS_PER_PASS)}) due group by 1 order by min(due_at)`,
  );
  let handled = 0;
  async function work(): Promise<void> {
    for (let next = queue.shift(); next; next = queue.shift()) {
      const { posting_id } = next;
      try {
        await runChange(context, null, async (change) =>
          timer.run(change, await lockLists(change, eq(shiftLists.posting_id, posting_id))),
        );
        handled++;
      } catch (error) {
        // It stays due and is tried on the next pass; the other postings must not wait for it.
        context.log.error({ err: error, timer: name, posting_id }, "timer failed");
      }
    }
  }
  await Promise.all(Array.from({ length: POSTINGS_AT_ONCE }, work));
  return handled;
}

/** Each does a bounded batch of due work, and gives how many postings it handled. */
export const TIMERS: Record<string, (context: ServiceContext) => Promise<number>> =
  Object.fromEntries(
    Object.entries(SCHEDULE).map(([name, timer]) => [
      name,
      (context: ServiceContext) => runDue(context, name, timer),
    ]),
  );

export async function oldestDueTimer(context: ServiceContext): Promise<string | null> {
  const sources = Object.values(SCHEDULE).flatMap((timer) => timer.sources);
  const [oldest] = await rowsOf<{ due_at: string | null }>(
    context.db,
    sql`select ${isoText(sql`min(due_at)`)} as due_at from (${dueRows(context, sources, 1)}) due`,
  );
  return oldest?.due_at ?? null;
}
