/** Runs a service in one transaction with its history, notifications and deliveries. */

import { CONFIRM_REFUSAL_TEXT } from "@wardwave/core";
import { type Database, history } from "@wardwave/db";
import { invalid, Refusal } from "../../refusal";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { saveNotifications } from "../messages/save-notifications";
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

async function saveConsequences(context: ServiceContext, change: Change): Promise<News> {
  if (change.history.length > 0) await change.tx.insert(history).values(change.history);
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
