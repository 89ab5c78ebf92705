import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/buttons/AppButton';
import { RowCard } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { LinkRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { NoCustomerMatch } from '../../components/states/NoCustomerMatch';
import { StatusMessage } from '../../components/states/StatusMessage';
import type { BulkRow } from '../../domain/rounds/bulkRow';
import { isPriceMissing } from '../../domain/rounds/bulkSummary';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { filterRows, NO_ROW_FILTER, type RowFilter, STATUS_FILTERS } from './rowFilter';

type FilterProps = { filter: RowFilter; onFilterChange: (filter: RowFilter) => void };

function MissingPriceNotice({ row }: { row: BulkRow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screenName = row.rules.basis.pricingMode === 'chart' ? 'RateCharts' : 'Prices';
  return (
    <RowCard>
      <LinkRow
        icon="tag-outline"
        tone="warning"
        title={t('bulkEntry.missingPrice.title')}
        subtitle={t('bulkEntry.missingPrice.message')}
        onPress={() => navigation.navigate(screenName)}
        testID="set-prices"
      />
    </RowCard>
  );
}

/** While the keypad is open, only a search stays, so that the rows have the remaining height. */
export function BulkToolbar({
  rows,
  filter,
  onFilterChange,
}: FilterProps & { rows: BulkRow[] }): ReactNode {
  const { t } = useTranslation();
  const isKeypadOpen = useKeypad(keypad => keypad.activeFieldId !== null);
  const unpricedRow = rows.find(isPriceMissing);
  return (
    <View style={styles.toolbar}>
      {filter.searchText !== null && (
        <SearchField
          autoFocus
          placeholder={t('ledger.searchCustomers')}
          value={filter.searchText}
          onChangeText={searchText => onFilterChange({ ...filter, searchText })}
        />
      )}
      {!isKeypadOpen && (
        <ChipRow>
          {STATUS_FILTERS.map(status => {
            const rowCount = filterRows(rows, { ...filter, status }).length;
            return (
              <Chip
                key={status}
                label={`${t(`bulkEntry.filters.${status}`)} ${rowCount}`}
                isSelected={status === filter.status}
                onPress={() => onFilterChange({ ...filter, status })}
                testID={`bulk-filter-${status}`}
              />
            );
          })}
        </ChipRow>
      )}
      {!isKeypadOpen && unpricedRow && <MissingPriceNotice row={unpricedRow} />}
    </View>
  );
}

export function NoRowsMessage({ filter, onFilterChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const resetButton = (
    <AppButton
      variant="secondary"
      label={t('bulkEntry.showAll')}
      onPress={() => onFilterChange(NO_ROW_FILTER)}
      testID="show-all-rows"
    />
  );
  if (filter.searchText || filter.status === 'all') {
    return <NoCustomerMatch>{resetButton}</NoCustomerMatch>;
  }
  return (
    <StatusMessage
      icon={filter.status === 'pending' ? 'check-all' : 'playlist-edit'}
      title={t(`bulkEntry.noRows.${filter.status}`)}
    >
      {resetButton}
    </StatusMessage>
  );
}

const styles = StyleSheet.create({ toolbar: { gap: 4, paddingHorizontal: SCREEN_MARGIN } });
