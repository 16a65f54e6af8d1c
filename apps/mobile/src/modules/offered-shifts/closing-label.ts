/** When a list stops taking requests, in words: "Requests close today at 17:00". */

import { type Moment, millis, zonedMomentLabel } from "@wardwave/core";

export function closingLabel(closesAt: Moment, zone: string, now: Moment): string {
  const verb = millis(closesAt) > millis(now) ? "close" : "closed";
  return `Requests ${verb} ${zonedMomentLabel(closesAt, zone, now)}`;
}
