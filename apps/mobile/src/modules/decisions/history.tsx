/** Who changed what on a list or one of its shifts, newest first. */

import { zonedMomentLabel } from "@wardwave/core";
import { Column, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { QueryState } from "../../components/query-state";
import { usePages } from "../../data/use-read";
import { useNow } from "../../lib/use-now";
import { ShowMore } from "./show-more";

export interface HistoryProps {
  listId: string;
  shiftId?: string;
  zone: string;
}

export function History({ listId, shiftId, zone }: HistoryProps): ReactNode {
  const entries = usePages("listListHistory", { id: listId, query: { shift: shiftId, limit: 20 } });
  const now = useNow();
  return (
    <QueryState query={entries}>
      {() => (
        <Column>
          {entries.items.length === 0 && (
            <Text color="muted">Nothing has happened since it was published.</Text>
          )}
          {entries.items.map(({ id, summary, actor, at }) => (
            <Column key={id} gap="none">
              <Text>{summary}</Text>
              <Text variant="small" color="muted">
                {actor?.name ?? "Automatic"} · {zonedMomentLabel(at, zone, now)}
              </Text>
            </Column>
          ))}
          <ShowMore pages={entries} />
        </Column>
      )}
    </QueryState>
  );
}
