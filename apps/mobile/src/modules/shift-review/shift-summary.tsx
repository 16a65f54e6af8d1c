/** The status card of an administrator's Shift detail: when, where, the rate and how full. */

import {
  canConfirm,
  clockChangeNote,
  counted,
  dayLabel,
  durationLabel,
  foreignZoneLabel,
  hoursLabel,
  lengthOf,
} from "@wardwave/core";
import type { ShiftReview } from "@wardwave/schemas";
import { Card, FillBar, Row, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeepHeight } from "../decisions/keep-height";
import { ShiftTags } from "../decisions/shift-tags";
import { TAG_HEIGHT } from "../roster/person-row";

export interface ShiftSummaryProps {
  shift: ShiftReview;
}

export function ShiftSummary({ shift }: ShiftSummaryProps): ReactNode {
  const zone = shift.hospital.timezone;
  const when = [dayLabel(shift.starts_at, zone), foreignZoneLabel(shift.starts_at, zone)];
  const clockChange = clockChangeNote(shift, zone);
  return (
    <KeepHeight>
      <Card raised overline={when.filter(Boolean).join(" · ")}>
        <Row spread>
          <Text variant="figure">{hoursLabel(shift, zone)}</Text>
          <Text variant="mono">{durationLabel(lengthOf(shift))}</Text>
        </Row>
        <Text variant="strong">{[shift.ward, shift.rate_note].filter(Boolean).join(" · ")}</Text>
        {clockChange && (
          <Text variant="small" color="muted">
            {clockChange}
          </Text>
        )}
        <FillBar
          slots={shift.slots}
          filled={shift.filled}
          pending={shift.requests.filter(canConfirm).length}
        />
        <Row wrap spread gap="xs" style={styles.fill}>
          <Text variant="mono">
            {shift.filled}/{shift.slots} filled
          </Text>
          <Row wrap gap="xs">
            <ShiftTags shift={shift} publishedAt={shift.list.published_at} />
          </Row>
        </Row>
        {shift.reposted > 0 && (
          <Text variant="small" color="muted">
            The rest of {counted(shift.reposted, "slot")} is posted as urgent cover.
          </Text>
        )}
      </Card>
    </KeepHeight>
  );
}

const styles = StyleSheet.create({ fill: { minHeight: TAG_HEIGHT } });
