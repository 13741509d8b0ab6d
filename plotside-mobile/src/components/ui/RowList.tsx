import { spacing } from '@plotside/core/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface RowListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Content above the rows, which scrolls with them. */
  header?: ReactNode;
  empty?: ReactElement;
  onEndReached?(): void;
}

/** A virtualised card of rows that fills its parent. */
export function RowList<Item>({
  items,
  getKey,
  renderRow,
  header,
  empty,
  onEndReached,
}: RowListProps<Item>): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.page, paddingBottom: spacing.page }}
      ListHeaderComponent={header ? <View className="gap-3 pb-3 pt-1">{header}</View> : null}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => {
        const topClasses = index === 0 ? 'rounded-t-card' : 'border-t border-divider';
        const bottomClasses = index === items.length - 1 ? 'rounded-b-card' : '';
        return (
          <View className={`overflow-hidden bg-card ${topClasses} ${bottomClasses}`}>
            {renderRow(item)}
          </View>
        );
      }}
    />
  );
}
