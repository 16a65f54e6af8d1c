/** A list's history, one hospital at a time. */

import { Chip, ChipRow, Sheet } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { History } from "../decisions/history";
import type { ScopeSheetProps } from "./scope";

export function HistorySheet({ scope, onClose }: ScopeSheetProps): ReactNode {
  const [shown, setShown] = useState(scope.lead);
  return (
    <Sheet
      open
      title="History"
      subtitle={`${shown.title} · ${shown.hospital.name}`}
      onClose={onClose}
    >
      {scope.lists.length > 1 && (
        <ChipRow>
          {scope.lists.map((list) => (
            <Chip
              key={list.id}
              label={list.hospital.name}
              selected={list.id === shown.id}
              onPress={() => setShown(list)}
            />
          ))}
        </ChipRow>
      )}
      <History listId={shown.id} zone={shown.hospital.timezone} />
    </Sheet>
  );
}
