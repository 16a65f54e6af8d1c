/** The frame of every screen. It keeps content clear of the notch, the home bar and the keyboard. */

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { Column, IconButton, SPACE, useColors, useIsWide } from "@wardwave/ui";
import { type ReactNode, use, useEffect, useMemo } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineBanner } from "./offline-banner";
import { PageHead, type PageHeadProps } from "./page-head";
import { PageBand, useManualRefresh } from "./page-layout";
import type { Read } from "./query-state";

const MAX_WIDTHS = { readable: 760, full: undefined };

export interface PageProps extends PageHeadProps {
  /** Stays under the title while the rest scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The screen's main read, which can be refreshed by hand and is dated when offline. */
  query?: Read;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  width?: keyof typeof MAX_WIDTHS;
  /** The second of two pages side by side, which leaves the window's title to the first. */
  pane?: boolean;
  children?: ReactNode;
}

export function Page({
  header,
  footer,
  query,
  scroll = true,
  width = "readable",
  pane,
  actions,
  children,
  ...head
}: PageProps): ReactNode {
  const navigation = useNavigation();
  const { hairline, primary } = useColors();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined && !wide;
  const manual = useManualRefresh(query);
  const band = useMemo<ViewStyle>(
    () => ({
      width: "100%",
      maxWidth: MAX_WIDTHS[width],
      alignSelf: "center",
      paddingHorizontal: wide ? SPACE.lg : SPACE.md,
    }),
    [width, wide],
  );

  useEffect(() => {
    if (!pane) navigation.setOptions({ title: head.title });
  }, [navigation, pane, head.title]);

  // A browser has no pull to refresh.
  const refreshButton = Platform.OS === "web" && query && !pane && (wide || !head.back) && (
    <IconButton
      icon="refresh"
      label="Refresh"
      disabled={manual.refreshing}
      onPress={manual.onRefresh}
    />
  );

  return (
    <View
      style={[
        styles.fill,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: aboveTabs ? 0 : insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!pane && <OfflineBanner query={query} />}
        <Column style={[band, styles.head]}>
          <PageHead
            {...head}
            actions={
              <>
                {refreshButton}
                {actions}
              </>
            }
          />
          {header}
        </Column>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={query && <RefreshControl {...manual} tintColor={primary} />}
            contentContainerStyle={[band, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>
            <PageBand value={band}>{children}</PageBand>
          </View>
        )}
        {footer ? (
          <View style={!aboveTabs && [styles.ruled, { borderColor: hairline }]}>
            <Column style={[band, styles.footer]}>{footer}</Column>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { paddingBottom: SPACE.sm },
  content: { gap: SPACE.sm, paddingBottom: SPACE.lg },
  ruled: { borderTopWidth: 1, paddingVertical: SPACE.xs },
  footer: { paddingVertical: SPACE.sm },
});
