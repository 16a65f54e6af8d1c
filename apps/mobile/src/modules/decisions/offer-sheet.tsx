/** Offers a shift again to the invitees who could take it, as after a rate rise. */

import { counted } from "@wardwave/core";
import { Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { ImpactNotice } from "./impact-notice";
import { type ShiftSheetProps, shiftSubtitle } from "./shift-task";
import { TaskSheet } from "./task-sheet";
import { useRehearsal } from "./use-rehearsal";
import { useTask } from "./use-task";

export function OfferSheet({ onClose, ...target }: ShiftSheetProps): ReactNode {
  const change = { action: "offerShift", id: target.shift.id, body: {} } as const;
  const reachesNobody = useRehearsal(change).impact?.told.length === 0;
  const offer = useTask(
    "offerShift",
    ({ offered }) => `Offered to ${counted(offered, "person", "people")}`,
    onClose,
  );
  return (
    <TaskSheet
      title="Offer again"
      subtitle={shiftSubtitle(target)}
      notice={!reachesNobody && <ImpactNotice change={change} zone={target.hospital.timezone} />}
      disabledReason={
        reachesNobody
          ? "Nobody invited is left to ask, or they were asked minutes ago. Try another wave."
          : null
      }
      submitLabel="Send offer"
      write={offer}
      onSubmit={() => offer.mutate({ id: change.id })}
      onClose={onClose}
    >
      <Text color="muted">
        Everyone invited who is free then and has not requested it gets a new message, even if they
        passed.
      </Text>
    </TaskSheet>
  );
}
