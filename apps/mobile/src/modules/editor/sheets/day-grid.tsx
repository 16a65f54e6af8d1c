/** Calendars for choosing several dates, or several days of the week. */

import { addDays, DAYS_IN_WEEK, dateLabel, formatDate, weekdayOf } from "@wardwave/core";
import { Column, IconButton, RADIUS, Row, TARGET, Text, Touchable, useColors } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { toggled } from "../../../lib/toggled";

const WEEKS_SHOWN = 4;
const DAYS_SHOWN = WEEKS_SHOWN * DAYS_IN_WEEK;
const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

interface CellProps {
  text: string;
  label: string;
  chosen: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function Cell({ text, ...press }: CellProps): ReactNode {
  const { primary, raised, background } = useColors();
  const ground = { backgroundColor: press.chosen ? primary : raised, borderColor: background };
  return (
    <Touchable {...press} style={[styles.cell, ground, press.disabled && styles.faded]}>
      <Text
        variant={press.chosen ? "smallStrong" : "small"}
        color={press.chosen ? "onPrimary" : "text"}
        maxFontSizeMultiplier={1.3}
        style={styles.centred}
      >
        {text}
      </Text>
    </Touchable>
  );
}

export interface WeekdayPickerProps {
  /** 0 is Monday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  return (
    <Row gap="none" role="group" aria-label="Repeat on" style={styles.week}>
      {WEEKDAYS.map((name, weekday) => (
        <Cell
          key={name}
          text={name.slice(0, 3)}
          label={name}
          chosen={value.includes(weekday)}
          onPress={() => onChange(toggled(value, weekday))}
        />
      ))}
    </Row>
  );
}

export interface DayGridProps {
  /** Its week is the first shown. */
  from: string;
  /** Earlier dates cannot be chosen. */
  min: string;
  value: string[];
  onChange: (dates: string[]) => void;
}

export function DayGrid({ from, min, value, onChange }: DayGridProps): ReactNode {
  const [first, setFirst] = useState(addDays(from, -weekdayOf(from)));
  const last = addDays(first, DAYS_SHOWN - 1);
  const mondays = Array.from({ length: WEEKS_SHOWN }, (_, week) =>
    addDays(first, week * DAYS_IN_WEEK),
  );

  return (
    <Column gap="none" role="group" aria-label="Days">
      <Row gap="none">
        <Text grow variant="strong" aria-live="polite">
          {formatDate(first, "D MMM")} – {formatDate(last, "D MMM YYYY")}
        </Text>
        <IconButton
          icon="chevron-left"
          label="Earlier weeks"
          disabled={first <= min}
          onPress={() => setFirst(addDays(first, -DAYS_SHOWN))}
        />
        <IconButton
          icon="chevron-right"
          label="Later weeks"
          onPress={() => setFirst(addDays(first, DAYS_SHOWN))}
        />
      </Row>
      <Row aria-hidden gap="none" style={styles.week}>
        {WEEKDAYS.map((name) => (
          <Text key={name} grow variant="overline" numberOfLines={1} style={styles.centred}>
            {name.slice(0, 3)}
          </Text>
        ))}
      </Row>
      {mondays.map((monday) => (
        <Row key={monday} gap="none" style={styles.week}>
          {WEEKDAYS.map((_, weekday) => addDays(monday, weekday)).map((date) => (
            <Cell
              key={date}
              text={formatDate(date, date.endsWith("-01") ? "D MMM" : "D")}
              label={dateLabel(date)}
              chosen={value.includes(date)}
              disabled={date < min}
              onPress={() => onChange(toggled(value, date))}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Seven full targets are wider than the smallest phone's margins allow, so they reach into them.
  week: { width: "100%", minWidth: DAYS_IN_WEEK * TARGET, alignSelf: "center" },
  cell: {
    flex: 1,
    minHeight: TARGET,
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  centred: { textAlign: "center" },
  faded: { opacity: 0.38 },
});
