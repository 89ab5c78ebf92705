import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '../../components/ads/AdBanner';
import { AppButton } from '../../components/buttons/AppButton';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import { getMonth, getMonthRange } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/screenParams';
import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { getPeriodRange, type HistoryFormValues } from './historyPeriods';
import { useHistory } from './useHistory';

function EmptyHistory({
  isFiltered,
  onClearFilters,
}: {
  isFiltered: boolean;
  onClearFilters: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isFiltered) {
    return (
      <StatusPage
        icon="filter-outline"
        title={t('history.noMatch')}
        message={t('history.noMatchHint')}
      >
        <AppButton
          label={t('history.showEverything')}
          onPress={onClearFilters}
          testID="clear-history-filters"
          variant="secondary"
        />
      </StatusPage>
    );
  }
  return (
    <StatusPage icon="history" title={t('history.empty')} message={t('history.emptyHint')}>
      <AppButton
        label={t('history.openToday')}
        onPress={() => navigation.navigate('Home', { screen: 'Today' }, { pop: true })}
      />
    </StatusPage>
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const form = useForm<HistoryFormValues>({
    defaultValues: {
      period: 'thisMonth',
      type: 'all',
      ...getMonthRange(getMonth(today)),
      toDate: today,
    },
  });
  const values = form.watch();
  const customerId = route.params.customerId ?? null;
  const filter = { ...getPeriodRange(values, today), type: values.type, customerId };
  const historyQuery = useHistory(filter);
  const isFiltered = values.period !== 'allDates' || values.type !== 'all' || customerId !== null;

  function clearFilters(): void {
    form.reset({ ...values, period: 'allDates', type: 'all' });
    navigation.setParams({ customerId: undefined });
  }

  function loadNextPage(): void {
    if (historyQuery.hasNextPage && !historyQuery.isFetching) {
      historyQuery.fetchNextPage();
    }
  }

  return (
    <Screen>
      <StackHeader title={t('history.title')} />
      <HistoryFilters form={form} customerId={customerId} />
      <View style={styles.results}>
        <QueryContent query={historyQuery}>
          {items =>
            items.length > 0 ? (
              <HistoryList filter={filter} items={items} onEndReached={loadNextPage} />
            ) : (
              <EmptyHistory isFiltered={isFiltered} onClearFilters={clearFilters} />
            )
          }
        </QueryContent>
      </View>
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 } });
