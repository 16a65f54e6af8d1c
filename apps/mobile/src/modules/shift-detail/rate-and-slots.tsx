/** A shift's two figures: what it pays, and the places left on it. */

import type { Standing } from "@wardwave/core";
import { Card, FigureTile, Row, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { slotsLeft } from "../offered-shifts/shift-marks";
import type { ShiftProps } from "../offered-shifts/shift-props";

/** A rate note is free text. One longer than this is a sentence, and too wide for a figure. */
const LONGEST_FIGURE = 8;

const WITHOUT_SLOTS: readonly Standing[] = ["cancelled", "over", "worked"];

export function RateAndSlots({ shift, standing }: ShiftProps): ReactNode {
  const rate = shift.rate_note ?? "Not stated";
  return (
    <Row align="stretch">
      {rate.length <= LONGEST_FIGURE ? (
        <FigureTile label="Rate" value={rate} />
      ) : (
        <Card overline="Rate" label={`Rate: ${rate}`} style={styles.sentence}>
          <Text variant="heading" color={shift.rate_note ? "text" : "muted"}>
            {rate}
          </Text>
        </Card>
      )}
      {!WITHOUT_SLOTS.includes(standing) && (
        <FigureTile label="Slots left" value={`${slotsLeft(shift)} of ${shift.slots}`} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ sentence: { flex: 1.3, justifyContent: "space-between" } });
