/** Adds a shift to the draft, or edits one of its shifts. */

import { type DraftShift, draftShiftOf, roomProblem } from "@wardwave/core";
import type { Hospital, ShiftFields } from "@wardwave/schemas";
import type { ReactNode } from "react";
import { newId } from "../../../lib/new-id";
import { ShiftFormSheet } from "../../shift-form/shift-form-sheet";
import { putShifts, removeShifts } from "../shift-edits";
import type { TaskProps } from "./task-props";

export interface DraftShiftSheetProps extends TaskProps {
  hospital: Hospital;
  shift?: DraftShift;
  problem?: string;
}

export function DraftShiftSheet({
  session,
  draft,
  hospital,
  shift,
  problem,
  onClose,
}: DraftShiftSheetProps): ReactNode {
  const onSubmit = (fields: ShiftFields): void =>
    putShifts(session, [{ hospital, shift: draftShiftOf(shift?.id ?? newId(), fields) }]);
  const form = { open: true, hospital, onSubmit, onClose };

  return shift ? (
    <ShiftFormSheet
      {...form}
      title="Edit shift"
      submitLabel="Save shift"
      initial={{ ...shift, ...shift.times }}
      problem={"problem" in shift.times ? undefined : problem}
      onRemove={() => {
        removeShifts(session, [{ hospital, shift }]);
        onClose();
      }}
    />
  ) : (
    <ShiftFormSheet
      {...form}
      repeatable
      title="New shift"
      submitLabel="Add shift"
      disabledReason={roomProblem(draft, 1)}
    />
  );
}
