/** The tabs: a bar along the bottom of a phone, and a rail down the side of a wide window. */

import {
  Column,
  FONT,
  Icon,
  RADIUS,
  SPACE,
  TARGET,
  Text,
  Touchable,
  type TouchableProps,
  useColors,
  Wordmark,
} from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { TabName } from "./routes";
import { type Tab, useBadges } from "./tabs";

export interface TabBarProps {
  tabs: Tab[];
  current: string | undefined;
  onOpen: (name: TabName) => void;
}

interface TabItem extends Tab {
  selected: boolean;
  badge: ReactNode;
  control: TouchableProps;
}

function useTabItems({ tabs, current, onOpen }: TabBarProps): TabItem[] {
  const { accent, onAccent } = useColors();
  const badges = useBadges();
  return tabs.map((tab) => {
    const count = badges[tab.name] ?? 0;
    const selected = tab.name === current;
    return {
      ...tab,
      selected,
      badge: count > 0 && (
        <Badge size={18} style={[styles.count, { backgroundColor: accent, color: onAccent }]}>
          {count > 99 ? "99+" : count}
        </Badge>
      ),
      control: {
        role: "tab",
        label: count > 0 ? `${tab.label}, ${count} new` : tab.label,
        "aria-selected": selected,
        onPress: () => onOpen(tab.name),
      },
    };
  });
}

export function BottomBar(props: TabBarProps): ReactNode {
  const { hairline, tones } = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: hairline, paddingBottom: bottom }]}>
      {useTabItems(props).map(({ name, label, icon, selected, badge, control }) => (
        <Touchable key={name} {...control} style={styles.barItem}>
          <View style={[styles.pill, selected && { backgroundColor: tones.good.fill }]}>
            <Icon name={icon} size={22} color={selected ? "good" : "muted"} />
          </View>
          <Text
            variant={selected ? "smallStrong" : "small"}
            color={selected ? "good" : "muted"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.barLabel}
          >
            {label}
          </Text>
          <View style={styles.corner}>{badge}</View>
        </Touchable>
      ))}
    </View>
  );
}

export function SideRail(props: TabBarProps): ReactNode {
  const { raised, tones } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.rail, { backgroundColor: raised, paddingTop: top }]}>
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      <Column role="tablist" gap="xs">
        {useTabItems(props).map(({ name, label, icon, selected, badge, control }) => (
          <Touchable
            key={name}
            {...control}
            style={[styles.railItem, selected && { backgroundColor: tones.good.fill }]}
          >
            <Icon name={icon} color={selected ? "good" : "text"} />
            <Text grow variant={selected ? "strong" : "body"} color={selected ? "good" : "text"}>
              {label}
            </Text>
            <View>{badge}</View>
          </Touchable>
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  barItem: { flexGrow: 1, alignItems: "center", gap: 2, paddingVertical: SPACE.sm },
  barLabel: { fontSize: 11, lineHeight: 15 },
  pill: { width: 54, height: 28, borderRadius: 14, alignItems: "center", justifyContent: "center" },
  corner: { position: "absolute", top: 5, left: "50%", marginLeft: SPACE.xs },
  count: { fontFamily: FONT.textStrong, fontSize: 11 },
  rail: { width: 220, paddingHorizontal: 12 },
  wordmark: { paddingLeft: SPACE.sm, paddingVertical: SPACE.lg },
  railItem: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS.md,
  },
});
