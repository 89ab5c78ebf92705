import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import { formatBillNumber } from '../../domain/bills/bill';
import type { IssuedStatement } from '../../domain/bills/billStatement';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { formatDateRange, joinDetails } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { StatementScreen } from './StatementScreen';

function CancelledBill({ statement: { bill, period } }: { statement: IssuedStatement }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const builderParams = { customerId: bill.customerId, period };
  return (
    <StatusPage
      icon="receipt-text-remove-outline"
      tone="neutral"
      title={t('bills.errors.cancelled')}
      message={joinDetails(formatBillNumber(bill), formatDateRange(t, period))}
      testID="cancelled-bill"
    >
      <AppButton
        label={t('bills.detail.regenerate')}
        onPress={() => navigation.dispatch(StackActions.replace('BillBuilder', builderParams))}
        variant="secondary"
      />
    </StatusPage>
  );
}

export function BillDetailScreen({ route }: ScreenProps<'BillDetail'>): ReactNode {
  const { t } = useTranslation();
  const { billId } = route.params;
  const statementQuery = useLedgerQuery(['billStatement', billId], services =>
    services.bills.getStatement(billId),
  );
  const { data, isSuccess } = statementQuery;
  return (
    <StatementScreen
      title={t('bills.bill')}
      subtitle={data?.customer.name}
      statement={isSuccess && !data.bill.isCancelled ? data : null}
      fallback={
        <QueryContent query={statementQuery} skeleton={<LoadingSkeleton cardHeights={[300]} />}>
          {statement => <CancelledBill statement={statement} />}
        </QueryContent>
      }
    />
  );
}
