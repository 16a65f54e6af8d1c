/** A clock that runs at the usual rate from wherever a test last set it. */

import { type Moment, millis } from "@wardwave/core";
import type { Clock } from "@wardwave/server";

export class MovableClock implements Clock {
  #offset = 0;

  now(): Date {
    return new Date(Date.now() + this.#offset);
  }

  set(moment: Moment): void {
    this.#offset = millis(moment) - Date.now();
  }
}
