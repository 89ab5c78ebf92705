import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBalanceStatus } from '../domain/balance';
import type { Customer } from '../domain/customer';
import type { ColorName } from '../styles/colors';
import { AppText } from './AppText';
import { MoneyFigure } from './Figure';

export function getReceivableColor(receivablePaise: number): ColorName {
  if (receivablePaise === 0) {
    return 'text';
  }
  return receivablePaise > 0 ? 'moneyIn' : 'moneyOut';
}

type Props = { customer: Pick<Customer, 'type' | 'receivablePaise'> };

/** A customer's balance with its direction in words, for the end of a row. */
export function BalanceSummary({ customer: { type, receivablePaise } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <MoneyFigure paise={receivablePaise} color={getReceivableColor(receivablePaise)} />
      <AppText variant="caption" color="muted" align="right">
        {t(`ledger.balance.${getBalanceStatus(type, receivablePaise)}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'flex-end', maxWidth: '100%' } });
