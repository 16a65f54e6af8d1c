/** Cards, and the labels and rules that divide them. */

import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Divider as PaperDivider } from "react-native-paper";
import { Row } from "../basics/stacks";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { useColors } from "../theme";
import { RADIUS, SPACE, type Space, type Tone } from "../tokens";

export interface CardProps {
  overline?: string;
  /** Sits opposite the overline. */
  aside?: ReactNode;
  raised?: boolean;
  tone?: Tone;
  selected?: boolean;
  /** A card that can be pressed must hold no other control. */
  onPress?: () => void;
  label?: string;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({
  overline,
  aside,
  raised,
  tone,
  selected,
  onPress,
  label,
  gap = "xs",
  style,
  testID,
  children,
}: CardProps): ReactNode {
  const colors = useColors();
  const shownTone = selected ? "good" : tone;
  const fill = shownTone && colors.tones[shownTone].fill;
  const look = [
    styles.card,
    {
      gap: SPACE[gap],
      backgroundColor: fill ?? (raised ? colors.raised : undefined),
      borderColor: fill ?? colors.hairline,
    },
    style,
  ];
  const content = (
    <>
      {overline ? (
        <Row spread>
          <Text variant="overline">{overline}</Text>
          {aside}
        </Row>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} label={label} chosen={selected} style={look} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View role={label ? "group" : undefined} aria-label={label} style={look} testID={testID}>
      {content}
    </View>
  );
}

export interface FigureTileProps extends Pick<CardProps, "tone" | "onPress"> {
  label: string;
  value: string | number;
}

export function FigureTile({ label, value, tone, onPress }: FigureTileProps): ReactNode {
  return (
    <Card label={`${label}: ${value}`} tone={tone} onPress={onPress} style={styles.tile}>
      <Text variant="overline" color={tone}>
        {label}
      </Text>
      <Text variant="figure" color={tone}>
        {value}
      </Text>
    </Card>
  );
}

export function Divider(): ReactNode {
  return <PaperDivider bold />;
}

export interface SectionLabelProps {
  label: string;
  aside?: ReactNode;
}

export function SectionLabel({ label, aside }: SectionLabelProps): ReactNode {
  return (
    <Row spread style={styles.section}>
      <Text variant="overline" role="heading" aria-level={2}>
        {label}
      </Text>
      {aside}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 12, borderWidth: 1, borderRadius: RADIUS.md },
  tile: { flex: 1, alignSelf: "stretch", justifyContent: "space-between", paddingRight: 0 },
  section: { paddingTop: SPACE.sm },
});
