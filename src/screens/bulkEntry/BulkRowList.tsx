import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeypad } from '../../components/keypad/KeypadProvider';
import { RowList } from '../../components/layout/RowList';
import type { BulkRow } from '../../domain/bulkRow';
import type { DatedShift } from '../../domain/round';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { findSharedColumns } from './bulkFields';
import { ColumnHeader } from './BulkRowInputs';
import { BulkRowItem } from './BulkRowItem';
import type { BulkStore } from './bulkStore';
import { useFieldHandlers } from './useFieldHandlers';
import { useRevealActiveRow } from './useRevealActiveRow';

type Props = { store: BulkStore; round: DatedShift; rows: BulkRow[]; emptyMessage: ReactElement };

export function BulkRowList({ store, round, rows, emptyMessage }: Props): ReactNode {
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const handlers = useFieldHandlers(store, round, rows);
  const { listRef, onViewportLayout } = useRevealActiveRow(rows);
  const columns = findSharedColumns(rows);
  return (
    <>
      {columns && (
        <View style={styles.columns}>
          <ColumnHeader columns={columns} />
        </View>
      )}
      <View onLayout={onViewportLayout} style={styles.viewport}>
        <RowList
          ref={listRef}
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.rules.basis.pricingMode}
          renderItem={({ item }) => (
            <BulkRowItem store={store} rowKey={item.key} handlers={handlers} hasLabels={!columns} />
          )}
          ListEmptyComponent={emptyMessage}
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
