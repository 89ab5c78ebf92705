import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow } from '../../components/BillRow';
import { AppButton } from '../../components/buttons/AppButton';
import { RowCard } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LinkRow } from '../../components/ListRow';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import { useCustomer } from '../../hooks/ledgerQueries';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { formatDateRange } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import type { BillOverlap } from '../../services/bills/billService';
import { PeriodSelector } from './PeriodSelector';
import { StatementScreen } from './StatementScreen';
import { type PeriodForm, usePeriodForm } from './usePeriodForm';

function OverlapOptions({ overlap, form }: { overlap: BillOverlap; form: PeriodForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <InlineNotice
        message={
          overlap.unbilledPeriods.length > 0
            ? t('bills.errors.periodOverlap')
            : t('bills.builder.fullyBilled')
        }
      />
      <RowCard>
        {overlap.bills.map(bill => (
          <BillRow key={bill.id} bill={bill} />
        ))}
        {overlap.unbilledPeriods.map(period => (
          <LinkRow
            key={period.fromDate}
            icon="receipt-text-plus-outline"
            tone="warning"
            title={t('bills.builder.billRemaining')}
            subtitle={formatDateRange(t, period)}
            onPress={() => form.selectPeriod(period)}
            testID="bill-remaining-days"
          />
        ))}
      </RowCard>
    </ScrollContent>
  );
}

function EmptyPeriod({ form }: { form: PeriodForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusPage
      icon="calendar-remove-outline"
      title={t('bills.builder.emptyTitle')}
      message={t('bills.builder.emptyMessage', { period: formatDateRange(t, form.period) })}
      testID="empty-period"
    >
      {form.choice === 'lastMonth' && (
        <AppButton
          label={t('bills.periods.thisMonth')}
          onPress={() => form.selectChoice('thisMonth')}
          variant="secondary"
        />
      )}
    </StatusPage>
  );
}

export function BillBuilderScreen({ route }: ScreenProps<'BillBuilder'>): ReactNode {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const form = usePeriodForm(route.params.period);
  const customerQuery = useCustomer(customerId);
  const previewQuery = useLedgerQuery(['billPreview', customerId, form.period], services =>
    services.bills.previewBill(customerId, form.period),
  );
  const { data, isSuccess } = previewQuery;
  return (
    <StatementScreen
      title={t('bills.builder.title')}
      subtitle={customerQuery.data?.name}
      toolbar={<PeriodSelector form={form} />}
      statement={isSuccess && data.type === 'statement' ? data.statement : null}
      fallback={
        <QueryContent query={previewQuery} skeleton={<LoadingSkeleton cardHeights={[300]} />}>
          {preview =>
            preview.type === 'overlap' ? (
              <OverlapOptions overlap={preview.overlap} form={form} />
            ) : (
              <EmptyPeriod form={form} />
            )
          }
        </QueryContent>
      }
    />
  );
}
