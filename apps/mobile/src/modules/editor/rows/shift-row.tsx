/** A shift in the editor: two lines on a phone, and a table's row on a desk. */

import { counted, type DraftShift, draftTimesLabel } from "@wardwave/core";
import type { Hospital } from "@wardwave/schemas";
import { Column, IconButton, Row, SPACE, Tag, Text, Touchable, useIsWide } from "@wardwave/ui";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { OpenTask } from "../editor-task";
import { CARD_INSET, CardSlice } from "./card-slice";

export interface ShiftRowProps {
  hospital: Hospital;
  shift: DraftShift;
  skillName: string;
  /** Stops the list from being published. */
  problem: string | undefined;
  warning: string | undefined;
  onOpen: OpenTask;
}

export const ShiftRow = memo(function ShiftRow({
  hospital,
  shift,
  skillName,
  problem,
  warning,
  onOpen,
}: ShiftRowProps): ReactNode {
  const wide = useIsWide();
  const times = draftTimesLabel(shift, hospital.timezone);
  const work = [skillName, shift.ward, shift.rate_note].filter(Boolean).join(" · ");
  const note = problem ?? warning;

  return (
    <CardSlice style={styles.row}>
      <Touchable
        accessibilityHint="Edits the shift"
        onPress={() => onOpen({ kind: "shift", hospital, shift, problem })}
        style={styles.main}
      >
        <Column gap="none" style={wide && styles.oneLine}>
          <Text variant="monoStrong" style={wide && styles.timesColumn}>
            {times}
          </Text>
          <Row grow={wide}>
            <Text grow variant="small" color="muted">
              {work}
            </Text>
            <Tag label={counted(shift.slots, "slot")} />
          </Row>
        </Column>
        {note ? (
          <Row>
            <Tag tone={problem ? "urgent" : "caution"} label={note} />
          </Row>
        ) : null}
      </Touchable>
      <IconButton
        icon="content-copy"
        label={`Copy or repeat ${times} at ${hospital.name}`}
        onPress={() => onOpen({ kind: "copy", hospital, shift })}
      />
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 2 },
  main: { flex: 1, gap: SPACE.xs, paddingLeft: CARD_INSET, paddingVertical: 11 },
  oneLine: { flexDirection: "row", alignItems: "center" },
  timesColumn: { minWidth: 236, flexShrink: 0 },
});
