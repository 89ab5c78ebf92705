import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineNotice } from '../../components/InlineNotice';
import { RowList } from '../../components/layout/RowList';
import { RecordRow } from '../../components/RecordRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { BillStatement } from '../../domain/billStatement';
import type { LanguageCode } from '../../domain/business';
import { mergeRecords } from '../../domain/records';
import { useToday } from '../../hooks/useToday';
import { formatDateTime, formatShortDate } from '../../i18n/formatters';
import { GAP } from '../../styles/metrics';
import { BillSlip } from './BillSlip';
import { IssuedBillActions } from './IssuedBillActions';

type Props = { statement: BillStatement; language: LanguageCode };

function StatementHeader({ statement, language }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { bill } = statement;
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
      <SectionTitle title={t('bills.statement.entries')} />
    </View>
  );
}

/** The slip, and under it every record of the period. */
export function StatementList({ statement, language }: Props): ReactNode {
  const { t } = useTranslation();
  const records = useMemo(() => mergeRecords(statement.records), [statement.records]);
  return (
    <RowList
      data={records}
      keyExtractor={record => record.id}
      ListHeaderComponent={<StatementHeader statement={statement} language={language} />}
      renderItem={({ item }) => (
        <RecordRow record={item} dateText={formatShortDate(t, item.date)} />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: GAP } });
