/** When a shift is, on its hospital's clock, and where the professional stands with it. */

import {
  clockChangeNote,
  dayLabel,
  deviceZone,
  durationLabel,
  foreignZoneLabel,
  lengthOf,
  localTime,
  nightsOf,
  spanLabel,
} from "@wardwave/core";
import { Card, Icon, type IconName, Row, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { detailMarks } from "../offered-shifts/shift-marks";
import type { ShiftProps } from "../offered-shifts/shift-props";
import { ShiftTags } from "../offered-shifts/shift-tags";

function Aside({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} size={16} color="muted" />
      <Text variant="small" color="muted">
        {text}
      </Text>
    </Row>
  );
}

export function TimesCard({ shift, standing }: ShiftProps): ReactNode {
  const { starts_at, ends_at } = shift;
  const zone = shift.hospital.timezone;
  const foreignZone = foreignZoneLabel(starts_at, zone);
  const clockChange = clockChangeNote(shift, zone);
  const days =
    nightsOf(shift, zone) > 0
      ? `${dayLabel(starts_at, zone)} – ${dayLabel(ends_at, zone)} · Overnight`
      : dayLabel(starts_at, zone);

  return (
    <Card raised label="Times" overline={days}>
      <Row spread wrap>
        <Text variant="figure">
          {localTime(starts_at, zone)} – {localTime(ends_at, zone)}
        </Text>
        <Text variant="mono">{durationLabel(lengthOf(shift))}</Text>
      </Row>
      {foreignZone && (
        <Aside
          icon="earth"
          text={`${foreignZone}. Where you are, it is ${spanLabel(shift, deviceZone())}.`}
        />
      )}
      {clockChange && <Aside icon="clock-alert-outline" text={clockChange} />}
      <ShiftTags shift={shift} standing={standing} marks={detailMarks(shift, standing)} />
    </Card>
  );
}
