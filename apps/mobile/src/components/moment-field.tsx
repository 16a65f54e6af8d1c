/** An instant, entered as a date and a time on a hospital's clock. */

import {
  foreignZoneLabel,
  localDate,
  localTime,
  type Occurrence,
  occurrenceOf,
  readLocalMoment,
} from "@wardwave/core";
import { Column, FieldNote, Row } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { DateField } from "../platform/date-field";
import { TimeField } from "../platform/time-field";
import { OccurrenceChoice } from "./occurrence-choice";

export interface MomentFieldProps {
  label: string;
  zone: string;
  value: string | null;
  /** Gets null while what is entered is not yet an instant. */
  onChange: (value: string | null) => void;
  error?: string;
  /** Replaces the note that names a zone other than the device's. */
  hint?: string;
}

interface Entry {
  date: string;
  time: string;
  occurrence?: Occurrence;
}

function entryOf(value: string | null, zone: string): Entry {
  if (!value) return { date: "", time: "" };
  const occurrence = occurrenceOf(value, zone);
  return { date: localDate(value, zone), time: localTime(value, zone), occurrence };
}

export function MomentField({
  label,
  zone,
  value,
  onChange,
  error,
  hint,
}: MomentFieldProps): ReactNode {
  const [entry, setEntry] = useState(() => entryOf(value, zone));
  const [shown, setShown] = useState({ value, zone });
  if (shown.value !== value || shown.zone !== zone) {
    setShown({ value, zone });
    if (value) setEntry(entryOf(value, zone));
  }

  function change(part: Partial<Entry>): void {
    const next = { ...entry, occurrence: undefined, ...part };
    const reading = readLocalMoment(next.date, next.time, zone, next.occurrence);
    setEntry(next);
    onChange(reading.ok ? reading.value : null);
  }

  const reading = readLocalMoment(entry.date, entry.time, zone);
  const problem = reading.ok || !entry.date || !entry.time ? null : reading.problem;
  const repeated = problem?.kind === "repeated";

  return (
    <Column gap="xs">
      <Row align="flex-start">
        <Column style={styles.date}>
          <DateField
            label={`${label} date`}
            value={entry.date}
            onChange={(date) => change({ date })}
          />
        </Column>
        <TimeField
          grow
          label={`${label} time`}
          value={entry.time}
          onChange={(time) => change({ time })}
        />
      </Row>
      {repeated && (
        <OccurrenceChoice
          time={entry.time}
          value={entry.occurrence}
          onChange={(occurrence) => change({ occurrence })}
        />
      )}
      <FieldNote
        error={problem && !repeated ? problem.message : error}
        hint={hint ?? foreignZoneLabel(value ?? Date.now(), zone) ?? undefined}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ date: { flex: 1.2 } });
