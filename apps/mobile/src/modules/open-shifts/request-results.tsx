/** What came of each shift that was requested together. */

import { counted, REQUEST_STATUS_LABEL, spanLabel } from "@wardwave/core";
import { Button, Icon, ListRow, Sheet, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { refusalText } from "../offered-shifts/refusal-text";
import type { RequestResult } from "./use-picked-shifts";

export interface RequestResultsProps {
  results: readonly RequestResult[];
  onClose: () => void;
}

export function RequestResults({ results, onClose }: RequestResultsProps): ReactNode {
  const refused = results.filter(({ error }) => error);
  const accepted = results.filter(({ error }) => !error);
  const isWaiting = accepted.some(({ request }) => request?.status === "pending");
  const title =
    refused.length > 0
      ? `${accepted.length} of ${results.length} went through`
      : `${counted(results.length, "shift")} ${isWaiting ? "requested" : "booked"}`;

  return (
    <Sheet
      open={results.length > 0}
      onClose={onClose}
      title={title}
      subtitle={isWaiting ? "We'll tell you as soon as the hospital decides." : undefined}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {[...refused, ...accepted].map(({ shift, request, error }) => {
        const ink = error ? "danger" : "primary";
        return (
          <ListRow
            key={shift.id}
            leading={
              <Icon name={error ? "close-circle-outline" : "check-circle-outline"} color={ink} />
            }
            title={spanLabel(shift, shift.hospital.timezone)}
            detail={`${shift.ward} · ${shift.hospital.name}`}
          >
            <Text variant="smallStrong" color={ink}>
              {error ? refusalText(error) : request && REQUEST_STATUS_LABEL[request.status]}
            </Text>
          </ListRow>
        );
      })}
    </Sheet>
  );
}
