import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconAction } from '../../components/buttons/IconAction';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { getOptionLabel } from '../../components/OptionPicker';
import { listRouteFilterOptions } from '../../components/routeOptions';
import { QueryFallback } from '../../components/states/QueryContent';
import { type BulkRowState, getInvalidField } from '../../domain/rounds/bulkRow';
import type { RoundKey } from '../../domain/rounds/round';
import type { Route } from '../../domain/route';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { formatShortDate, joinDetails } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import type { BulkRound } from '../../services/rounds/bulkRound';
import { getFieldId } from './bulkFields';
import { BulkFooter } from './BulkFooter';
import { BulkRowList } from './BulkRowList';
import { createBulkStore } from './bulkStore';
import { BulkToolbar, NoRowsMessage } from './BulkToolbar';
import { NO_ROW_FILTER } from './rowFilter';

type HeaderProps = PropsWithChildren<{ round: RoundKey; shiftRoutes: Route[] }>;

function BulkHeader({ round, shiftRoutes, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const routeName = getOptionLabel(listRouteFilterOptions(t, shiftRoutes), round.routeFilter);
  const shiftName = t(`ledger.shifts.${round.shift}`);
  const subtitle = joinDetails(
    routeName !== shiftName && routeName,
    shiftName,
    formatShortDate(t, round.date),
  );
  return (
    <StackHeader title={t('bulkEntry.title')} subtitle={subtitle}>
      {children}
    </StackHeader>
  );
}

function BulkEntryForm({ round, bulkRound }: { round: RoundKey; bulkRound: BulkRound }): ReactNode {
  const { t } = useTranslation();
  const focusField = useKeypad(keypad => keypad.focusField);
  const [store] = useState(() => createBulkStore(bulkRound.rows));
  const [filter, setFilter] = useState(NO_ROW_FILTER);
  const rows = useStore(store, state => state.rows);
  const isSearchOpen = filter.searchText !== null;

  useEffect(() => store.getState().replaceRows(bulkRound.rows), [store, bulkRound.rows]);

  function focusInvalidField(state: BulkRowState): void {
    setFilter(NO_ROW_FILTER);
    focusField(getFieldId(state.row, getInvalidField(state)));
  }

  return (
    <Screen
      footer={<BulkFooter store={store} round={round} onInvalidRowPress={focusInvalidField} />}
    >
      <BulkHeader round={round} shiftRoutes={bulkRound.shiftRoutes}>
        <IconAction
          icon={isSearchOpen ? 'magnify-close' : 'magnify'}
          label={t(isSearchOpen ? 'bulkEntry.closeSearch' : 'common.search')}
          onPress={() => setFilter({ ...filter, searchText: isSearchOpen ? null : '' })}
          testID="toggle-search"
        />
      </BulkHeader>
      <BulkToolbar rows={rows} filter={filter} onFilterChange={setFilter} />
      <BulkRowList
        store={store}
        round={round}
        filter={filter}
        emptyMessage={<NoRowsMessage filter={filter} onFilterChange={setFilter} />}
      />
    </Screen>
  );
}

export function BulkEntryScreen({ route }: ScreenProps<'BulkEntry'>): ReactNode {
  const round = route.params;
  const query = useLedgerQuery(['bulkRound', round], services =>
    services.bulkEntry.getRound(round),
  );
  if (query.data && !query.error) {
    return <BulkEntryForm round={round} bulkRound={query.data} />;
  }
  return (
    <Screen>
      <BulkHeader round={round} shiftRoutes={[]} />
      <QueryFallback query={query} />
    </Screen>
  );
}
