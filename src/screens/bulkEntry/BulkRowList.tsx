import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useKeypad } from '../../components/keypad/KeypadProvider';
import { RowList } from '../../components/layout/RowList';
import type { DatedShift } from '../../domain/rounds/round';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { findSharedColumns } from './bulkFields';
import { ColumnHeader } from './BulkRowInputs';
import { BulkRowItem } from './BulkRowItem';
import type { BulkStore } from './bulkStore';
import { filterRows, type RowFilter } from './rowFilter';
import { useFieldHandlers } from './useFieldHandlers';
import { useRowScrolling } from './useRowScrolling';

type Props = { store: BulkStore; round: DatedShift; filter: RowFilter; emptyMessage: ReactElement };

export function BulkRowList({ store, round, filter, emptyMessage }: Props): ReactNode {
  const allRows = useStore(store, state => state.rows);
  const rows = useMemo(() => filterRows(allRows, filter), [allRows, filter]);
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const handlers = useFieldHandlers(store, round, rows);
  const scrolling = useRowScrolling(rows, filter);
  const columns = findSharedColumns(rows);
  return (
    <>
      {columns && (
        <View style={styles.columns}>
          <ColumnHeader columns={columns} />
        </View>
      )}
      <View onLayout={scrolling.onViewportLayout} style={styles.viewport}>
        <RowList
          ref={scrolling.listRef}
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.rules.basis.pricingMode}
          renderItem={({ item }) => (
            <BulkRowItem store={store} rowKey={item.key} handlers={handlers} hasLabels={!columns} />
          )}
          ListEmptyComponent={emptyMessage}
          // The active row grows when it shows an error or a rate field.
          onContentSizeChange={scrolling.revealActiveRow}
          onLoad={scrolling.revealUnfinishedRows}
          // Otherwise the focused input would be recycled for another customer's row.
          onScrollBeginDrag={closeKeypad}
          testID="bulk-rows"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 2 },
  viewport: { flex: 1 },
});
