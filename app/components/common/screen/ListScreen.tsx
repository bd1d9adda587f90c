import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { SPACING } from '../../../constants/layout';
import { Column } from '../Stack';
import { StorageNotice } from '../StorageNotice';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenFrameProps {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, above the first item. */
  listHeader?: ReactNode;
  listFooter?: ReactElement;
  emptyState?: ReactElement;
  /** Enough items to fill the first viewport. */
  initialItemCount?: number;
  /** The space under each item. Use 0 for rows that join into one card. */
  itemGap?: number;
}

/** A Screen whose content is a virtualized list: only items near the viewport are mounted. */
export function ListScreen<Item>({
  items,
  getItemKey,
  renderItem,
  listHeader,
  listFooter,
  emptyState,
  initialItemCount = 8,
  itemGap = SPACING.stack,
  ...frameProps
}: ListScreenProps<Item>) {
  const renderCell = ({ item, index }: { item: Item; index: number }) => (
    <View style={{ paddingBottom: itemGap }}>{renderItem(item, index)}</View>
  );
  return (
    <ScreenFrame
      {...frameProps}
      renderScrollView={({ onScroll, spacer, paddingBottom, keyboardOffset }) => (
        <Animated.FlatList
          data={items}
          keyExtractor={getItemKey}
          renderItem={renderCell}
          ListHeaderComponent={
            <Column gap={SPACING.stack} style={{ paddingBottom: SPACING.stack }}>
              {spacer}
              <StorageNotice />
              {listHeader}
            </Column>
          }
          ListFooterComponent={listFooter}
          ListEmptyComponent={emptyState}
          initialNumToRender={initialItemCount}
          maxToRenderPerBatch={initialItemCount}
          windowSize={7}
          // Clipping a header that holds a focused field closes the keyboard on Android.
          removeClippedSubviews={false}
          onScroll={onScroll}
          scrollEventThrottle={16}
          renderScrollComponent={(scrollProps) => (
            <KeyboardAwareScrollView {...scrollProps} bottomOffset={keyboardOffset} />
          )}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
        />
      )}
    />
  );
}
