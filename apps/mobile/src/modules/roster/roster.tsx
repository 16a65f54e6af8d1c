/** A live run of shifts with their people, decided in place. List detail, the board and the queue share it. */

import type { FlashListRef } from "@shopify/flash-list";
import { counted, listed, type RosterEntry, type ShiftBlock } from "@wardwave/core";
import { Button, SPACE } from "@wardwave/ui";
import { type ComponentProps, type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PageList } from "../../components/page-list";
import { ShiftTasks } from "../decisions/shift-tasks";
import { ShiftCard } from "./shift-card";
import { useSteadyLayout } from "./use-steady-layout";

const ANY_PART_IN_VIEW = { itemVisiblePercentThreshold: 0, minimumViewTime: 0 };

export interface RosterProps {
  query: ComponentProps<typeof PageList>["query"];
  /** Must keep its identity until the data changes. */
  entries: RosterEntry[];
  /** Changes when the reader asks for other shifts. */
  view: string;
  showHospital: boolean;
  header?: ReactElement;
  empty: ReactElement;
}

function shiftIdOf(block: ShiftBlock<RosterEntry>): string {
  return block.entry.shift.id;
}

export function Roster({
  query,
  entries,
  view,
  showHospital,
  header,
  empty,
}: RosterProps): ReactNode {
  const list = useRef<FlashListRef<ShiftBlock<RosterEntry>>>(null);
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const { blocks, held, asOf, catchUp } = useSteadyLayout(entries, view, visibleIds);

  const news = (["request", "shift"] as const).flatMap((kind) => {
    const count = held.filter((row) => row.kind === kind).length;
    return count > 0 ? counted(count, `new ${kind}`) : [];
  });

  function showNews(): void {
    const firstId = held[0]?.shiftId ?? "";
    const index = entries.findIndex(({ shift }) => shift.id === firstId);
    catchUp();
    if (!visibleIds.includes(firstId)) void list.current?.scrollToIndex({ index, animated: true });
  }

  return (
    <ShiftTasks>
      <PageList
        ref={list}
        query={query}
        data={blocks}
        keyExtractor={shiftIdOf}
        renderItem={({ item: { entry, seats, gone } }) => (
          <ShiftCard
            shift={entry.shift}
            hospital={entry.hospital}
            publishedAt={entry.list.published_at}
            seats={seats}
            gone={gone}
            asOf={asOf}
            showHospital={showHospital}
          />
        )}
        viewabilityConfig={ANY_PART_IN_VIEW}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIds(viewableItems.map(({ key }) => key))
        }
        ListHeaderComponent={header}
        empty={empty}
      />
      <View aria-live="polite" style={styles.news}>
        {news.length > 0 && (
          <Button compact icon="arrow-up" label={`Show ${listed(news)}`} onPress={showNews} />
        )}
      </View>
    </ShiftTasks>
  );
}

const styles = StyleSheet.create({
  // On the side away from the Confirm buttons.
  news: { position: "absolute", left: SPACE.lg, bottom: SPACE.md, maxWidth: "62%" },
});
