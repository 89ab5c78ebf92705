import { makeStyles } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BillRow } from '../../components/BillRow';
import { RowList } from '../../components/layout/RowList';
import { RowSeparator } from '../../components/ListRow';
import { RecordRow } from '../../components/RecordRow';
import type { HistoryFilter } from '../../domain/reports/history';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../i18n/formatters';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { HistoryTotalsStrip } from './HistoryTotalsStrip';
import type { HistoryListItem } from './useHistory';

type Props = { filter: HistoryFilter; items: HistoryListItem[]; onEndReached: () => void };

function HistorySeparator({ leadingItem }: { leadingItem: HistoryListItem }): ReactNode {
  return leadingItem.recordType === 'totals' ? null : <RowSeparator />;
}

export function HistoryList({ filter, items, onEndReached }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const headerIndices = items.flatMap((item, index) =>
    item.recordType === 'dateHeader' ? [index] : [],
  );

  function renderItem({ item, target }: { item: HistoryListItem; target: string }): ReactElement {
    if (item.recordType === 'totals') {
      return <HistoryTotalsStrip filter={filter} />;
    }
    if (item.recordType === 'dateHeader') {
      // The sticky copy is drawn outside the list's padding.
      return (
        <View style={[styles.dateHeader, target === 'StickyHeader' && styles.stickyHeader]}>
          <AppText role="heading" variant="label" color="primary">
            {formatRelativeDate(t, item.date, today)}
          </AppText>
        </View>
      );
    }
    if (item.recordType === 'bill') {
      return <BillRow bill={item} showsCustomerName />;
    }
    return <RecordRow record={item} customerName={item.customerName} />;
  }

  return (
    <RowList
      data={items}
      getItemType={item => item.recordType}
      ItemSeparatorComponent={HistorySeparator}
      keyExtractor={item => item.id}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      renderItem={renderItem}
      stickyHeaderIndices={headerIndices}
      testID="history-list"
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dateHeader: { paddingTop: 14, paddingBottom: 8, backgroundColor: colors.background },
  stickyHeader: { paddingHorizontal: SCREEN_MARGIN },
}));
