import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useKeypad } from '../../components/keypad/KeypadProvider';
import type { BulkRow } from '../../domain/bulkRow';
import { findFieldRowIndex } from './bulkFields';

type RowRevealer = {
  listRef: RefObject<FlashListRef<BulkRow> | null>;
  /** For the view around the list, which shrinks when the keypad opens. */
  onViewportLayout: (event: LayoutChangeEvent) => void;
};

/** Scrolls the least distance that shows the row of the active field, mounted or not. */
export function useRevealActiveRow(rows: BulkRow[]): RowRevealer {
  const activeFieldId = useKeypad(keypad => keypad.activeFieldId);
  const listRef = useRef<FlashListRef<BulkRow>>(null);
  const viewportHeightRef = useRef(0);

  const revealActiveRow = useCallback(() => {
    const list = listRef.current;
    const layout = activeFieldId && list?.getLayout(findFieldRowIndex(rows, activeFieldId));
    if (!list || !layout) {
      return;
    }
    // In a viewport shorter than the row, its bottom edge is shown, because the inputs are there.
    const minOffset = layout.y + layout.height - viewportHeightRef.current;
    const offset = Math.max(Math.min(list.getAbsoluteLastScrollOffset(), layout.y), minOffset);
    list.scrollToOffset({ offset, animated: false });
  }, [activeFieldId, rows]);

  useEffect(revealActiveRow, [revealActiveRow]);

  function onViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    revealActiveRow();
  }

  return { listRef, onViewportLayout };
}
