/** Another administrator's values beside the editor's own, after a save was refused as stale. */

import type { RivalEdit } from "@wardwave/core";
import { Column, Notice, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

export interface RivalNoticeProps {
  edits: RivalEdit[];
}

export function RivalNotice({ edits }: RivalNoticeProps): ReactNode {
  return (
    <Notice tone="changed" title="Not saved: someone else changed this">
      <ScrollView tabIndex={0} style={styles.values}>
        <Column gap="xs">
          {edits.map(({ label, theirs, yours }) => (
            <Text key={label} variant="small" color="changed">
              <Text variant="smallStrong" color="changed">
                {label}
              </Text>
              {yours === null
                ? `\nTheirs, which stays: ${theirs}`
                : `\nTheirs: ${theirs}\nYours: ${yours}`}
            </Text>
          ))}
        </Column>
      </ScrollView>
    </Notice>
  );
}

const styles = StyleSheet.create({ values: { maxHeight: 132 } });
