/** Repeats a pass of background work: on a beat, when woken, and again while it finds more. */

import { setImmediate } from "node:timers/promises";
import type { Logger } from "pino";

export interface Job {
  /** Resolves once nothing is left to do now, with how much was done. */
  drain(): Promise<number>;
  /** Finishes the work in hand and takes no more. */
  stop(): Promise<void>;
}

export interface Loop extends Job {
  wake(): void;
}

export interface LoopOptions {
  name: string;
  everyMs: number;
  log: Logger;
  /** Does a bounded amount of work, and says how much. Passes never overlap. */
  pass(): Promise<number>;
}

export function startLoop({ name, everyMs, log, pass }: LoopOptions): Loop {
  let running: Promise<number> | undefined;
  let wanted = false;
  let stopped = false;
  let failing = false;

  async function run(): Promise<number> {
    let total = 0;
    try {
      do {
        // The embedded database answers without yielding, which would starve every call.
        await setImmediate();
        wanted = false;
        const done = await pass();
        total += done;
        wanted ||= done > 0;
      } while (wanted && !stopped);
      if (failing) log.info({ job: name }, "job recovered");
      failing = false;
      return total;
    } catch (error) {
      // An outage fails every beat, and once is enough to say so.
      if (!failing) log.error({ job: name, err: error }, "job failed");
      failing = true;
      throw error;
    } finally {
      running = undefined;
    }
  }

  function drain(): Promise<number> {
    if (stopped) return Promise.resolve(0);
    wanted = true;
    running ??= run();
    return running;
  }

  function wake(): void {
    // The failure is in the log, and the next beat tries again.
    drain().catch(() => {});
  }

  const beat = setInterval(wake, everyMs);
  return {
    wake,
    drain,
    async stop() {
      stopped = true;
      clearInterval(beat);
      await Promise.allSettled([running]);
    },
  };
}
