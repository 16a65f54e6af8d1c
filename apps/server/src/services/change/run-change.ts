/** Runs a service in one transaction with its history, notifications and deliveries. */

import { CONFIRM_REFUSAL_TEXT } from "@wardwave/core";
import type { Database } from "@wardwave/db";
import { sql } from "drizzle-orm";
import { invalid, Refusal } from "../../refusal";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { saveNotifications } from "../messages/save-notifications";
import { statement } from "../statement";
import type { Change } from "./change";
import { saveListNews } from "./list-news";
import type { News } from "./news";

const ATTEMPTS = 3;
const DEADLOCK = "40P01";
const DUPLICATE_KEY = "23505";
const OVERLAP = "23P01";

export function openChange<Actor extends Caller | null>(
  context: ServiceContext,
  tx: Database,
  actor: Actor,
): Change<Actor> {
  const readClock = (): string => context.clock.now().toISOString();
  return {
    tx,
    actor,
    now: readClock(),
    readClock,
    history: [],
    notices: [],
    touched: new Map(),
    refresh: [],
    movedDeadline: null,
  };
}

const saveHistory = statement<{ entries: string }, unknown>((tx, { entries }) => {
  const columns = sql`at, actor_id, action, summary, hospital_id, list_id, shift_id, user_id`;
  const saved = tx.$with("saved", {}).as(sql`insert into history (${columns})
    select ${columns} from json_populate_recordset(null::history, ${entries}::text::json) returning id`);
  return tx.with(saved).select({ entries: sql`count(*)` }).from(sql`saved`);
});

async function saveConsequences(context: ServiceContext, change: Change): Promise<News> {
  if (change.history.length > 0)
    await saveHistory(change.tx, { entries: JSON.stringify(change.history) });
  return {
    notifications: await saveNotifications(change, context.channels),
    lists: await saveListNews(change),
    refresh: [...new Map(change.refresh.map((news) => [JSON.stringify(news), news])).values()],
  };
}

export async function runChange<Actor extends Caller | null, Result>(
  context: ServiceContext,
  actor: Actor,
  service: (change: Change<Actor>) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      const { result, news } = await context.db.transaction(async (tx) => {
        const change = openChange(context, tx, actor);
        return { result: await service(change), news: await saveConsequences(context, change) };
      });
      context.announce(news);
      return result;
    } catch (error) {
      const state = (error as { cause?: { code?: string } }).cause?.code;
      // The loser of a race for a unique key finds the winner's row when it runs again.
      if ((state === DEADLOCK || state === DUPLICATE_KEY) && attempt < ATTEMPTS) continue;
      if (state === DUPLICATE_KEY) throw invalid("id", "An id in this call is already in use");
      if (state === OVERLAP) throw new Refusal("overlap", CONFIRM_REFUSAL_TEXT.overlap);
      throw error;
    }
  }
}
