/** Says that the server cannot be reached, and how old the data on the screen is. */

import { deviceZone, relativeMomentLabel, SENTENCES } from "@wardwave/core";
import { Icon, Row, SPACE, Text, useColors } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useOnline } from "../data/connectivity";
import { isOutage } from "../data/error-text";
import type { Read } from "./query-state";

export interface OfflineBannerProps {
  query?: Read;
}

export function OfflineBanner({ query }: OfflineBannerProps): ReactNode {
  const { tones } = useColors();
  const online = useOnline();
  const behind = Boolean(query?.error && query.data) && isOutage(query?.error);
  if (online && !behind) return null;

  const readAt = query?.dataUpdatedAt;
  return (
    <Row role="alert" wrap style={[styles.banner, { backgroundColor: tones.caution.fill }]}>
      <Icon name="cloud-off-outline" size={16} color="caution" />
      <Text variant="smallStrong" color="caution">
        {online ? "Couldn't refresh" : SENTENCES.offline}
      </Text>
      {readAt ? (
        <Text variant="small" color="caution">
          Last updated {relativeMomentLabel(readAt, deviceZone(), Date.now())}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: "center", rowGap: 0, padding: SPACE.sm },
});
