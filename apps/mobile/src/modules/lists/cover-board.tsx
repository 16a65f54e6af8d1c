/** The totals, and unfilled slots by hospital and day. Each figure opens what it counts. */

import { keepPreviousData } from "@tanstack/react-query";
import { boardDates, counted, coverRows, formatDate, neediestRows } from "@wardwave/core";
import type { Hospital } from "@wardwave/schemas";
import {
  Button,
  Column,
  FigureTile,
  IconButton,
  Row,
  SectionLabel,
  SPACE,
  TARGET,
  Text,
  useIsWide,
} from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { QueryState } from "../../components/query-state";
import { useRead } from "../../data/use-read";
import { useNow } from "../../lib/use-now";
import { CoverCell } from "./cover-cell";
import type { Opening } from "./opening";

const NAME_WIDTH = 88;
const RAIL_AND_MARGINS = 320;
/** With more hospitals than this, only the neediest are drawn until the rest are asked for. */
const ROWS_AT_FIRST = 5;

function useDayCount(): number {
  const { width } = useWindowDimensions();
  const room = useIsWide() ? (width - RAIL_AND_MARGINS) / 2 : width - 2 * SPACE.md;
  return Math.max(3, Math.min(7, Math.floor((room - NAME_WIDTH) / (TARGET + SPACE.xs))));
}

export interface CoverBoardProps {
  hospitals: Hospital[];
  /** Set when Lists is narrowed to one hospital. */
  hospitalId: string | undefined;
  shownKey: string | undefined;
  onOpen: (opening: Opening) => void;
  aside: ReactNode;
}

export function CoverBoard({
  hospitals,
  hospitalId: hospital,
  shownKey,
  onOpen,
  aside,
}: CoverBoardProps): ReactNode {
  const [page, setPage] = useState(0);
  const [everyRow, setEveryRow] = useState(false);
  const dates = boardDates(hospitals, useNow(), page, useDayCount());
  const board = useRead(
    "getBoard",
    { query: { hospital, from: dates[0], to: dates.at(-1) } },
    { placeholderData: keepPreviousData },
  );
  const totals = board.data?.totals;
  const rows = coverRows(hospitals, dates, board.data?.items ?? []);
  const drawn = everyRow ? rows : neediestRows(rows, ROWS_AT_FIRST);
  const hiddenGaps = rows.filter(
    (row) => !drawn.includes(row) && row.days.some((day) => day.unfilled > 0),
  ).length;
  const months = [...new Set(dates.map((date) => formatDate(date, "MMM")))].join("–");
  const figure = (count: number | undefined): string => count?.toLocaleString("en") ?? "–";

  return (
    <Column gap="none">
      <Row>
        <FigureTile
          label="Unfilled"
          value={figure(totals?.unfilled)}
          onPress={() => onOpen({ screen: "BoardCell", params: { hospital, only: "unfilled" } })}
        />
        <FigureTile
          label="Next 24 h"
          value={figure(totals?.next_24h)}
          onPress={() => onOpen({ screen: "BoardCell", params: { hospital, only: "next_24h" } })}
        />
        <FigureTile
          label="To decide"
          value={figure(totals?.to_decide)}
          tone={totals?.to_decide ? "changed" : undefined}
          onPress={() => onOpen({ screen: "Queue", params: { hospital } })}
        />
      </Row>
      <SectionLabel
        label={page === 0 ? "Unfilled slots" : `Unfilled · ${months}`}
        aside={
          <Row gap="none">
            {aside}
            <IconButton
              icon="chevron-left"
              label="Earlier days"
              onPress={() => setPage(page - 1)}
            />
            <IconButton icon="chevron-right" label="Later days" onPress={() => setPage(page + 1)} />
          </Row>
        }
      />
      {board.isPlaceholderData && board.isPaused ? (
        <Text color="muted">These days have not been loaded, and you're offline.</Text>
      ) : (
        <QueryState query={board}>
          {() => (
            <Column
              gap="xs"
              role="group"
              aria-label="Cover board"
              aria-busy={board.isPlaceholderData}
            >
              <Row gap="xs" aria-hidden>
                <View style={styles.name} />
                {dates.map((date) => (
                  <Text key={date} variant="overline" grow style={styles.day}>
                    {formatDate(date, "ddd D")}
                  </Text>
                ))}
              </Row>
              {drawn.map((row) => (
                <Row key={row.hospital.id} gap="xs">
                  <Text
                    variant="smallStrong"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.3}
                    style={styles.name}
                  >
                    {row.hospital.name}
                  </Text>
                  {row.days.map((day) => (
                    <CoverCell
                      key={day.date}
                      {...day}
                      hospital={row.hospital}
                      shownKey={shownKey}
                      onOpen={onOpen}
                    />
                  ))}
                </Row>
              ))}
            </Column>
          )}
        </QueryState>
      )}
      {rows.length > ROWS_AT_FIRST && (
        <Button
          variant="text"
          compact
          icon={everyRow ? "chevron-up" : "chevron-down"}
          label={
            everyRow
              ? "Show only the neediest"
              : `${counted(rows.length - drawn.length, "more hospital")}, ${hiddenGaps || "none"} with gaps`
          }
          onPress={() => setEveryRow(!everyRow)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { width: "22%", minWidth: NAME_WIDTH },
  day: { textAlign: "center", letterSpacing: 0 },
});
