import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure, LitreFigure, MoneyFigure } from '../../components/Figure';
import { Stat, StatStrip } from '../../components/StatStrip';
import { toReadingText } from '../../domain/numberFormat';
import type { QueueTotals } from '../../domain/queue';

export function QueueTotalsStrip({ totals }: { totals: QueueTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatStrip>
      <Stat label={t('queue.farmers')}>
        <Figure value={totals.farmerCount} testID="queue-count" />
      </Stat>
      <Stat label={t('ledger.milk')}>
        <LitreFigure centilitres={totals.quantityCentilitres} testID="queue-litres" />
      </Stat>
      <Stat label={t('ledger.averageFat')}>
        <Figure value={toReadingText(totals.averageFatTenths) || '–'} testID="queue-fat" />
      </Stat>
      <Stat label={t('ledger.amount')}>
        <MoneyFigure paise={totals.amountPaise} testID="queue-amount" />
      </Stat>
    </StatStrip>
  );
}
