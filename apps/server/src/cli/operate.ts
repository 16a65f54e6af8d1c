/** Carries out an operator's order, on either database and with a server running or not. */

import type { News } from "../services/change/news";
import { systemClock } from "../services/context";
import type { Settings } from "../settings";
import { carryOut, type Order, type WriteBatch } from "./operations";
import { reachDatabase } from "./reach-database";

export async function operate(
  settings: Settings,
  order: Order,
  write: WriteBatch = () => {},
): Promise<object> {
  const reached = await reachDatabase(settings);
  try {
    if ("ask" in reached) return await reached.ask(order, write);

    const made: News[] = [];
    const announce = (news: News): void => void made.push(news);
    const result = await carryOut({ db: reached.db, clock: systemClock, announce }, order, write);
    // Servers on the same PostgreSQL pass it on to open screens.
    const relay = made.length > 0 ? await reached.openRelay?.<News>() : undefined;
    for (const news of made) relay?.send(news);
    await relay?.close();
    return result;
  } finally {
    await reached.close();
  }
}
