import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useKeypad } from '../../components/keypad/KeypadProvider';
import type { BulkRow } from '../../domain/rounds/bulkRow';
import { findFieldRowIndex } from './bulkFields';
import type { RowFilter } from './rowFilter';

type RowScrolling = {
  listRef: RefObject<FlashListRef<BulkRow> | null>;
  /** Scrolls the least distance that shows the row of the active field, mounted or not. */
  revealActiveRow: () => void;
  /** Scrolls to the row before the first one that is pending or has a draft. */
  revealUnfinishedRows: () => void;
  /** For the view around the list, which shrinks when the keypad opens. */
  onViewportLayout: (event: LayoutChangeEvent) => void;
};

export function useRowScrolling(rows: BulkRow[], filter: RowFilter): RowScrolling {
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

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);
  useEffect(revealActiveRow, [revealActiveRow]);

  function revealUnfinishedRows(): void {
    const rowIndex = rows.findIndex(row => row.status === 'pending' || row.draft !== null);
    const layout = listRef.current?.getLayout(rowIndex - 1);
    if (layout) {
      listRef.current?.scrollToOffset({ offset: layout.y, animated: false });
    }
  }

  function onViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    revealActiveRow();
  }

  return { listRef, revealActiveRow, revealUnfinishedRows, onViewportLayout };
}
