/** The foot of Shift detail: the one action that fits where the professional stands. */

import { isObstacle, OBSTACLE_TEXT, SENTENCES } from "@wardwave/core";
import { Button, Notice, Row, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { call } from "../../lib/reach";
import { CalendarButton } from "../calendar/calendar-button";
import type { ShiftProps } from "../offered-shifts/shift-props";
import { useOpenShift } from "../offered-shifts/use-open-shift";
import { useSeeOpenShifts } from "../offered-shifts/use-see-open-shifts";
import { RequestForm } from "./request-form";
import { type Answers, useAnswers } from "./use-answers";

interface ActionsProps extends ShiftProps {
  answers: Answers;
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="small" color="muted" role="status">
      {text}
    </Text>
  );
}

function Clash({ shiftId }: { shiftId: string }): ReactNode {
  const openShift = useOpenShift();
  return (
    <>
      <Notice tone="caution" title={OBSTACLE_TEXT.overlap} />
      <Button label="See the clashing shift" onPress={() => openShift(shiftId)} />
    </>
  );
}

function Requested({ shift, answers }: ActionsProps): ReactNode {
  if (shift.my_request?.unacknowledged && !shift.clash_shift_id) {
    return (
      <>
        <Caption text="This shift changed after you requested it. Do you still want it?" />
        <Row align="flex-start">
          <Button {...answers.withdraw} variant="outlined" hideReason />
          <Button {...answers.acknowledge} grow />
        </Row>
      </>
    );
  }
  return (
    <>
      {shift.clash_shift_id ? (
        <Clash shiftId={shift.clash_shift_id} />
      ) : (
        <Caption text="Request sent. We'll tell you when the hospital decides." />
      )}
      <Button {...answers.withdraw} variant="outlined" />
    </>
  );
}

function Confirmed({ shift, standing, answers }: ActionsProps): ReactNode {
  const { name, phone } = shift.hospital;
  return (
    <>
      <Caption text={SENTENCES.contactHospital} />
      <Row align="flex-start">
        {phone ? (
          <Button
            variant="outlined"
            icon="phone-outline"
            label="Call"
            accessibilityLabel={`Call ${name}`}
            onPress={() => call(phone)}
          />
        ) : null}
        {shift.my_request?.unacknowledged ? (
          <Button {...answers.acknowledge} grow />
        ) : (
          <CalendarButton shift={shift} standing={standing} grow />
        )}
      </Row>
    </>
  );
}

function Unavailable({ shift, standing, answers }: ActionsProps): ReactNode {
  const seeOpenShifts = useSeeOpenShifts();
  if (standing === "overlap" && shift.clash_shift_id) {
    return <Clash shiftId={shift.clash_shift_id} />;
  }
  const { refusal } = answers;
  const reason = OBSTACLE_TEXT[isObstacle(standing) ? standing : "over"];
  return (
    <>
      <Notice
        tone={standing === "cancelled" ? "urgent" : "waiting"}
        title={refusal?.code === standing ? refusal.text : reason}
      />
      <Button {...seeOpenShifts} />
    </>
  );
}

const ACTIONS: Partial<Record<ShiftProps["standing"], (props: ActionsProps) => ReactNode>> = {
  open: RequestForm,
  requested: Requested,
  confirmed: Confirmed,
};

export function ShiftActions(props: ShiftProps): ReactNode {
  const answers = useAnswers(props.shift);
  const Actions = ACTIONS[props.standing] ?? Unavailable;
  return <Actions {...props} answers={answers} />;
}
