import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { StackHeader } from '../../components/layout/Headers';
import { RowList } from '../../components/layout/RowList';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusMessage } from '../../components/states/StatusMessage';
import { type BillSummary, findNextUnsentBill } from '../../domain/bills/bill';
import { type BatchFilter, sumCurrentDues } from '../../domain/bills/billDraft';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { formatDateRange } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { MissingUpiIdNotice } from './MissingUpiIdNotice';
import { SendListRow } from './SendListRow';
import { SendProgressCard } from './SendProgressCard';
import { type BillChannel, useBillSender } from './useBillSender';

const CHANNELS: BillChannel[] = ['whatsApp', 'sms', 'pdf'];
const CHANNEL_ICONS: Record<BillChannel, IconName> = {
  whatsApp: 'whatsapp',
  sms: 'message-text-outline',
  pdf: 'file-document-outline',
};

const STATUS_FILTERS = ['all', 'unsent', 'unpaid'] as const;
type StatusFilter = (typeof STATUS_FILTERS)[number];
const STATUS_PREDICATES: Record<StatusFilter, (bill: BillSummary) => boolean> = {
  all: () => true,
  unsent: bill => bill.sentAt === null,
  unpaid: bill => bill.currentDuePaise > 0,
};

type ListProps = {
  bills: BillSummary[];
  filter: BatchFilter;
  channelControl: ReactNode;
  onSend: (billId: string) => void;
};

function SendList({ bills, filter, channelControl, onSend }: ListProps): ReactNode {
  const { t } = useTranslation();
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const labels = {
    all: t('common.all'),
    unsent: t('bills.sendList.unsent'),
    unpaid: t('bills.statuses.unpaid'),
  };
  const header = (
    <View style={styles.header}>
      <SendProgressCard bills={bills} filter={filter} />
      {sumCurrentDues(bills).buyer > 0 && <MissingUpiIdNotice />}
      {channelControl}
      <ChipRow>
        {STATUS_FILTERS.map(value => (
          <Chip
            key={value}
            label={labels[value]}
            isSelected={value === statusFilter}
            onPress={() => setStatusFilter(value)}
            testID={`show-${value}`}
          />
        ))}
      </ChipRow>
    </View>
  );
  return (
    <RowList
      data={bills.filter(STATUS_PREDICATES[statusFilter])}
      keyExtractor={bill => bill.id}
      ListEmptyComponent={
        <StatusMessage
          icon="check-all"
          tone="moneyIn"
          title={t('bills.sendList.noMatch')}
          testID="no-matching-bills"
        />
      }
      ListHeaderComponent={bills.length > 0 ? header : null}
      renderItem={({ item }) => <SendListRow bill={item} onSend={onSend} />}
    />
  );
}

/** The main button always offers the next unsent bill, so the owner resumes where they stopped. */
export function BillSendListScreen({ route }: ScreenProps<'BillSendList'>): ReactNode {
  const { t } = useTranslation();
  const filter = route.params;
  const title = t(
    filter.customerType === 'seller' ? 'payout.sendStatements' : 'bills.sendList.title',
  );
  const [channel, setChannel] = useState<BillChannel>('whatsApp');
  const sendMutation = useBillSender(channel);
  const billsQuery = useLedgerQuery(['batchBills', filter], services =>
    services.billBatches.listBatchBills(filter),
  );
  const nextBill = findNextUnsentBill(billsQuery.isSuccess ? billsQuery.data : []);
  const sendNextAction = nextBill && {
    icon: CHANNEL_ICONS[channel],
    label: t('bills.sendList.sendTo', { name: nextBill.customerName }),
    isLoading: sendMutation.isPending,
    onPress: () => sendMutation.mutate(nextBill.id),
    testID: 'send-next',
  };
  const channelControl = (
    <SegmentedControl
      label={t('bills.sendList.channel')}
      options={CHANNELS.map(value => ({ value, label: t(`bills.channels.${value}`) }))}
      value={channel}
      onChange={setChannel}
      testID="channel"
    />
  );
  return (
    <Screen primaryAction={sendNextAction}>
      <StackHeader title={title} subtitle={formatDateRange(t, filter.period)} />
      <QueryContent query={billsQuery} skeleton={<LoadingSkeleton cardHeights={[210, 48]} />}>
        {bills => (
          <SendList
            bills={bills}
            filter={filter}
            channelControl={channelControl}
            onSend={sendMutation.mutate}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: 8 } });
