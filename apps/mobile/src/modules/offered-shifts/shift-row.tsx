/** One shift in a professional's list. A press opens it. */

import { replaceEqualDeep } from "@tanstack/react-query";
import { dayLabel, spanLabel } from "@wardwave/core";
import type { OfferedShift } from "@wardwave/schemas";
import { Card, Checkbox, RADIUS, Row, SPACE, Tag, Text, Touchable, useColors } from "@wardwave/ui";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ShiftHours } from "../../components/shift-hours";
import { CalendarButton } from "../calendar/calendar-button";
import { endingMark, rowMarks } from "./shift-marks";
import type { ShiftProps } from "./shift-props";
import { ShiftTags } from "./shift-tags";
import { useOpenShift } from "./use-open-shift";

export interface ShiftRowProps extends ShiftProps {
  shortRest?: string;
  /** For a row that is under no day's heading. */
  withDate?: boolean;
  withCalendar?: boolean;
  /** The row is about their request, so one that has ended says only how. */
  asRequest?: boolean;
  picked?: boolean;
  /** Adds a checkbox. A shift that can be requested from its row also shows its notes there. */
  onPick?: (shift: OfferedShift, picked: boolean) => void;
}

function PlainShiftRow({
  shift,
  standing,
  shortRest,
  withDate,
  withCalendar,
  asRequest,
  picked = false,
  onPick,
}: ShiftRowProps): ReactNode {
  const openShift = useOpenShift();
  const { primary } = useColors();
  const zone = shift.hospital.timezone;
  const day = dayLabel(shift.starts_at, zone);
  const ending = asRequest && endingMark(shift);

  return (
    <Card gap="none" style={[styles.card, picked && { borderColor: primary }]}>
      <Row gap="none" align="stretch">
        {onPick && (
          <Checkbox
            label={`Select ${shift.ward}, ${spanLabel(shift, zone)}`}
            value={picked}
            disabled={standing !== "open" && !picked}
            onChange={(value) => onPick(shift, value)}
          />
        )}
        <Touchable
          onPress={() => openShift(shift.id)}
          style={[styles.summary, onPick && styles.besideCheckbox]}
        >
          {withDate && <Text variant="overline">{day}</Text>}
          <Row spread wrap style={styles.line}>
            <ShiftHours shift={shift} zone={zone} />
            {shift.rate_note ? (
              <Text variant="strong" numberOfLines={2}>
                {shift.rate_note}
              </Text>
            ) : null}
          </Row>
          <Text variant="heading" numberOfLines={2}>
            {shift.skill.name} · {shift.ward}
          </Text>
          <Row wrap style={styles.footing}>
            <Text variant="small" color="muted" numberOfLines={1} style={styles.hospital}>
              {shift.hospital.name}
            </Text>
            {ending ? (
              <Tag {...ending} />
            ) : (
              <ShiftTags
                shift={shift}
                standing={standing}
                marks={rowMarks(shift, standing, shortRest)}
              />
            )}
          </Row>
          {onPick && shift.notes ? (
            <Text variant="small" color="muted" numberOfLines={2}>
              {shift.notes}
            </Text>
          ) : null}
        </Touchable>
      </Row>
      {withCalendar && <CalendarButton shift={shift} standing={standing} inCard />}
    </Card>
  );
}

/**
 * Compares by value, because a refetch that inserts a row gives every later row a new object.
 * Ignores `list.seq`, which increments when any shift of the list changes and is never rendered.
 */
function arePropsEqual(previous: ShiftRowProps, next: ShiftRowProps): boolean {
  const list = { ...next.shift.list, seq: previous.shift.list.seq };
  return replaceEqualDeep(previous, { ...next, shift: { ...next.shift, list } }) === previous;
}

export const ShiftRow = memo(PlainShiftRow, arePropsEqual);

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  summary: {
    flex: 1,
    gap: SPACE.xs,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.md,
  },
  besideCheckbox: { paddingLeft: 0 },
  line: { rowGap: 0 },
  footing: { minHeight: 22, rowGap: SPACE.xs },
  hospital: { flexGrow: 1 },
});
