import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { isEqual } from "es-toolkit";
import { type ReactElement, type Ref, useState } from "react";
import { RefreshControl, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { OverlaySpacer } from "./Overlay";
import { SPACING } from "./tokens";
import { useColors } from "./useColors";

/** LegendList ignores themed style sheets, so this is a plain object. */
export const LIST_STYLE = { flex: 1 };

interface Props<Item> {
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string;
  readonly renderItem: (item: Item) => ReactElement;
  readonly estimatedItemHeight: number;
  readonly emptyState: ReactElement;
  readonly header?: ReactElement;
  readonly footer?: ReactElement;
  readonly onRefresh: () => Promise<unknown>;
  readonly onEndReached?: () => void;
  readonly ref?: Ref<LegendListRef>;
}

/** A virtualized list of cards with pull to refresh. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  estimatedItemHeight,
  emptyState,
  header,
  footer,
  onRefresh,
  onEndReached,
  ref,
}: Props<Item>) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <LegendList
      ref={ref}
      data={items}
      // LegendList renders a row again only when its item or extraData changes.
      extraData={renderItem}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      estimatedItemSize={estimatedItemHeight}
      itemsAreEqual={isEqual}
      recycleItems
      style={LIST_STYLE}
      ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <View style={styles.item}>
          {footer}
          <OverlaySpacer />
        </View>
      }
      onEndReached={onEndReached}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.brand}
          colors={[colors.brand]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
