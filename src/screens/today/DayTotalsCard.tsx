import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badges';
import { Card } from '../../components/Card';
import { LitreFigure, MoneyFigure } from '../../components/Figure';
import { MOVEMENT_BADGES } from '../../components/ledgerIcons';
import type { MovementKind } from '../../domain/balance';
import type { DayTotals } from '../../domain/roundProgress';

type CellProps = PropsWithChildren<{ kind: MovementKind; label: string }>;

function TotalCell({ kind, label, children }: CellProps): ReactNode {
  return (
    <View accessible style={styles.cell}>
      <IconBadge {...MOVEMENT_BADGES[kind]} />
      <View style={styles.text}>
        {children}
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function DayTotalsCard({ totals }: { totals: DayTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <TotalCell kind="purchase" label={t('ledger.milkBought')}>
        <LitreFigure centilitres={totals.boughtCentilitres} size="medium" testID="today-bought" />
      </TotalCell>
      <TotalCell kind="sale" label={t('ledger.milkSold')}>
        <LitreFigure centilitres={totals.soldCentilitres} size="medium" testID="today-sold" />
      </TotalCell>
      <TotalCell kind="received" label={t('ledger.moneyIn')}>
        <MoneyFigure paise={totals.receivedPaise} size="medium" testID="today-received" />
      </TotalCell>
      <TotalCell kind="paid" label={t('ledger.moneyOut')}>
        <MoneyFigure paise={totals.paidPaise} size="medium" testID="today-paid" />
      </TotalCell>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  // A cell whose figure needs more than half of the card takes a row of its own.
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minWidth: '50%',
    maxWidth: '100%',
    paddingRight: 4,
  },
  text: { flexShrink: 1 },
});
