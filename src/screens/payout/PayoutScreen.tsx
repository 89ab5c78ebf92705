import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../components/buttons/AppButton';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent, QueryFallback } from '../../components/states/QueryContent';
import { showSuccessToast } from '../../components/toasts/showToast';
import type { CycleLength } from '../../domain/bills/billPeriods';
import { applyRecoveries, type PayoutLine, sumPayoutLines } from '../../domain/bills/payout';
import { formatRupees } from '../../domain/numberFormat';
import { PAYMENT_MODES, type PaymentMode } from '../../domain/records';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useToday } from '../../hooks/useToday';
import { requestChoice } from '../../stores/dialogStore';
import { type CycleSelection, CycleSelector, getDefaultSelection } from './CycleSelector';
import { PayoutList } from './PayoutList';
import { useRecoveries } from './useRecoveries';

function usePayAction(selection: CycleSelection, lines: PayoutLine[]): ButtonAction {
  const { t } = useTranslation();
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const payMutation = useLedgerMutation(
    (services, mode: PaymentMode) => services.payouts.recordPayout({ ...selection, mode, lines }),
    { onSuccess: () => showSuccessToast(t('payout.saved')) },
  );

  async function confirmPayout(): Promise<void> {
    closeKeypad();
    const { farmerCount, paidPaise } = sumPayoutLines(lines);
    const mode = await requestChoice({
      title: t('payout.confirmTitle', { count: farmerCount, amount: formatRupees(paidPaise) }),
      message: t('payout.confirmMessage'),
      choices: PAYMENT_MODES.map(value => ({ value, label: t(`ledger.paymentModes.${value}`) })),
    });
    if (mode) {
      await payMutation.mutate(mode);
    }
  }

  return {
    label: t('payout.pay'),
    isLoading: payMutation.isPending,
    onPress: confirmPayout,
    testID: 'record-payout',
  };
}

function PayoutForm({ lastCycleLength }: { lastCycleLength: CycleLength }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isKeypadOpen = useKeypad(keypad => keypad.activeFieldId !== null);
  const [selection, setSelection] = useState(getDefaultSelection(lastCycleLength, today));
  const { cycle } = selection;
  const sheetQuery = useLedgerQuery(['payoutSheet', cycle], services =>
    services.payouts.getSheet(cycle),
  );
  const pendingPayouts = sheetQuery.isSuccess ? sheetQuery.data.pendingPayouts : [];
  const form = useRecoveries(pendingPayouts);
  const payAction = usePayAction(selection, applyRecoveries(pendingPayouts, form.recoveries));
  useDiscardGuard(form.isDirty);

  return (
    <Screen
      primaryAction={
        pendingPayouts.length > 0 ? { ...payAction, isDisabled: !form.isValid } : undefined
      }
    >
      <StackHeader title={t('payout.title')} />
      {!isKeypadOpen && <CycleSelector {...selection} onChange={setSelection} />}
      <QueryContent query={sheetQuery} skeleton={<LoadingSkeleton cardHeights={[180]} />}>
        {sheet => <PayoutList sheet={sheet} cycle={cycle} form={form} />}
      </QueryContent>
    </Screen>
  );
}

export function PayoutScreen(): ReactNode {
  const { t } = useTranslation();
  const cycleLengthQuery = useLedgerQuery(['payoutCycleLength'], services =>
    services.payouts.getLastCycleLength(),
  );
  if (cycleLengthQuery.data) {
    return <PayoutForm lastCycleLength={cycleLengthQuery.data} />;
  }
  return (
    <Screen>
      <StackHeader title={t('payout.title')} />
      <QueryFallback
        query={cycleLengthQuery}
        skeleton={<LoadingSkeleton cardHeights={[84, 180]} />}
      />
    </Screen>
  );
}
