/** Declines one request. */

import type { ReactNode } from "react";
import { ReasonSheet } from "./reason-sheet";
import { type RequestSheetProps, shiftSubtitle } from "./shift-task";
import { useTask } from "./use-task";

export function DeclineSheet({ request, onClose, ...target }: RequestSheetProps): ReactNode {
  const decline = useTask("declineRequest", `Declined ${request.user.name}`, onClose);
  return (
    <ReasonSheet
      title={`Decline ${request.user.name}`}
      subtitle={shiftSubtitle(target)}
      submitLabel="Decline request"
      write={decline}
      onSubmit={(reason) => decline.mutate({ id: request.id, body: { reason } })}
      onClose={onClose}
    />
  );
}
