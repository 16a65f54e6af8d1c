/** A shift's date and clock times at its hospital, with what they add up to. */

import {
  addDays,
  clockChangeNote,
  dayLabel,
  durationLabel,
  foreignZoneLabel,
  impliedEndDate,
  isRealDate,
  type LocalSpan,
  lengthOf,
  nightsOf,
  readLocalMoment,
  readLocalSpan,
  type Span,
} from "@wardwave/core";
import { Button, Column, IconButton, Notice, Row, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { OccurrenceChoice } from "../../components/occurrence-choice";
import { DateField } from "../../platform/date-field";
import { TimeField } from "../../platform/time-field";

export interface ShiftTimesFieldProps {
  zone: string;
  value: LocalSpan;
  onChange: (value: LocalSpan) => void;
  /** Set once the form has been refused over its times, here or by the server. */
  error?: string;
}

function summaryOf(span: Span, zone: string): string {
  const overnight = nightsOf(span, zone) > 0 && `ends ${dayLabel(span.ends_at, zone)}`;
  return [durationLabel(lengthOf(span)), overnight, foreignZoneLabel(span.starts_at, zone)]
    .filter(Boolean)
    .join(" · ");
}

export function ShiftTimesField({ zone, value, onChange, error }: ShiftTimesFieldProps): ReactNode {
  const change = (part: Partial<LocalSpan>): void => onChange({ ...value, ...part });
  const reading = readLocalSpan(value, zone);
  const problem = reading.ok ? null : reading.problem;
  const clockChange = reading.ok && clockChangeNote(reading.value, zone);

  // Half-typed times are not yet wrong, and a repeated one is asked about below.
  const typed = value.date && value.start && value.end;
  const speaks = error || problem?.kind === "skipped" || (typed && problem?.kind === "invalid");
  const culprit = isRealDate(value.date) ? problem?.field : "date";
  const errorAt = (field: typeof culprit): string | undefined =>
    speaks && field === culprit ? problem?.message : undefined;

  const happensTwice = (date: string, time: string): boolean => {
    const moment = readLocalMoment(date, time, zone);
    return !moment.ok && moment.problem.kind === "repeated";
  };

  return (
    <Column>
      <DateField
        label="Date"
        value={value.date}
        onChange={(date) => change({ date, startOccurrence: undefined, endOccurrence: undefined })}
        error={problem ? errorAt("date") : error}
      />
      <Row align="flex-start">
        <TimeField
          grow
          label="Start"
          value={value.start}
          onChange={(start) => change({ start })}
          error={errorAt("start")}
        />
        <TimeField
          grow
          label="End"
          value={value.end}
          onChange={(end) => change({ end })}
          error={errorAt("end")}
        />
      </Row>
      {value.endDate !== undefined && (
        <Row>
          <DateField
            grow
            label="End date"
            min={value.date}
            value={value.endDate}
            onChange={(endDate) => change({ endDate })}
          />
          <IconButton
            icon="close"
            label="Remove the end date"
            onPress={() => change({ endDate: undefined })}
          />
        </Row>
      )}
      {happensTwice(value.date, value.start) && (
        <OccurrenceChoice
          time={value.start}
          value={value.startOccurrence}
          onChange={(startOccurrence) => change({ startOccurrence })}
        />
      )}
      {happensTwice(value.endDate || impliedEndDate(value), value.end) && (
        <OccurrenceChoice
          time={value.end}
          value={value.endOccurrence}
          onChange={(endOccurrence) => change({ endOccurrence })}
        />
      )}
      <Row spread>
        <Text grow variant="small" color="muted" aria-live="polite">
          {reading.ok ? summaryOf(reading.value, zone) : "An earlier end means the next day"}
        </Text>
        {value.endDate === undefined && (
          <Button
            compact
            variant="text"
            label="Add end date"
            onPress={() => change({ endDate: value.date && addDays(value.date, 1) })}
          />
        )}
      </Row>
      {clockChange && <Notice icon="clock-alert-outline" message={clockChange} />}
    </Column>
  );
}
