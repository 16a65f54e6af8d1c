/** One message in the inbox. A press marks it as read and opens what it is about. */

import { useLinkTo } from "@react-navigation/native";
import { APP_BASE_PATH, appPathFor, deviceZone, relativeMomentLabel } from "@wardwave/core";
import type { Notification, NotificationKind } from "@wardwave/schemas";
import { Card, Column, Icon, type IconName, Row, Text, type Tone, useColors } from "@wardwave/ui";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWrite } from "../../data/use-write";
import { useNow } from "../../lib/use-now";

const MARKS: Record<NotificationKind, [IconName, Tone]> = {
  invite: ["waves", "good"],
  request_received: ["account-clock-outline", "waiting"],
  confirmed: ["check", "good"],
  declined: ["close", "waiting"],
  cancelled: ["cancel", "urgent"],
  reminder: ["alarm", "caution"],
  verification: ["shield-check-outline", "waiting"],
  changed: ["pencil-outline", "changed"],
};

export interface NotificationRowProps {
  notification: Notification;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
}: NotificationRowProps): ReactNode {
  const { id, kind, title, body, read, created_at } = notification;
  const { accent, tones } = useColors();
  const linkTo = useLinkTo();
  const markRead = useWrite("readNotification", { refreshes: ["listNotifications"], quiet: true });
  const when = relativeMomentLabel(created_at, deviceZone(), useNow());
  const [icon, tone] = MARKS[kind];

  function open(): void {
    if (!read && !markRead.disabledReason) markRead.mutate({ id });
    linkTo(`${APP_BASE_PATH}${appPathFor(notification)}`);
  }

  return (
    <Card raised={!read} onPress={open}>
      <Row align="flex-start" style={styles.row}>
        <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={18} color={tone} />
        </View>
        <Column gap="xs" grow>
          <Text variant={read ? "body" : "strong"}>{title}</Text>
          <Text variant="small" color={read ? "muted" : "text"}>
            {body}
          </Text>
          <Text variant="overline">{when}</Text>
        </Column>
        {!read && (
          <View role="img" aria-label="Unread" style={[styles.dot, { backgroundColor: accent }]} />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { gap: 12 },
  disc: { width: 32, height: 32, borderRadius: 16, alignItems: "center", justifyContent: "center" },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: 4 },
});
