/** One row of a sheet: what was understood of it, and what is wrong with it. */

import {
  counted,
  formatDate,
  hoursLabel,
  type ImportRow,
  type ReviewedRow,
  type RowDecision,
} from "@wardwave/core";
import { Button, Card, Icon, Row, Tag, Text } from "@wardwave/ui";
import { memo, type ReactNode } from "react";

export interface ImportRowCardProps extends ReviewedRow {
  onMend: (row: ImportRow) => void;
  onDecide: (row: number, decision: RowDecision) => void;
}

function joined(parts: (string | false | null | undefined)[], separator = " · "): string {
  return parts.filter(Boolean).join(separator);
}

/** With the year, since a wrong one is easy to miss. What could not be read is shown as written. */
function whenLabel({ shift, hospital, times, text }: ImportRow): string {
  const date = times.date ? formatDate(times.date, "ddd D MMM YYYY") : text.date;
  const written = joined([times.start || text.start, times.end || text.end], "–") || text.times;
  return joined([date, shift && hospital ? hoursLabel(shift, hospital.timezone) : written]);
}

export const ImportRowCard = memo(function ImportRowCard({
  reading,
  state,
  edited,
  sameAs,
  onMend,
  onDecide,
}: ImportRowCardProps): ReactNode {
  const { row, text, hospital, skill, slots, problems } = reading;
  const leftOut = state === "left_out";
  const ink = leftOut ? "muted" : "text";
  const mend = problems.length > 0 ? "Fix" : "Edit";
  const toggle = leftOut ? "Put back" : "Leave out";
  return (
    <Card label={`Row ${row}`}>
      <Text variant="monoStrong" color={ink}>
        {whenLabel(reading)}
      </Text>
      <Text variant="strong" color={ink} numberOfLines={2}>
        {joined([skill?.name ?? text.skill, text.ward])}
      </Text>
      <Text variant="small" color="muted" numberOfLines={3}>
        {joined([
          hospital?.name ?? text.hospital,
          slots !== null && counted(slots, "slot"),
          text.rate_note,
          text.notes,
        ])}
      </Text>
      {!leftOut &&
        problems.map((problem) => (
          <Row key={problem} gap="xs" align="flex-start">
            <Icon name="alert-circle-outline" size={18} color="danger" />
            <Text variant="small" color="danger">
              {problem}
            </Text>
          </Row>
        ))}
      <Row style={{ marginBottom: -10, marginRight: -8 }}>
        <Row grow wrap>
          <Text variant="overline">{`Row ${row}`}</Text>
          {leftOut && <Tag label="Left out" />}
          {edited && !leftOut && <Tag label="Edited" tone="changed" />}
          {sameAs !== undefined && <Tag label={`Same as row ${sameAs}`} tone="caution" />}
        </Row>
        <Button
          compact
          variant="text"
          label={toggle}
          accessibilityLabel={`${toggle} row ${row}`}
          onPress={() => onDecide(row, { leftOut: !leftOut })}
        />
        <Button
          compact
          variant="text"
          label={mend}
          accessibilityLabel={`${mend} row ${row}`}
          onPress={() => onMend(reading)}
        />
      </Row>
    </Card>
  );
});
