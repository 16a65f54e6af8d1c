/** Runs each timer in a loop of its own, so that a large wave delays no deadline or reminder. */

import type { ServiceContext } from "../services/context";
import { type Loop, startLoop } from "./loop";
import { TIMERS } from "./timers";

const BEAT_MS = 500;

export function startScheduler(context: ServiceContext): Loop[] {
  return Object.entries(TIMERS).map(([name, timer]) =>
    startLoop({ name, everyMs: BEAT_MS, log: context.log, pass: () => timer(context) }),
  );
}
