/** FlashList recycles rows out of DOM order, which would break the editor's tab order. */

import type { ReactNode } from "react";
import { FlatList, type FlatListProps } from "react-native";

/** In viewport heights. The default of 21 would mount over 150 rows. */
const WINDOW_SIZE = 2;

export function RowList<Item>(props: FlatListProps<Item>): ReactNode {
  return <FlatList windowSize={WINDOW_SIZE} {...props} />;
}
