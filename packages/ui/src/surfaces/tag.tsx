/** A status in a word or two, on its tone. */

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../basics/icon";
import { Row } from "../basics/stacks";
import { Text } from "../basics/text";
import { useColors } from "../theme";
import { RADIUS, SPACE, type Tone } from "../tokens";

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: TagProps): ReactNode {
  const { tones } = useColors();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="smallStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
