/** A shift's hours and length on one line, on its hospital's clock: "20:00–08:00 +1 12 h". */

import { durationLabel, foreignZoneLabel, hoursLabel, lengthOf, type Span } from "@wardwave/core";
import { Text } from "@wardwave/ui";
import type { ReactNode } from "react";

export interface ShiftHoursProps {
  shift: Span;
  zone: string;
}

export function ShiftHours({ shift, zone }: ShiftHoursProps): ReactNode {
  const asides = [durationLabel(lengthOf(shift)), foreignZoneLabel(shift.starts_at, zone)];
  return (
    <Text variant="mono" color="muted">
      <Text variant="monoStrong">{hoursLabel(shift, zone)}</Text>{" "}
      {asides.filter(Boolean).join(" · ")}
    </Text>
  );
}
