/** Draws a shift and its neighbours as bars. The rows under it say the same in words. */

import { localTime, overlaps, type Timeline, type TimelineBar } from "@wardwave/core";
import type { OfferedShift } from "@wardwave/schemas";
import { Column, RADIUS, Row, SPACE, Text, type Tone, useColors } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface BarProps extends TimelineBar {
  shift: OfferedShift;
}

function toneOf({ commitment, shift }: BarProps): Tone | undefined {
  if (!commitment) return undefined;
  if (commitment.status === "pending") return "waiting";
  return overlaps(commitment, shift) ? "urgent" : "good";
}

function Bar(props: BarProps): ReactNode {
  const { commitment, from, to } = props;
  const { primary, tones } = useColors();
  const tone = toneOf(props);
  return (
    <View
      style={[
        styles.bar,
        {
          left: `${from * 100}%`,
          width: `${(to - from) * 100}%`,
          backgroundColor: tone ? tones[tone].fill : primary,
        },
        tone === "waiting" && [styles.undecided, { borderColor: tones.waiting.text }],
      ]}
    >
      <Text
        variant="smallStrong"
        color={tone ?? "onPrimary"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.small}
      >
        {commitment?.hospital_name ?? "This shift"}
      </Text>
    </View>
  );
}

export interface TimelineChartProps {
  shift: OfferedShift;
  timeline: Timeline;
}

export function TimelineChart({ shift, timeline }: TimelineChartProps): ReactNode {
  const { raised } = useColors();
  const keyOf = (bar?: TimelineBar): string => bar?.commitment?.shift_id ?? shift.id;
  return (
    <Column gap="xs" aria-hidden>
      {timeline.lanes.map((lane) => (
        <View key={keyOf(lane[0])} style={[styles.lane, { backgroundColor: raised }]}>
          {lane.map((bar) => (
            <Bar key={keyOf(bar)} shift={shift} {...bar} />
          ))}
        </View>
      ))}
      <Row spread gap="none">
        {timeline.ticks.map((tick) => (
          <Text key={tick} variant="mono" color="muted" maxFontSizeMultiplier={1.2}>
            {localTime(tick, shift.hospital.timezone)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  lane: { height: 26, borderRadius: RADIUS.sm },
  bar: {
    position: "absolute",
    height: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
  undecided: { borderWidth: 1, borderStyle: "dashed" },
  small: { fontSize: 11, textAlign: "center" },
});
