import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Figure, LitreFigure, MoneyFigure } from '../../components/Figure';
import { Stat, StatGroup } from '../../components/StatStrip';
import { toReadingText } from '../../domain/numberFormat';
import type { QueueTotals } from '../../domain/rounds/queue';

/** A card, because a `StatStrip` has the colour of the input fields above it. */
export function QueueTotalsCard({ totals }: { totals: QueueTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <StatGroup>
        <Stat label={t('queue.farmers')}>
          <Figure value={totals.farmerCount} testID="queue-count" />
        </Stat>
        <Stat label={t('ledger.milk')}>
          <LitreFigure centilitres={totals.quantityCentilitres} testID="queue-litres" />
        </Stat>
      </StatGroup>
      <StatGroup>
        <Stat label={t('ledger.averageFat')}>
          <Figure value={toReadingText(totals.averageFatTenths) || '–'} testID="queue-fat" />
        </Stat>
        <Stat label={t('ledger.amount')}>
          <MoneyFigure paise={totals.amountPaise} testID="queue-amount" />
        </Stat>
      </StatGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 8 },
});
