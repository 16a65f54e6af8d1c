/** The shifts behind a cell or a total of the cover board, from every list, decided in place. */

import { dateLabel, placed } from "@wardwave/core";
import { Button, EmptyState } from "@wardwave/ui";
import { type ReactNode, useMemo, useState } from "react";
import { Page } from "../../components/page";
import { useMe } from "../../data/me";
import { usePages } from "../../data/use-read";
import type { ScreenProps } from "../../navigation/routes";
import { Roster } from "../roster/roster";
import { UrgentCoverSheet } from "../urgent/urgent-cover-sheet";
import type { BoardSlice } from "./opening";

const TOTAL_TITLES = { unfilled: "Unfilled", next_24h: "Next 24 hours" };

function titleOf({ only, from, to }: BoardSlice): string {
  if (only) return TOTAL_TITLES[only];
  return from && from === to ? dateLabel(from) : "Shifts";
}

export interface BoardShiftsProps {
  slice: BoardSlice;
  pane?: boolean;
}

export function BoardShifts({ slice, pane }: BoardShiftsProps): ReactNode {
  const { hospitals } = useMe();
  const hospital = hospitals.find(({ id }) => id === slice.hospital || hospitals.length === 1);
  const shifts = usePages("listBoardShifts", { query: slice });
  const entries = useMemo(() => shifts.items.map(placed), [shifts.items]);
  const [urgent, setUrgent] = useState(false);
  return (
    <Page
      live
      back={!pane}
      pane={pane}
      overline={hospital?.name ?? "All hospitals"}
      title={titleOf(slice)}
      query={shifts}
      scroll={false}
      footer={
        !pane && (
          <Button
            variant="outlined"
            icon="lightning-bolt-outline"
            label="Urgent cover"
            onPress={() => setUrgent(true)}
          />
        )
      }
    >
      <Roster
        query={shifts}
        entries={entries}
        view={JSON.stringify(slice)}
        showHospital={!hospital}
        empty={
          slice.only ? (
            <EmptyState
              icon="check"
              title="Every shift is covered"
              message="A new gap appears here as it opens."
            />
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              title="No shifts on this day"
              message="Post one with Urgent cover."
            />
          )
        }
      />
      <UrgentCoverSheet
        open={urgent}
        hospitalId={slice.hospital}
        onClose={() => setUrgent(false)}
      />
    </Page>
  );
}

export function BoardShiftsScreen({ route }: ScreenProps<"BoardCell">): ReactNode {
  return <BoardShifts slice={route.params ?? {}} />;
}
