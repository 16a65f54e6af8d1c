/** The cards of Shift detail, in the order that a decision needs them. */

import { isObstacle } from "@wardwave/core";
import { Card, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import type { ShiftProps } from "../offered-shifts/shift-props";
import { AroundCard } from "./around-card";
import { ChangesCard } from "./changes-card";
import { HospitalCard } from "./hospital-card";
import { ListCard } from "./list-card";
import { OtherShifts } from "./other-shifts";
import { ProgressCard } from "./progress-card";
import { RateAndSlots } from "./rate-and-slots";
import { TimesCard } from "./times-card";
import { useEarlierTerms } from "./use-earlier-terms";

export function ShiftFacts(props: ShiftProps): ReactNode {
  const { shift, standing } = props;
  const was = useEarlierTerms(shift);
  // A clash is the one obstacle that the timeline explains.
  const isLost = isObstacle(standing) && standing !== "overlap";
  const isAhead = !isLost && standing !== "worked";

  return (
    <>
      <TimesCard {...props} />
      {was && isAhead && <ChangesCard shift={shift} was={was} />}
      <RateAndSlots {...props} />
      {shift.my_request && (
        <ProgressCard request={shift.my_request} zone={shift.hospital.timezone} />
      )}
      {isLost && <OtherShifts insteadOf={shift.id} near={shift.starts_at} />}
      {isAhead && <AroundCard {...props} />}
      {shift.notes ? (
        <Card overline="Notes">
          <Text selectable>{shift.notes}</Text>
        </Card>
      ) : null}
      <HospitalCard hospital={shift.hospital} />
      <ListCard {...props} />
    </>
  );
}
