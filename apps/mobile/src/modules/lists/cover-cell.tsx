/** One hospital's day on the cover board. */

import { type CoverDay, dateLabel } from "@wardwave/core";
import type { Hospital } from "@wardwave/schemas";
import { Icon, RADIUS, TARGET, Text, Touchable, useColors } from "@wardwave/ui";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Opening, openingKey } from "./opening";

const TONES = { covered: "good", gap: "caution", urgent: "urgent" } as const;

export interface CoverCellProps extends CoverDay {
  hospital: Hospital;
  shownKey: string | undefined;
  onOpen: (opening: Opening) => void;
}

export const CoverCell = memo(function CoverCell({
  hospital,
  date,
  state,
  unfilled,
  shownKey,
  onOpen,
}: CoverCellProps): ReactNode {
  const { raised, tones } = useColors();
  if (state === "no_shifts")
    return <View style={[styles.cell, { backgroundColor: raised, borderColor: raised }]} />;

  const opening: Opening = {
    screen: "BoardCell",
    params: { hospital: hospital.id, from: date, to: date },
  };
  const tone = TONES[state];
  const { fill, text } = tones[tone];
  const cover = {
    covered: "covered",
    gap: `${unfilled} unfilled`,
    urgent: `${unfilled} unfilled, urgent`,
  }[state];
  return (
    <Touchable
      label={`${hospital.name}, ${dateLabel(date)}: ${cover}`}
      onPress={() => onOpen(opening)}
      style={[
        styles.cell,
        { backgroundColor: fill, borderColor: openingKey(opening) === shownKey ? text : fill },
      ]}
    >
      {state === "urgent" && <Icon name="lightning-bolt" size={13} color={tone} />}
      {state === "covered" ? (
        <Icon name="check" size={18} color={tone} />
      ) : (
        <Text variant="smallStrong" color={tone}>
          {unfilled}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
});
