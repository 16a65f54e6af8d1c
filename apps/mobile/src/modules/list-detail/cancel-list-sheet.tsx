/** Cancels a list or its remaining shifts, at one hospital or all, after saying whose work ends. */

import { counted, stageOf } from "@wardwave/core";
import { Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useNow } from "../../lib/use-now";
import { ImpactNotice } from "../decisions/impact-notice";
import { ReasonSheet } from "../decisions/reason-sheet";
import { useTask } from "../decisions/use-task";
import type { ScopeSheetProps } from "./scope";

export interface CancelListSheetProps extends ScopeSheetProps {
  remaining: boolean;
  /** One of its shifts has started. */
  begun: boolean;
}

export function CancelListSheet({
  scope,
  remaining,
  begun,
  onClose,
}: CancelListSheetProps): ReactNode {
  const { lists, lead } = scope;
  const now = useNow();
  const [action, id] =
    lists.length > 1
      ? (["cancelPosting", lead.posting_id] as const)
      : (["cancelList", lead.id] as const);
  const cancel = useTask(
    action,
    remaining ? "Remaining shifts cancelled" : "List cancelled",
    onClose,
  );
  const affected = lists
    .flatMap(({ shifts }) => shifts.map((shift) => stageOf(shift, now)))
    .filter((stage) => (remaining ? stage === "ahead" : stage !== "cancelled"));
  const workDone = remaining
    ? "Shifts that have started stay as they are."
    : "This includes shifts that have started, and the record of who worked them.";

  return (
    <ReasonSheet
      danger
      title={remaining ? "Cancel remaining shifts?" : "Cancel this list?"}
      subtitle={`${lead.title} · ${scope.name}`}
      notice={
        <ImpactNotice change={{ action, id, body: { remaining } }} zone={lead.hospital.timezone} />
      }
      submitLabel={
        affected.length > 0 ? `Cancel ${counted(affected.length, "shift")}` : "Cancel list"
      }
      write={cancel}
      onSubmit={(reason) => cancel.mutate({ id, body: { reason, remaining } })}
      onClose={onClose}
    >
      <Text color="muted">{`${begun ? `${workDone} ` : ""}Nothing that is cancelled can be reopened.`}</Text>
    </ReasonSheet>
  );
}
