import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../../components/Card';
import { InlineNotice } from '../../../components/InlineNotice';
import { RowList } from '../../../components/layout/RowList';
import { LinkRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import type { Customer } from '../../../domain/customer';
import type { CustomerMonth } from '../../../domain/customers/customerMonth';
import type { LedgerMonth } from '../../../domain/dates';
import { GAP } from '../../../styles/metrics';
import { CustomerBills } from '../../bills/CustomerBills';
import { ScheduleRow } from '../../schedule/ScheduleRow';
import { BalanceHero } from './BalanceHero';
import { CustomerCalendar } from './CustomerCalendar';
import { LedgerFooterRows, LedgerLineRow } from './LedgerRows';
import { MonthSummary, type MonthView } from './MonthSummary';

type Props = {
  customer: Customer;
  customerMonth: CustomerMonth;
  onMonthChange: (month: LedgerMonth) => void;
};

export function CustomerLedger({ customer, customerMonth, onMonthChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState<MonthView>('ledger');
  const { id: customerId, type, status } = customer;
  const isLedgerView = view === 'ledger';
  const lines = isLedgerView ? customerMonth.lines : [];
  const scheduleRow = status === 'active' && <ScheduleRow customerId={customerId} />;

  function openAdjustment(): void {
    navigation.navigate('Adjustment', { customerId });
  }

  const header = (
    <>
      <View style={styles.section}>
        {status === 'archived' && (
          <InlineNotice
            icon="archive-outline"
            tone="warning"
            message={t('customers.detail.archivedNotice')}
          />
        )}
        <BalanceHero customer={customer} />
        {type === 'buyer' && scheduleRow && <RowCard>{scheduleRow}</RowCard>}
        <MonthSummary
          customerMonth={customerMonth}
          view={view}
          onMonthChange={onMonthChange}
          onViewChange={setView}
        />
        {!isLedgerView && <CustomerCalendar customer={customer} customerMonth={customerMonth} />}
        <CustomerBills customerId={customerId} month={customerMonth.month} />
      </View>
      {lines.length > 0 && (
        <SectionTitle
          title={t('customers.detail.ledger')}
          action={{
            label: t('customers.detail.addAdjustment'),
            onPress: openAdjustment,
            testID: 'add-adjustment',
          }}
        />
      )}
    </>
  );
  const footer = (
    <>
      {isLedgerView && <LedgerFooterRows customerType={type} customerMonth={customerMonth} />}
      <View style={styles.links}>
        <RowCard>
          {lines.length === 0 && (
            <LinkRow
              icon="basket-outline"
              title={t('customers.detail.addAdjustment')}
              subtitle={t('customers.detail.adjustmentHint')}
              onPress={openAdjustment}
              testID="add-adjustment"
            />
          )}
          {type === 'seller' && scheduleRow}
          <LinkRow
            icon="history"
            title={t('customers.detail.history')}
            onPress={() => navigation.navigate('History', { customerId })}
            testID="customer-history"
          />
        </RowCard>
      </View>
    </>
  );

  return (
    <RowList
      data={lines}
      keyExtractor={line => line.record.id}
      renderItem={({ item }) => <LedgerLineRow customerType={type} line={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({ section: { gap: GAP }, links: { marginTop: GAP } });
