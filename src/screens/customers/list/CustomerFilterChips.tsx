import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipFace, ChipRow } from '../../../components/Chip';
import { getOptionLabel, OptionPicker } from '../../../components/OptionPicker';
import { listRouteFilterOptions } from '../../../components/routeOptions';
import type { CustomerFilter, CustomerGroup } from '../../../domain/customers/customerList';
import { ALL_ROUTES, type Route } from '../../../domain/route';

type Props = {
  filter: CustomerFilter;
  routes: Route[];
  hasArchivedCustomers: boolean;
  onChange: (filter: CustomerFilter) => void;
};

export function CustomerFilterChips({
  filter,
  routes,
  hasArchivedCustomers,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const routeOptions = listRouteFilterOptions(t, routes);
  const hasRouteFilter = filter.routeFilter !== ALL_ROUTES;
  const routeLabel = hasRouteFilter
    ? getOptionLabel(routeOptions, filter.routeFilter)
    : t('ledger.route');

  function renderGroupChip(group: CustomerGroup, label: string): ReactNode {
    const isSelected = filter.group === group;
    return (
      <Chip
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...filter, group: isSelected ? 'all' : group })}
        testID={`filter-${group}`}
      />
    );
  }

  return (
    <ChipRow>
      {renderGroupChip('all', t('common.all'))}
      {renderGroupChip('buyer', t('ledger.customerGroups.buyer'))}
      {renderGroupChip('seller', t('ledger.customerGroups.seller'))}
      <OptionPicker
        label={t('ledger.route')}
        options={routeOptions}
        value={filter.routeFilter}
        onChange={routeFilter => onChange({ ...filter, routeFilter })}
        testID="filter-route"
      >
        <ChipFace label={routeLabel} isSelected={hasRouteFilter} hasDropdown />
      </OptionPicker>
      {(hasArchivedCustomers || filter.group === 'archived') &&
        renderGroupChip('archived', t('customers.archived'))}
    </ChipRow>
  );
}
