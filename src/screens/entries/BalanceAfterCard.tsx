import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BalanceSummary } from '../../components/BalanceSummary';
import type { MovementKind } from '../../domain/balance';
import { addMovement } from '../../domain/balanceProjection';
import type { CustomerType } from '../../domain/customer';
import { parseAmountPaise } from '../../domain/inputParsers';
import { CARD_RADIUS, GAP } from '../../styles/metrics';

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
  const styles = useStyles();
  const amount = parseAmountPaise(amountText);
  const receivablePaise = addMovement(baseReceivablePaise, kind, amount.success ? amount.value : 0);
  return (
    <View accessible style={styles.card} testID="balance-after">
      <AppText variant="label" style={styles.label}>
        {t('entries.balanceAfter')}
      </AppText>
      <View style={styles.balance}>
        <BalanceSummary customer={{ type: customerType, receivablePaise }} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primarySoft,
  },
  label: { flex: 1 },
  balance: { maxWidth: '55%' },
}));
