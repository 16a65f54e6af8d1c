/** How a shift fits with the professional's other work, at every hospital. */

import {
  confirmedInWeekOf,
  durationLabel,
  foreignZoneLabel,
  lengthOf,
  overlaps,
  REQUEST_STATUS_LABEL,
  restLabel,
  shortRests,
  spanLabel,
  timelineAround,
} from "@wardwave/core";
import type { Commitment, OfferedShift } from "@wardwave/schemas";
import { Card, ListRow, Row, Tag, type TagProps, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ShiftProps } from "../offered-shifts/shift-props";
import { useOpenShift } from "../offered-shifts/use-open-shift";
import { useCommitments } from "../offered-shifts/use-shifts";
import { TimelineChart } from "./timeline-chart";

function verdicts(shift: OfferedShift, others: readonly Commitment[]): TagProps[] {
  const clashes = others.filter((other) => overlaps(other, shift));
  if (clashes.some(({ status }) => status === "confirmed")) {
    return [{ label: "Clash", tone: "urgent" }];
  }
  const warnings = shortRests(shift, others).map(restLabel);
  if (clashes.length > 0) warnings.push("Overlaps a request");
  return warnings.length > 0
    ? warnings.map((label) => ({ label, tone: "caution" }))
    : [{ label: "No clashes", tone: "good" }];
}

function weekSentence({ shift, standing }: ShiftProps, others: readonly Commitment[]): string {
  const without = confirmedInWeekOf(shift, others, shift.hospital.timezone);
  const total = durationLabel(without + lengthOf(shift));
  if (standing === "confirmed") return `${total} confirmed that week, including this shift.`;
  if (without === 0) return "Nothing confirmed that week yet.";
  const confirmed = `${durationLabel(without)} confirmed that week`;
  return shift.clash_shift_id ? `${confirmed}.` : `${confirmed}, or ${total} with this shift.`;
}

function onItsOwnClock(other: Commitment): string {
  const { timezone, starts_at } = other;
  return [spanLabel(other, timezone), foreignZoneLabel(starts_at, timezone)]
    .filter(Boolean)
    .join(" ");
}

export function AroundCard(props: ShiftProps): ReactNode {
  const { shift } = props;
  const openShift = useOpenShift();
  const others = useCommitments()?.filter(({ shift_id }) => shift_id !== shift.id);
  // Without their other shifts, "No clashes" would be a guess.
  if (!others) return null;

  const timeline = timelineAround(shift, others, shift.hospital.timezone);
  const drawn = new Set(timeline.lanes.flat().map(({ commitment }) => commitment));

  return (
    <Card label="Around this shift">
      <Row spread wrap gap="xs">
        <Text variant="overline">Around this shift</Text>
        <Row wrap gap="xs" style={styles.verdicts}>
          {verdicts(shift, others).map((verdict) => (
            <Tag key={verdict.label} {...verdict} />
          ))}
        </Row>
      </Row>
      <TimelineChart shift={shift} timeline={timeline} />
      {others
        .filter((other) => drawn.has(other))
        .map((other) => (
          <ListRow
            key={other.shift_id}
            title={onItsOwnClock(other)}
            detail={`${REQUEST_STATUS_LABEL[other.status]} · ${other.ward} · ${other.hospital_name}`}
            onPress={() => openShift(other.shift_id)}
          />
        ))}
      <Text variant="small" color="muted">
        {weekSentence(props, others)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ verdicts: { flexShrink: 1 } });
