/** A row in a card: a title, a line of detail, and whatever acts on it. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../basics/icon";
import { Column, Row } from "../basics/stacks";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { RADIUS, SPACE, TARGET } from "../tokens";

export interface ListRowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Outside the part that `onPress` covers, so it can hold controls of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Says what a press does. */
  actionIcon?: IconName;
  label?: string;
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  onPress,
  actionIcon = "chevron-right",
  label,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} label={label} style={styles.main}>
          {content}
          {!trailing && <Icon name={actionIcon} />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TARGET,
    borderRadius: RADIUS.sm,
  },
});
