/** A date or a time, chosen with the phone's own picker. */

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { deviceZone, formatDate, formatIn, localDate, localTime } from "@wardwave/core";
import {
  Button,
  FieldFrame,
  type FieldProps,
  Sheet,
  Text,
  Touchable,
  useColors,
  useFieldStyle,
} from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";

export interface ClockFieldProps extends FieldProps {
  mode: "date" | "time";
  /** YYYY-MM-DD or HH:mm, and empty until one is chosen. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
}

// The picker works in UTC, where no hour is skipped or repeated, whatever the phone's own zone.
const ZONE = "UTC";

const MODES = {
  date: {
    first: (): string => localDate(Date.now(), deviceZone()),
    toDate: (date: string): Date => new Date(`${date}T00:00:00Z`),
    toText: localDate,
    label: (date: string): string => formatDate(date, "ddd D MMM YYYY"),
  },
  time: {
    first: (): string => formatIn(Date.now(), deviceZone(), "HH:00"),
    toDate: (time: string): Date => new Date(`2000-01-01T${time}:00Z`),
    toText: localTime,
    label: (time: string): string => time,
  },
};

export function ClockField({ mode, value, onChange, min, ...frame }: ClockFieldProps): ReactNode {
  const { first, toDate, toText, label } = MODES[mode];
  const { primary } = useColors();
  const [picking, setPicking] = useState<Date>();
  const field = useFieldStyle(frame.error, Boolean(picking));
  const options = { mode, timeZoneName: ZONE, minimumDate: min ? toDate(min) : undefined };
  const shown = value ? label(value) : "Choose";

  function choose(date: Date): void {
    setPicking(undefined);
    onChange(toText(date, ZONE));
  }

  function open(): void {
    const start = toDate(value || first());
    if (Platform.OS === "ios") {
      setPicking(start);
    } else {
      DateTimePickerAndroid.open({
        ...options,
        value: start,
        is24Hour: true,
        onValueChange: (_event, date) => choose(date),
      });
    }
  }

  return (
    <FieldFrame {...frame}>
      <Touchable label={`${frame.label}: ${shown}`} onPress={open} style={field}>
        <Text color={value ? "text" : "muted"}>{shown}</Text>
      </Touchable>
      {picking && (
        <Sheet
          open
          title={frame.label}
          onClose={() => setPicking(undefined)}
          footer={<Button label="Done" onPress={() => choose(picking)} />}
        >
          <DateTimePicker
            {...options}
            value={picking}
            display={mode === "date" ? "inline" : "spinner"}
            accentColor={primary}
            onValueChange={(_event, date) => setPicking(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
