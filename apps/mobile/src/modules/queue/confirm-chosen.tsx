/** Confirms the ticked requests together, and names any that could not be confirmed. */

import { counted, declinedByFilling } from "@wardwave/core";
import { LIMITS, type ManagedShift } from "@wardwave/schemas";
import { Button, ListRow, Sheet, toast } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useWrite } from "../../data/use-write";
import { mayDecline } from "../decisions/confirm-question";
import { COVER_READS } from "../decisions/cover-reads";

interface Outcome {
  confirmed: string;
  refused: { id: string; title: string; detail: string }[];
}

export interface ConfirmChosenProps {
  shifts: ManagedShift[];
  chosenIds: readonly string[];
}

function selectionProblem(count: number): string | null {
  if (count > LIMITS.batchSize) return `At most ${LIMITS.batchSize} at a time`;
  return count === 0 ? "Tick the people to confirm" : null;
}

export function ConfirmChosen({ shifts, chosenIds }: ConfirmChosenProps): ReactNode {
  const write = useWrite("confirmRequests", { refreshes: COVER_READS });
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const whom = counted(chosenIds.length, "request");

  async function confirmAll(): Promise<void> {
    if (
      !(await mayDecline(
        whom,
        shifts.flatMap((shift) => declinedByFilling(shift, chosenIds)),
      ))
    )
      return;
    const chosen = shifts.flatMap(({ requests, ward }) =>
      requests.flatMap(({ id, user }) =>
        chosenIds.includes(id) ? { id, title: `${user.name}, ${ward}` } : [],
      ),
    );
    write.mutate(
      { body: { ids: chosen.map(({ id }) => id) } },
      {
        onSuccess({ items }) {
          const refused = chosen.flatMap((request) => {
            const error = items.find(({ id }) => id === request.id)?.error;
            return error ? { ...request, detail: error.message } : [];
          });
          const confirmed = `Confirmed ${counted(items.length - refused.length, "request")}`;
          if (refused.length > 0) setOutcome({ confirmed, refused });
          else toast.success(confirmed);
        },
      },
    );
  }

  return (
    <>
      <Button
        label={chosenIds.length > 0 ? `Confirm ${whom}` : "Confirm"}
        loading={write.isPending}
        disabledReason={write.disabledReason ?? selectionProblem(chosenIds.length)}
        onPress={confirmAll}
      />
      {outcome && (
        <Sheet
          open
          title={`${outcome.refused.length} could not be confirmed`}
          subtitle={outcome.confirmed}
          footer={<Button label="Done" onPress={() => setOutcome(null)} />}
          onClose={() => setOutcome(null)}
        >
          {outcome.refused.map(({ id, ...row }) => (
            <ListRow key={id} icon="alert-circle-outline" {...row} />
          ))}
        </Sheet>
      )}
    </>
  );
}
