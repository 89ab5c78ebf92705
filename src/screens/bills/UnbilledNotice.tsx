import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { isSendingInProgress } from '../../domain/bills/bill';
import type { BatchFilter } from '../../domain/bills/billDraft';
import { getPresetPeriod } from '../../domain/bills/billPeriods';
import { type DateRange, getMonth } from '../../domain/dates';
import { ALL_ROUTES } from '../../domain/route';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useToday } from '../../hooks/useToday';
import { formatMonthName } from '../../i18n/formatters';

/** Leads back to the send list: Android can kill the app while WhatsApp is in front. */
function UnsentNotice({ period }: { period: DateRange }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: progress } = useLedgerQuery(['sendProgress', period], services =>
    services.billBatches.getSendProgress(period),
  );
  if (!progress || !isSendingInProgress(progress, today)) {
    return null;
  }
  const filter: BatchFilter = { period, customerType: 'all', routeFilter: ALL_ROUTES };
  return (
    <RowCard>
      <LinkRow
        icon="send-outline"
        title={t('bills.sendList.title')}
        subtitle={t('bills.sendList.progress', progress)}
        onPress={() => navigation.navigate('BillSendList', filter)}
        testID="unsent-notice"
      />
    </RowCard>
  );
}

/** The next step for last month's bills: to make them, or to finish sending them. */
export function UnbilledNotice({ customerType }: Pick<BatchFilter, 'customerType'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const period = getPresetPeriod('lastMonth', useToday());
  const { data: customerCount } = useLedgerQuery(
    ['unbilledCustomerCount', period, customerType],
    services => services.billBatches.countUnbilledCustomers(period, customerType),
  );
  if (customerCount === undefined) {
    return null;
  }
  if (customerCount === 0) {
    return <UnsentNotice period={period} />;
  }
  return (
    <RowCard>
      <LinkRow
        icon="receipt-text-outline"
        tone="warning"
        title={t('bills.unbilled.title', { month: formatMonthName(t, getMonth(period.toDate)) })}
        subtitle={t('bills.unbilled.message', { count: customerCount })}
        onPress={() => navigation.navigate('BillAll', { customerType })}
        testID="unbilled-notice"
      />
    </RowCard>
  );
}
