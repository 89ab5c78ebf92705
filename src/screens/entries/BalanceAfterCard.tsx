import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BalanceSummary } from '../../components/BalanceSummary';
import type { MovementKind } from '../../domain/balance';
import { addMovement } from '../../domain/balanceProjection';
import type { CustomerType } from '../../domain/customer';
import { parseAmountPaise } from '../../domain/inputParsers';
import { GAP } from '../../styles/metrics';
import { ResultCard } from './ResultCard';

type Props = {
  customerType: CustomerType;
  /** Excludes the record in the form, also when that is a saved one. */
  baseReceivablePaise: number;
  kind: MovementKind;
  amountText: string;
};

/** The balance that saving a payment or adjustment will leave. */
export function BalanceAfterCard({
  customerType,
  baseReceivablePaise,
  kind,
  amountText,
}: Props): ReactNode {
  const { t } = useTranslation();
  const amount = parseAmountPaise(amountText);
  const receivablePaise = addMovement(baseReceivablePaise, kind, amount.success ? amount.value : 0);
  return (
    <ResultCard tone="primary">
      <View accessible style={styles.row} testID="balance-after">
        <AppText variant="label" style={styles.label}>
          {t('entries.balanceAfter')}
        </AppText>
        <View style={styles.balance}>
          <BalanceSummary customer={{ type: customerType, receivablePaise }} />
        </View>
      </View>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  label: { flex: 1 },
  balance: { maxWidth: '55%' },
});
