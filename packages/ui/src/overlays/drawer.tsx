/** The panel that slides up from the bottom of a phone, as tall as its content allows. */

import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../theme";
import { SPACE } from "../tokens";
import { type PanelProps, Scrim } from "./panel";

const HANDLE_HEIGHT = 22;
const SLIDE = { duration: 200 };

export interface DrawerProps extends PanelProps {
  /** Whether a drag down closes it. */
  draggable: boolean;
}

export function Drawer({ maxWidth, onDismiss, draggable, children }: DrawerProps): ReactNode {
  const insets = useSafeAreaInsets();
  // The room shrinks when the keyboard opens.
  const [room, setRoom] = useState(useWindowDimensions().height);
  const maxHeight = room - insets.top - HANDLE_HEIGHT - SPACE.md;
  return (
    <>
      <Scrim onPress={onDismiss} />
      <View
        style={[styles.stage, { maxWidth }]}
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          enablePanDownToClose={draggable}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          handleComponent={Handle}
          backgroundComponent={Ground}
          onClose={onDismiss}
        >
          <BottomSheetView style={{ maxHeight, paddingBottom: insets.bottom }}>
            {children}
          </BottomSheetView>
        </BottomSheet>
      </View>
    </>
  );
}

function Handle(): ReactNode {
  const { outline } = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: outline }]} />
    </View>
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { background, hairline } = useColors();
  return (
    <View style={[style, styles.ground, { backgroundColor: background, borderColor: hairline }]} />
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, width: "100%", alignSelf: "center", pointerEvents: "box-none" },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grip: { width: 36, height: 4, borderRadius: 2 },
  ground: { borderTopWidth: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
});
