import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../styles/metrics';
import { RowSeparator } from '../ListRow';

// By default FlashList anchors the visible row, which hides rows that a save adds above it.
const SCROLL_ANCHORING = { disabled: true };

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualized list inside the screen margin, with hairlines between its rows. */
export function RowList<Item>({ contentContainerStyle, ...listProps }: Props<Item>): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={RowSeparator}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...listProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
