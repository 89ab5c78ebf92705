import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { InlineNotice } from '../../components/InlineNotice';
import { RowList } from '../../components/layout/RowList';
import { RecordRow } from '../../components/RecordRow';
import { SectionTitle } from '../../components/SectionTitle';
import { type BillStatement, listMoneyRecords } from '../../domain/bills/billStatement';
import type { LanguageCode } from '../../domain/business';
import { useToday } from '../../hooks/useToday';
import { formatDateTime, formatShortDate } from '../../i18n/formatters';
import { GAP } from '../../styles/metrics';
import { BillEntryRow } from './BillEntryRow';
import { BillSlip } from './BillSlip';
import { IssuedBillActions } from './IssuedBillActions';
import { MissingUpiIdNotice } from './MissingUpiIdNotice';

type Props = { statement: BillStatement; language: LanguageCode };

function StatementHeader({ statement, language }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { bill, customer, figures } = statement;
  const entryCount = statement.records.entries.length;
  return (
    <View style={styles.header}>
      {bill?.status === 'outdated' && (
        <InlineNotice icon="alert-outline" tone="warning" message={t('bills.detail.outdated')} />
      )}
      <BillSlip statement={statement} language={language} />
      {bill?.sentAt && (
        <InlineNotice
          icon="check-all"
          tone="neutral"
          message={t('bills.detail.sentAt', { time: formatDateTime(t, bill.sentAt, today) })}
        />
      )}
      {bill && <IssuedBillActions bill={bill} />}
      {customer.type === 'buyer' && figures.duePaise > 0 && <MissingUpiIdNotice />}
      {entryCount > 0 && (
        <View style={styles.entriesHeading}>
          <AppText role="heading" variant="subheading">
            {t('bills.statement.entries')}
          </AppText>
          <AppText variant="caption" color="muted">
            {entryCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

function MoneyRecords({ statement }: { statement: BillStatement }): ReactNode {
  const { t } = useTranslation();
  const records = listMoneyRecords(statement);
  if (records.length === 0) {
    return null;
  }
  return (
    <View style={styles.moneyRecords}>
      <SectionTitle title={t('bills.statement.moneyRecords')} />
      {records.map(record => (
        <RecordRow key={record.id} record={record} dateText={formatShortDate(t, record.date)} />
      ))}
    </View>
  );
}

/** The slip, and under it every record of the period. */
export function StatementList({ statement, language }: Props): ReactNode {
  return (
    <RowList
      data={statement.records.entries}
      keyExtractor={entry => entry.id}
      ListHeaderComponent={<StatementHeader statement={statement} language={language} />}
      ListFooterComponent={<MoneyRecords statement={statement} />}
      renderItem={({ item }) => <BillEntryRow entry={item} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP },
  entriesHeading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  moneyRecords: { paddingTop: GAP },
});
