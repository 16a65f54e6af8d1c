/** Cancels one shift, after saying whose work that ends. */

import { Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { ImpactNotice } from "./impact-notice";
import { ReasonSheet } from "./reason-sheet";
import { type ShiftSheetProps, shiftSubtitle } from "./shift-task";
import { useTask } from "./use-task";

export function CancelShiftSheet({ onClose, ...target }: ShiftSheetProps): ReactNode {
  const { id } = target.shift;
  const cancel = useTask("cancelShift", "Shift cancelled", onClose);
  return (
    <ReasonSheet
      danger
      title="Cancel this shift?"
      subtitle={shiftSubtitle(target)}
      notice={
        <ImpactNotice
          change={{ action: "cancelShift", id, body: {} }}
          zone={target.hospital.timezone}
        />
      }
      submitLabel="Cancel shift"
      write={cancel}
      onSubmit={(reason) => cancel.mutate({ id, body: { reason } })}
      onClose={onClose}
    >
      <Text color="muted">A cancelled shift cannot be reopened.</Text>
    </ReasonSheet>
  );
}
