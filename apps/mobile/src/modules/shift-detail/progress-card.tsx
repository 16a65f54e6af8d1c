/** The steps that the professional's request has been through. */

import { type ProgressStep, requestProgress, zonedMomentLabel } from "@wardwave/core";
import type { ShiftRequest } from "@wardwave/schemas";
import { Card, Column, Icon, type IconProps, Row, SPACE, Text, useColors } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../lib/use-now";

const STEP_ICON: Record<ProgressStep["state"], IconProps> = {
  done: { name: "check-circle", color: "primary" },
  waiting: { name: "progress-clock", color: "muted" },
  stopped: { name: "close-circle", color: "danger" },
};

export interface ProgressCardProps {
  request: ShiftRequest;
  zone: string;
}

export function ProgressCard({ request, zone }: ProgressCardProps): ReactNode {
  const now = useNow();
  const { outline } = useColors();
  const steps = requestProgress(request);

  return (
    <Card overline="Your request" label="Your request" gap="sm">
      <Column gap="none" role="list">
        {steps.map(({ state, title, at, detail, quote }, place) => {
          const leadsOn = place < steps.length - 1;
          return (
            <Row key={title} role="listitem" align="stretch">
              <View style={styles.rail}>
                <Icon {...STEP_ICON[state]} />
                {leadsOn && <View style={[styles.thread, { backgroundColor: outline }]} />}
              </View>
              <Column gap="none" grow style={leadsOn && styles.spaced}>
                <Row spread wrap style={styles.heading}>
                  <Text variant={state === "waiting" ? "body" : "strong"}>{title}</Text>
                  {at && (
                    <Text variant="small" color="muted">
                      {zonedMomentLabel(at, zone, now)}
                    </Text>
                  )}
                </Row>
                {detail && <Text variant="small">{detail}</Text>}
                {quote ? (
                  <Text variant="small" color="muted" selectable>
                    “{quote}”
                  </Text>
                ) : null}
              </Column>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: "center" },
  thread: { flex: 1, width: 1 },
  spaced: { paddingBottom: SPACE.sm + SPACE.xs },
  heading: { rowGap: 0 },
});
