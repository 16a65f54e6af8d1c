/** The long list of a page. Only the rows in view are mounted. */

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import { LoadingState, SPACE } from "@wardwave/ui";
import { type ReactNode, type Ref, use, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { ListActivity } from "../platform/list-activity";
import { PageBand, useManualRefresh } from "./page-layout";
import { QueryState, type Read } from "./query-state";

export interface PageListProps<Item> extends FlashListProps<Item> {
  query?: Read & { loadMore?: () => void; isFetchingNextPage?: boolean };
  renderItem: ListRenderItem<Item>;
  /** Shown once the read has answered with nothing. */
  empty?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

// Otherwise a row that arrives at the top would be added out of sight.
const NO_ANCHOR = { disabled: true };

export function PageList<Item>({
  query,
  empty,
  renderItem,
  ...rest
}: PageListProps<Item>): ReactNode {
  const band = use(PageBand);
  const manual = useManualRefresh(query);
  const renderRow = useCallback<ListRenderItem<Item>>(
    (row) => <View style={[band, styles.row]}>{renderItem(row)}</View>,
    [band, renderItem],
  );

  return (
    <ListActivity>
      <FlashList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHOR}
        renderItem={renderRow}
        onEndReached={query?.loadMore}
        onEndReachedThreshold={1}
        ListHeaderComponentStyle={[band, styles.row]}
        ListFooterComponentStyle={band}
        ListEmptyComponent={
          <View style={band}>
            {query ? <QueryState query={query}>{() => empty}</QueryState> : empty}
          </View>
        }
        ListFooterComponent={query?.isFetchingNextPage ? LoadingState : null}
        contentContainerStyle={styles.content}
        {...(query && manual)}
        {...rest}
      />
    </ListActivity>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.sm },
  content: { paddingBottom: SPACE.md },
});
