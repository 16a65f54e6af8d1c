/** A few shifts that can be requested, in place of one that cannot. */

import { millis, standingOf } from "@wardwave/core";
import type { OfferedShift } from "@wardwave/schemas";
import { Column, SectionLabel } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useNow } from "../../lib/use-now";
import { ShiftRow } from "../offered-shifts/shift-row";
import { useWholeFeed } from "../offered-shifts/use-shifts";

const OFFERED = 3;

export interface OtherShiftsProps {
  insteadOf: string;
  /** They were free then, so the shifts nearest to it are chosen. */
  near?: string;
}

export function OtherShifts({ insteadOf, near }: OtherShiftsProps): ReactNode {
  const now = useNow();
  const distance = ({ starts_at }: OfferedShift): number =>
    Math.abs(millis(starts_at) - millis(near ?? now));
  const others = useWholeFeed()
    .items.filter((shift) => shift.id !== insteadOf && standingOf(shift, now) === "open")
    .sort((one, other) => distance(one) - distance(other))
    .slice(0, OFFERED)
    .sort((one, other) => millis(one.starts_at) - millis(other.starts_at));
  if (others.length === 0) return null;

  return (
    <Column role="group" aria-label="Other shifts you can take">
      <SectionLabel label="Other shifts you can take" />
      {others.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} standing="open" withDate />
      ))}
    </Column>
  );
}
