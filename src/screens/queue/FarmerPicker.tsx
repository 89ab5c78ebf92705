import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomerAvatar } from '../../components/Badges';
import { LitreFigure } from '../../components/Figure';
import { BackHeader } from '../../components/layout/Headers';
import { RowList } from '../../components/layout/RowList';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { NoCustomerMatch } from '../../components/states/NoCustomerMatch';
import { StatusTag } from '../../components/StatusTag';
import { type Customer, matchesCustomerSearch } from '../../domain/customer';
import { type FarmerQueue, sumRecordedCentilitres } from '../../domain/rounds/queue';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { SCREEN_MARGIN } from '../../styles/metrics';

type SelectionProps = { queue: FarmerQueue; onSelect: (farmer: Customer) => void };

function FarmerRow({ queue, farmer, onSelect }: SelectionProps & { farmer: Customer }): ReactNode {
  const { t } = useTranslation();
  const centilitres = sumRecordedCentilitres(queue, farmer);
  const isPending = queue.pendingFarmers.some(({ id }) => id === farmer.id);
  return (
    <ListRow
      title={farmer.name}
      subtitle={t('ledger.customerNumber', { number: farmer.number })}
      tag={isPending && <StatusTag label={t('queue.pending')} tone="warning" />}
      leading={<CustomerAvatar name={farmer.name} />}
      trailing={centilitres > 0 && <LitreFigure centilitres={centilitres} color="moneyIn" />}
      onPress={() => onSelect(farmer)}
      testID={`farmer-${farmer.number}`}
    />
  );
}

type Props = SelectionProps & { autoFocus: boolean; onClose: () => void };

/** Every farmer, those who have not come first. */
export function FarmerPicker({ queue, autoFocus, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const pendingIds = new Set(queue.pendingFarmers.map(farmer => farmer.id));
  const otherFarmers = queue.farmers.filter(farmer => !pendingIds.has(farmer.id));
  const farmers = [...queue.pendingFarmers, ...otherFarmers].filter(farmer =>
    matchesCustomerSearch(farmer, searchText),
  );
  useAndroidBackButton(onClose);

  return (
    <Screen>
      <BackHeader title={t('queue.findFarmer')} onBack={onClose} />
      <View style={styles.search}>
        <SearchField
          autoFocus={autoFocus}
          placeholder={t('ledger.searchCustomers')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <RowList
        data={farmers}
        keyExtractor={farmer => farmer.id}
        renderItem={({ item }) => <FarmerRow queue={queue} farmer={item} onSelect={onSelect} />}
        ListEmptyComponent={<NoCustomerMatch />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});
