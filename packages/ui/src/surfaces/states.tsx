/** What a screen shows while it has nothing else: loading, empty or failed. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Icon, type IconName } from "../basics/icon";
import { Column } from "../basics/stacks";
import { Text } from "../basics/text";
import { Button, type ButtonAction } from "../controls/button";
import { useColors } from "../theme";
import { SPACE, type Tone } from "../tokens";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "good",
  action,
}: EmptyStateProps): ReactNode {
  const { tones } = useColors();
  return (
    <Column gap="md" style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} size={26} color={tone} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" style={styles.centred}>
          {title}
        </Text>
        {message ? (
          <Text color="muted" style={styles.centred}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} variant="outlined" compact />}
    </Column>
  );
}

export interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactNode {
  return (
    <View role="alert">
      <EmptyState
        icon="alert-circle-outline"
        tone="urgent"
        title={message}
        action={{ label: "Try again", onPress: onRetry }}
      />
    </View>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl + SPACE.md,
  },
  disc: { width: 56, height: 56, borderRadius: 28, alignItems: "center", justifyContent: "center" },
  words: { width: "100%", maxWidth: 320 },
  centred: { textAlign: "center" },
});
