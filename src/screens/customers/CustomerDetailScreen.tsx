import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { getMonth, type LedgerMonth } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/screenParams';
import { CustomerActions } from './detail/CustomerActions';
import { CustomerHeader } from './detail/CustomerHeader';
import { CustomerLedger } from './detail/CustomerLedger';
import { useCustomerDetail } from './detail/useCustomerDetail';

const SKELETON_CARD_HEIGHTS = [156, 48, 60];

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<LedgerMonth | null>(null);
  const detailQuery = useCustomerDetail(route.params.customerId, selectedMonth ?? getMonth(today));
  const detail = detailQuery.data;
  return (
    <Screen footer={detail && <CustomerActions customer={detail.customer} />}>
      {detail ? <CustomerHeader {...detail} /> : <StackHeader title={t('ledger.customer')} />}
      <QueryContent
        query={detailQuery}
        skeleton={<LoadingSkeleton cardHeights={SKELETON_CARD_HEIGHTS} />}
      >
        {({ customer, customerMonth }) => (
          <CustomerLedger
            customer={customer}
            customerMonth={customerMonth}
            onMonthChange={setSelectedMonth}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
