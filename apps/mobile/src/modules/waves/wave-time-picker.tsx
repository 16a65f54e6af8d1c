/** When a wave goes: after one of the usual waits, at a set time, or never. */

import { durationLabel, HOUR, iso, localTime, MINUTE, waveInstant } from "@wardwave/core";
import type { WaveTime } from "@wardwave/schemas";
import { Chip, ChipRow, Column, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { MomentField } from "../../components/moment-field";

const USUAL_WAITS = [15, 60, 240];

export interface WaveTimePickerProps {
  label: string;
  zone: string;
  /** Null is never. */
  value: WaveTime | null;
  onChange: (value: WaveTime | null) => void;
  allowNever?: boolean;
  error?: string | null;
}

function nextWholeHour(after: WaveTime | null): string {
  const from = Date.parse(waveInstant(after ?? { after_minutes: 60 }, Date.now()));
  return iso(Math.ceil(from / HOUR) * HOUR);
}

export function WaveTimePicker({
  label,
  zone,
  value,
  onChange,
  allowNever,
  error,
}: WaveTimePickerProps): ReactNode {
  const at = value && "at" in value ? value.at : null;
  const wait = value && "after_minutes" in value ? value.after_minutes : null;
  const waits = [...new Set(USUAL_WAITS.concat(wait ?? []))].sort((one, other) => one - other);

  return (
    <Column role="group" aria-label={label}>
      <Text variant="overline">{label}</Text>
      <ChipRow wrap>
        {waits.map((minutes) => (
          <Chip
            key={minutes}
            label={durationLabel(minutes * MINUTE)}
            selected={minutes === wait}
            onPress={() => onChange({ after_minutes: minutes })}
          />
        ))}
        <Chip
          label={at ? `At ${localTime(at, zone)}` : "At a time"}
          selected={at !== null}
          onPress={() => onChange({ at: at ?? nextWholeHour(value) })}
        />
        {allowNever && <Chip label="Never" selected={!value} onPress={() => onChange(null)} />}
      </ChipRow>
      {at !== null && (
        <MomentField
          label="Wave"
          zone={zone}
          value={at}
          onChange={(moment) => moment && onChange({ at: moment })}
        />
      )}
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}
