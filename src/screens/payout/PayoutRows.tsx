import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BillStatusTag } from '../../components/BillRow';
import { Card } from '../../components/Card';
import { MoneyFigure } from '../../components/Figure';
import { ListRow } from '../../components/ListRow';
import { isSamePeriod } from '../../domain/bills/billPeriods';
import {
  calculateAmountsForRecovery,
  getCarryOverPaise,
  getDeductionsPaise,
  type PayoutLine,
  type PendingPayout,
  type RecordedPayout,
} from '../../domain/bills/payout';
import type { DateRange } from '../../domain/dates';
import { formatDateRange, formatLitres, joinDetails } from '../../i18n/formatters';
import { GAP } from '../../styles/metrics';
import { AmountLine } from '../bills/AmountLine';
import { RecoveryField } from './RecoveryField';
import type { RecoveryForm } from './useRecoveries';

type FarmerCardProps = PropsWithChildren<{
  line: PayoutLine;
  cycle: DateRange;
  status: ReactNode;
  onPress: () => void;
}>;

/** `children` follow the milk and deduction lines. */
function FarmerCard({ line, cycle, status, onPress, children }: FarmerCardProps): ReactNode {
  const { t } = useTranslation();
  const { customer, period, totals, amounts } = line;
  const deductionsPaise = getDeductionsPaise(line);
  return (
    <Card style={styles.card}>
      <ListRow
        title={customer.name}
        subtitle={joinDetails(
          t('ledger.customerNumber', { number: customer.number }),
          !isSamePeriod(period, cycle) && formatDateRange(t, period),
        )}
        trailing={
          <>
            <MoneyFigure paise={amounts.paidPaise} isExact size="medium" color="primary" />
            {status}
          </>
        }
        onPress={onPress}
        testID={`payout-${customer.number}`}
      />
      <AmountLine
        label={joinDetails(t('ledger.milk'), formatLitres(t, totals.purchasedCentilitres))}
        paise={totals.purchase}
      />
      {deductionsPaise > 0 && (
        <AmountLine label={t('payout.deductions')} operator="−" paise={deductionsPaise} />
      )}
      {deductionsPaise < 0 && (
        <AmountLine label={t('payout.bonus')} operator="+" paise={-deductionsPaise} />
      )}
      {children}
    </Card>
  );
}

type PendingProps = {
  payout: PendingPayout;
  cycle: DateRange;
  form: RecoveryForm;
  onNext?: () => void;
};

export function PendingPayoutRow({ payout, cycle, form, onNext }: PendingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const builderParams = { customerId: payout.customer.id, period: payout.period };
  const { advancePaise, arrearsPaise, paidSincePaise } = payout.basis;
  const field = form.getField(payout);
  const amounts = calculateAmountsForRecovery(payout.basis, field.paise);
  const status = (
    <AppText variant="caption" color="muted" align="right">
      {t('payout.toPay')}
    </AppText>
  );
  return (
    <FarmerCard
      line={{ ...payout, amounts }}
      cycle={cycle}
      status={status}
      onPress={() => navigation.navigate('BillBuilder', builderParams)}
    >
      {arrearsPaise > 0 && (
        <AmountLine label={t('bills.lines.previousBalance')} operator="+" paise={arrearsPaise} />
      )}
      {paidSincePaise > 0 && (
        <AmountLine label={t('bills.lines.paidSince')} operator="−" paise={paidSincePaise} />
      )}
      {(advancePaise > 0 || field.errorText !== undefined) && (
        <RecoveryField
          payout={payout}
          remainingPaise={amounts.remainingAdvancePaise}
          form={form}
          onNext={onNext}
        />
      )}
    </FarmerCard>
  );
}

export function RecordedPayoutRow({
  payout,
  cycle,
}: {
  payout: RecordedPayout;
  cycle: DateRange;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recoveredPaise, remainingAdvancePaise } = payout.amounts;
  const carryOverPaise = getCarryOverPaise(payout.figures, payout.amounts);
  return (
    <FarmerCard
      line={payout}
      cycle={cycle}
      status={<BillStatusTag status={payout.bill.status} />}
      onPress={() => navigation.navigate('BillDetail', { billId: payout.bill.id })}
    >
      {carryOverPaise !== 0 && (
        <AmountLine
          label={t('payout.register.carryOver')}
          operator={carryOverPaise > 0 ? '+' : '−'}
          paise={Math.abs(carryOverPaise)}
        />
      )}
      {recoveredPaise > 0 && (
        <AmountLine label={t('bills.lines.advanceRecovered')} operator="−" paise={recoveredPaise} />
      )}
      {remainingAdvancePaise > 0 && (
        <AmountLine label={t('bills.lines.advanceRemaining')} paise={remainingAdvancePaise} />
      )}
    </FarmerCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, marginTop: GAP, paddingTop: 4 } });
