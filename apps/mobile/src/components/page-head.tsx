/** The top of a page: the way back, an overline, the title and its actions. */

import { useNavigation } from "@react-navigation/native";
import { Column, IconButton, Row, SPACE, Text, useIsWide } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useLiveStatus } from "../data/live";

/** A title with more characters than this is set smaller. */
const LONG_TITLE = 24;

export interface PageHeadProps {
  title: string;
  overline?: string;
  /** Starts the overline with whether the screen is live. */
  live?: boolean;
  back?: boolean | (() => void);
  actions?: ReactNode;
}

export function PageHead({ title, overline, live, back, actions }: PageHeadProps): ReactNode {
  const navigation = useNavigation();
  const status = useLiveStatus();
  const above = [live && status, overline].filter(Boolean).join(" · ");
  return (
    <Row gap="none" style={[styles.head, back && styles.withBack, useIsWide() && styles.onDesk]}>
      {back && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={back === true ? navigation.goBack : back}
        />
      )}
      <Column gap="none" grow>
        {above ? (
          <Text variant="overline" numberOfLines={2}>
            {above}
          </Text>
        ) : null}
        <Text
          variant="title"
          color="primary"
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          style={title.length > LONG_TITLE && styles.longTitle}
        >
          {title}
        </Text>
      </Column>
      <Row>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: SPACE.md },
  onDesk: { paddingTop: SPACE.lg },
  withBack: { marginLeft: -12 },
  longTitle: { fontSize: 22, lineHeight: 28 },
});
