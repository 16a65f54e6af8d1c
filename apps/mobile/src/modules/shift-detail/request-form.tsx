/** Request shift, or Book now, with an optional note for the hospital. */

import { millis } from "@wardwave/core";
import { LIMITS, newRequest, type OfferedShift } from "@wardwave/schemas";
import { Button, Notice, Row, SPACE, Text, TextField } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../lib/use-now";
import { closingLabel } from "../offered-shifts/closing-label";
import { keepNote, useNote } from "./unsent-notes";
import type { Answers } from "./use-answers";

export interface RequestFormProps {
  shift: OfferedShift;
  answers: Answers;
}

export function RequestForm({ shift, answers }: RequestFormProps): ReactNode {
  const { request, refusal } = answers;
  const now = useNow();
  const note = useNote(shift.id);
  const problem = newRequest.shape.note.safeParse(note).error?.issues[0]?.message;
  const closesAt = Math.min(millis(shift.list.deadline), millis(shift.starts_at));

  return (
    <>
      {refusal && <Notice tone="urgent" message={refusal.text} />}
      {note !== undefined && (
        <TextField
          multiline
          autoFocus={note === ""}
          label="Note for the hospital"
          value={note}
          onChangeText={(text) => keepNote(shift.id, text)}
          error={problem}
          style={styles.note}
        />
      )}
      <Row spread>
        <Text variant="small" color="muted">
          {closingLabel(closesAt, shift.hospital.timezone, now)}
          {shift.instant && ". Booking confirms you at once."}
        </Text>
        {note === undefined ? (
          <Row style={styles.link}>
            <Button
              variant="text"
              compact
              label="Add a note"
              onPress={() => keepNote(shift.id, "")}
            />
          </Row>
        ) : (
          <Text variant="mono" color={problem ? "danger" : "muted"} style={styles.count}>
            {note.length}/{LIMITS.notes}
          </Text>
        )}
      </Row>
      <Button
        {...request}
        disabledReason={request.disabledReason ?? problem}
        hideReason={!request.disabledReason}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { maxHeight: 120 },
  // The link's full target overlaps the space around it, so the line stays slim.
  link: { marginVertical: -SPACE.sm, marginRight: -SPACE.sm },
  count: { flexShrink: 0 },
});
