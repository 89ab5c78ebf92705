import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { RowCard } from '../../components/Card';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { RecordRow } from '../../components/RecordRow';
import { StatusMessage } from '../../components/states/StatusMessage';
import type { Customer } from '../../domain/customer';
import type { LedgerDate } from '../../domain/dates';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { formatWeekdayDate } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { CustomerSheetHeader } from './CustomerSheetHeader';
import { SheetFallback } from './SheetFallback';

function DayActions({ customer, date }: { customer: Customer; date: LedgerDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { customerId: customer.id, date };
  return (
    <ButtonRow>
      <AppButton
        icon="currency-inr"
        label={t('customers.detail.addPayment')}
        onPress={() => navigation.navigate('Payment', params)}
        testID="day-add-payment"
        variant="secondary"
      />
      {customer.status === 'active' && (
        <AppButton
          icon="plus"
          label={t('customers.detail.addMilk')}
          onPress={() => navigation.navigate('MilkEntry', params)}
          testID="day-add-milk"
        />
      )}
    </ButtonRow>
  );
}

export function CustomerDaySheet({ route }: ScreenProps<'CustomerDay'>): ReactNode {
  const { t } = useTranslation();
  const { customerId, date } = route.params;
  const query = useLedgerQuery(['customerDay', customerId, date], async services => ({
    customer: await services.customers.getCustomer(customerId),
    records: await services.records.listDayRecords(customerId, date),
  }));
  if (query.error || !query.data) {
    return <SheetFallback query={query} />;
  }
  const { customer, records } = query.data;
  return (
    <Sheet footer={<DayActions customer={customer} date={date} />}>
      <CustomerSheetHeader customer={customer} subtitle={formatWeekdayDate(t, date)} />
      <ScrollContent>
        {records.length === 0 ? (
          <StatusMessage icon="calendar-blank-outline" title={t('entries.day.empty')} />
        ) : (
          <RowCard>
            {records.map(record => (
              <RecordRow key={record.id} record={record} />
            ))}
          </RowCard>
        )}
      </ScrollContent>
    </Sheet>
  );
}
