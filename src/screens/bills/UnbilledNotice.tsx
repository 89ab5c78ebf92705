import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { getPresetPeriod } from '../../domain/billPeriods';
import { getMonth } from '../../domain/dates';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useToday } from '../../hooks/useToday';
import { formatMonthName } from '../../i18n/formatters';

export function UnbilledNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const period = getPresetPeriod('lastMonth', useToday());
  const { data: customerCount } = useLedgerQuery(['unbilledCustomerCount', period], services =>
    services.billBatches.countUnbilledCustomers(period),
  );
  if (!customerCount) {
    return null;
  }
  return (
    <RowCard>
      <LinkRow
        icon="receipt-text-outline"
        tone="warning"
        title={t('bills.unbilled.title', { month: formatMonthName(t, getMonth(period.toDate)) })}
        subtitle={t('bills.unbilled.message', { count: customerCount })}
        onPress={() => navigation.navigate('BillAll')}
        testID="unbilled-notice"
      />
    </RowCard>
  );
}
