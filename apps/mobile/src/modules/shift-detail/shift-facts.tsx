/** The cards of Shift detail, in the order that deciding needs them or, once confirmed, arriving. */

import type { Standing } from "@wardwave/core";
import { Card, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { CalendarButton } from "../calendar/calendar-button";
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

/** A clash is the one obstacle that the timeline explains. With any other, the shift is gone. */
const AHEAD: readonly Standing[] = ["open", "requested", "confirmed", "overlap"];

export function ShiftFacts(props: ShiftProps): ReactNode {
  const { shift, standing } = props;
  const was = useEarlierTerms(shift);
  const isAhead = AHEAD.includes(standing);
  const onArrival = (
    <>
      {shift.notes ? (
        <Card overline="Notes">
          <Text selectable>{shift.notes}</Text>
        </Card>
      ) : null}
      <HospitalCard hospital={shift.hospital} />
    </>
  );

  return (
    <>
      <TimesCard {...props} />
      {standing !== "confirmed" && <CalendarButton {...props} />}
      {was && isAhead && <ChangesCard shift={shift} was={was} />}
      <RateAndSlots {...props} />
      {standing === "confirmed" && onArrival}
      {shift.my_request && (
        <ProgressCard request={shift.my_request} zone={shift.hospital.timezone} />
      )}
      {isAhead ? (
        <AroundCard {...props} />
      ) : (
        <OtherShifts insteadOf={shift.id} near={shift.starts_at} />
      )}
      {standing !== "confirmed" && onArrival}
      <ListCard {...props} />
    </>
  );
}
