/** A task on top of a screen: a bottom sheet on a phone, and a centred dialog on a desk. */

import { createContext, type ReactNode, use } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Column, Row } from "../basics/stacks";
import { Text } from "../basics/text";
import { IconButton } from "../controls/button";
import { useIsWide } from "../theme";
import { SPACE } from "../tokens";
import { confirm } from "./confirm";
import { Drawer } from "./drawer";
import { Overlay } from "./overlay";
import { Panel } from "./panel";

/** False under a screen that is not the one in view, whose sheets must not cover another. */
export const ScreenInView = createContext(true);

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** Something typed would be lost, so a dismissal asks first. */
  dirty?: boolean;
  wide?: boolean;
  children?: ReactNode;
}

const DISCARD = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  danger: true,
};

export function Sheet({
  open,
  onClose,
  title,
  subtitle,
  footer,
  dirty,
  wide,
  children,
}: SheetProps): ReactNode {
  const onDesk = useIsWide();
  if (!open || !use(ScreenInView)) return null;

  async function dismiss(): Promise<void> {
    if (!dirty || (await confirm(DISCARD))) onClose();
  }

  const Holder = onDesk ? Panel : Drawer;
  return (
    <Overlay label={title} onDismiss={dismiss}>
      <Holder maxWidth={wide ? 880 : 540} onDismiss={dismiss} draggable={!dirty}>
        <Row align="flex-start" style={styles.head}>
          <Column gap="none" grow style={styles.titles}>
            <Text variant="title" color="primary" role="heading" aria-level={2} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="muted">
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <IconButton icon="close" label="Close" onPress={dismiss} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        <Column style={footer ? styles.footer : styles.noFooter}>{footer}</Column>
      </Holder>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  titles: { paddingTop: SPACE.xs },
  scroller: { flexGrow: 0, flexShrink: 1 },
  body: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  footer: { padding: SPACE.md, paddingTop: SPACE.xs },
  noFooter: { height: SPACE.sm },
});
