import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKeypad } from '../../components/keypad/KeypadProvider';
import { RowList } from '../../components/layout/RowList';
import { StatusPage } from '../../components/states/StatusMessage';
import type { PayoutSheet, PendingPayout, RecordedPayout } from '../../domain/bills/payout';
import type { DateRange } from '../../domain/dates';
import { PendingPayoutRow, RecordedPayoutRow } from './PayoutRows';
import { PayoutSummary } from './PayoutSummary';
import { getRecoveryFieldId, type RecoveryForm } from './useRecoveries';

type Payout = PendingPayout | RecordedPayout;
type Props = { sheet: PayoutSheet; cycle: DateRange; form: RecoveryForm };

export function PayoutList({ sheet, cycle, form }: Props): ReactNode {
  const { t } = useTranslation();
  const { pendingPayouts, recordedPayouts, excludedCustomers } = sheet;
  const listRef = useRef<FlashListRef<Payout>>(null);
  const focusField = useKeypad(keypad => keypad.focusField);
  const activeFieldId = useKeypad(keypad => keypad.activeFieldId);
  const activeIndex = pendingPayouts.findIndex(
    payout => getRecoveryFieldId(payout) === activeFieldId,
  );
  const payouts = [...pendingPayouts, ...recordedPayouts];

  // The field is at the bottom of its row, so the row is aligned to the keypad's top edge.
  const revealActiveRow = useCallback(() => {
    if (activeIndex >= 0) {
      listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 1, viewOffset: 8 });
    }
  }, [activeIndex]);
  useEffect(revealActiveRow, [revealActiveRow]);

  // The next step after a payout, Send statements, is at the top of the list.
  const isFullyPaid = pendingPayouts.length === 0;
  useEffect(() => {
    if (isFullyPaid) {
      listRef.current?.scrollToTop();
    }
  }, [isFullyPaid]);

  function renderPayout({ item, index }: { item: Payout; index: number }) {
    if (!('basis' in item)) {
      return <RecordedPayoutRow payout={item} cycle={cycle} />;
    }
    const nextPayout = pendingPayouts.slice(index + 1).find(({ basis }) => basis.advancePaise > 0);
    return (
      <PendingPayoutRow
        payout={item}
        cycle={cycle}
        form={form}
        onNext={nextPayout && (() => focusField(getRecoveryFieldId(nextPayout)))}
      />
    );
  }

  if (payouts.length === 0) {
    const message =
      excludedCustomers.length > 0 ? t('payout.allExcluded') : t('payout.emptyMessage');
    return (
      <StatusPage
        icon="account-cash-outline"
        title={t('payout.emptyTitle')}
        message={message}
        testID="empty-payout"
      />
    );
  }
  return (
    <View onLayout={revealActiveRow} style={styles.container}>
      <RowList
        ref={listRef}
        data={payouts}
        ItemSeparatorComponent={null}
        keyExtractor={({ customer, period }) => `${customer.id}/${period.toDate}`}
        ListHeaderComponent={
          <PayoutSummary sheet={sheet} cycle={cycle} recoveries={form.recoveries} />
        }
        renderItem={renderPayout}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
