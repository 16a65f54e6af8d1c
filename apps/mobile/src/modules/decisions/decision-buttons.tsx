/** Decline and Confirm, for a request that is waiting. */

import { CONFIRM_REFUSAL_TEXT, canConfirm, declinedByFilling } from "@wardwave/core";
import { Button } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useOfflineReason } from "../../data/connectivity";
import { useWrite } from "../../data/use-write";
import { hasAgreed, mayDecline } from "./confirm-question";
import { COVER_READS } from "./cover-reads";
import { type RequestTarget, useStartTask } from "./shift-task";
import { useJustAppeared } from "./use-just-appeared";

export interface DecisionButtonProps extends RequestTarget {
  /** It shares a line of its own with the other button. */
  grow?: boolean;
}

export function DeclineButton({ grow, ...target }: DecisionButtonProps): ReactNode {
  const start = useStartTask();
  return (
    <Button
      compact
      hideReason
      grow={grow}
      variant={grow ? "outlined" : "text"}
      label="Decline"
      accessibilityLabel={`Decline ${target.request.user.name}`}
      disabledReason={useOfflineReason()}
      onPress={() => start({ kind: "decline", ...target })}
    />
  );
}

export interface ConfirmButtonProps extends DecisionButtonProps {
  /** It arrived while the screen was in use, so a tap may have been meant for something else. */
  late: boolean;
}

export function ConfirmButton({ request, shift, grow, late }: ConfirmButtonProps): ReactNode {
  const { id, user, blocked_by } = request;
  const write = useWrite("confirmRequest", { refreshes: COVER_READS });
  const arriving = useJustAppeared(late ? id : null) ? "This request has just arrived" : null;
  const refusal = blocked_by && !canConfirm(request) ? CONFIRM_REFUSAL_TEXT[blocked_by] : null;

  async function book(): Promise<void> {
    const agreed = blocked_by === "unacknowledged";
    const ask = agreed ? hasAgreed : mayDecline;
    if (await ask(user.name, declinedByFilling(shift, [id])))
      write.mutate({ id, body: { agreed } });
  }

  return (
    <Button
      compact
      hideReason
      grow={grow}
      label="Confirm"
      accessibilityLabel={`Confirm ${user.name}`}
      loading={write.isPending}
      disabledReason={write.disabledReason ?? refusal ?? arriving}
      onPress={book}
    />
  );
}
