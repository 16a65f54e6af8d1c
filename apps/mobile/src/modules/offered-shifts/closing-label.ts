/** When a list stops taking requests, in words. */

import { foreignZoneLabel, type Moment, millis, relativeMomentLabel } from "@wardwave/core";

/** "Requests close today at 17:00", with the zone where it is not the device's. */
export function closingLabel(closesAt: Moment, zone: string, now: Moment): string {
  return [
    millis(closesAt) > millis(now) ? "Requests close" : "Requests closed",
    relativeMomentLabel(closesAt, zone, now),
    foreignZoneLabel(closesAt, zone),
  ]
    .filter(Boolean)
    .join(" ");
}
