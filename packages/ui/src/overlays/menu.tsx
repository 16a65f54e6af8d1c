/** A short list of actions that opens beside the control that was pressed. */

import { type ReactNode, type RefObject, useRef, useState } from "react";
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type View,
  type ViewStyle,
} from "react-native";
import { Icon, type IconName } from "../basics/icon";
import { Column } from "../basics/stacks";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { IconButton } from "../controls/button";
import { useColors } from "../theme";
import { RADIUS, SPACE, TARGET } from "../tokens";
import { Overlay } from "./overlay";
import { Scrim } from "./panel";

const WIDTH = 264;

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  danger?: boolean;
  /** Set on every item of a menu that chooses one. */
  checked?: boolean;
  disabledReason?: string | null;
}

export interface MenuProps {
  label: string;
  /** Items that do not apply can be left as false. */
  items: readonly (MenuItem | false | null | undefined)[];
  icon?: IconName;
}

export function Menu({ label, items, icon = "dots-vertical" }: MenuProps): ReactNode {
  const { anchor, open, menu } = useMenu(label, items);
  return (
    <>
      <IconButton ref={anchor} icon={icon} label={label} onPress={open} />
      {menu}
    </>
  );
}

export interface MenuHandle {
  anchor: RefObject<View | null>;
  open: () => void;
  menu: ReactNode;
}

/** A menu for any control: give it `anchor` and `open`, and render `menu` beside it. */
export function useMenu(label: string, items: MenuProps["items"]): MenuHandle {
  const anchor = useRef<View>(null);
  const [shown, setShown] = useState(false);
  const [beside, setBeside] = useState<LayoutRectangle>();

  function open(): void {
    setBeside(undefined);
    setShown(true);
    anchor.current?.measureInWindow((x, y, width, height) => setBeside({ x, y, width, height }));
  }

  const menu = shown && (
    <Popover label={label} items={items} beside={beside} onClose={() => setShown(false)} />
  );
  return { anchor, open, menu };
}

interface PopoverProps extends MenuProps {
  beside: LayoutRectangle | undefined;
  onClose: () => void;
}

/** On whichever side of the anchor has more room. */
function usePlacement(anchor: LayoutRectangle | undefined): ViewStyle {
  const { width, height } = useWindowDimensions();
  if (!anchor) return { opacity: 0 };
  const fits = anchor.x + WIDTH <= width - SPACE.sm;
  const left = fits
    ? anchor.x
    : Math.max(SPACE.sm, Math.min(anchor.x + anchor.width, width - SPACE.sm) - WIDTH);
  const top = anchor.y + anchor.height + SPACE.xs;
  return top < height * 0.6
    ? { left, top, maxHeight: height - top - TARGET }
    : { left, bottom: height - anchor.y + SPACE.xs, maxHeight: anchor.y - TARGET };
}

function Popover({ label, items, beside, onClose }: PopoverProps): ReactNode {
  const { raised, outline } = useColors();
  const placement = usePlacement(beside);
  return (
    <Overlay label={label} onDismiss={onClose}>
      <Scrim clear onPress={onClose} />
      <ScrollView
        role="menu"
        style={[styles.menu, placement, { backgroundColor: raised, borderColor: outline }]}
      >
        {items.map((item) => item && <ItemRow key={item.label} item={item} onClose={onClose} />)}
      </ScrollView>
    </Overlay>
  );
}

function ItemRow({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactNode {
  const activeInk = item.danger ? "danger" : "text";
  const ink = item.disabledReason ? "muted" : activeInk;
  return (
    <Touchable
      role="menuitem"
      disabled={Boolean(item.disabledReason)}
      onPress={() => {
        onClose();
        item.onPress();
      }}
      style={styles.item}
    >
      {item.icon && <Icon name={item.icon} color={ink} />}
      <Column gap="none" grow>
        <Text variant={item.checked ? "strong" : "body"} color={ink}>
          {item.label}
        </Text>
        {item.disabledReason ? (
          <Text variant="small" color="muted">
            {item.disabledReason}
          </Text>
        ) : null}
      </Column>
      {item.checked && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: "absolute",
    width: WIDTH,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    boxShadow: "0 8px 28px rgba(0, 0, 0, 0.18)",
  },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
