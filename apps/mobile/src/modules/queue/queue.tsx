/** Every request that is waiting for a decision, soonest shift first. Several are confirmed at once. */

import { counted, firstInLine, queuedShifts, withChoice } from "@wardwave/core";
import { LIMITS } from "@wardwave/schemas";
import { Button, EmptyState, Row, TARGET, Text } from "@wardwave/ui";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Page } from "../../components/page";
import { useMe } from "../../data/me";
import { usePages } from "../../data/use-read";
import type { ScreenProps } from "../../navigation/routes";
import { Choices, type RequestChoices } from "../roster/choices";
import { Roster } from "../roster/roster";
import { ConfirmChosen } from "./confirm-chosen";

export interface QueueProps {
  hospital?: string;
  pane?: boolean;
}

export function Queue({ hospital, pane }: QueueProps): ReactNode {
  const { hospitals } = useMe();
  const queue = usePages("listQueue", { query: { hospital, limit: LIMITS.pageSize } });
  const { items, hasNextPage } = queue;
  const entries = useMemo(() => queuedShifts(items, hasNextPage), [items, hasNextPage]);
  const shifts = entries.map(({ shift }) => shift);

  const [ticked, setTicked] = useState<string[]>([]);
  const choices = useMemo((): RequestChoices => {
    // A tick lapses when its request is withdrawn, decided elsewhere, or has its terms changed.
    const ready = new Set(items.flatMap(({ id, blocked_by }) => (blocked_by ? [] : id)));
    const chosenIds = ticked.filter((id) => ready.has(id));
    return {
      chosenIds,
      toggle: (shift, id) =>
        setTicked(
          chosenIds.includes(id)
            ? chosenIds.filter((other) => other !== id)
            : withChoice(chosenIds, shift, id),
        ),
    };
  }, [items, ticked]);

  const suggested = firstInLine(shifts)
    .slice(0, LIMITS.batchSize)
    .map(({ id }) => id);
  const toolbar = (
    <Row style={styles.toolbar}>
      <Text variant="small" color="muted" numberOfLines={1} grow>
        {queue.data && `${hasNextPage ? "Over " : ""}${counted(items.length, "request")}`}
      </Text>
      {choices.chosenIds.length > 0 ? (
        <Button variant="text" compact label="Untick all" onPress={() => setTicked([])} />
      ) : (
        suggested.length > 0 && (
          <Button
            variant="text"
            compact
            icon="playlist-check"
            label="Tick the first to ask"
            onPress={() => setTicked(suggested)}
          />
        )
      )}
    </Row>
  );

  return (
    <Page
      live
      back={!pane}
      pane={pane}
      overline={hospitals.find(({ id }) => id === hospital)?.name ?? "Soonest first"}
      title="To decide"
      query={queue}
      scroll={false}
      header={toolbar}
      footer={<ConfirmChosen shifts={shifts} chosenIds={choices.chosenIds} />}
    >
      <Choices value={choices}>
        <Roster
          query={queue}
          entries={entries}
          view={hospital ?? "all"}
          showHospital={!hospital && hospitals.length > 1}
          empty={
            <EmptyState
              icon="check-all"
              title="Nothing to decide"
              message="New requests appear here as they arrive."
            />
          }
        />
      </Choices>
    </Page>
  );
}

export function QueueScreen({ route }: ScreenProps<"Queue">): ReactNode {
  return <Queue hospital={route.params?.hospital} />;
}

const styles = StyleSheet.create({ toolbar: { minHeight: TARGET } });
