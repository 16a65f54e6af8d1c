/** Cards for drafts whose latest edits are only on this device. */

import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { Card, Row, Tag, Text } from "@wardwave/ui";
import { type ReactNode, useCallback } from "react";
import { loadKeptDrafts, useKeptDrafts } from "./saving/kept-drafts";

export function DeviceDrafts(): ReactNode {
  const navigation = useNavigation();
  const { entries } = useKeptDrafts();
  useFocusEffect(useCallback(() => void loadKeptDrafts(), []));

  return entries.map(({ id, title, totals, onServer }) => (
    <Card key={id} onPress={() => navigation.navigate("Editor", { postingId: id })}>
      <Row spread>
        <Text variant="heading">{title.trim() || "Untitled list"}</Text>
        <Tag tone="changed" label={onServer ? "Unsent edits" : "Draft"} />
      </Row>
      <Text variant="small" color="muted">
        {totals} · only on this device
      </Text>
    </Card>
  ));
}
