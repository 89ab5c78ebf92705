import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LitreFigure, MoneyFigure } from '../../components/Figure';
import { MOVEMENT_BADGES } from '../../components/ledgerIcons';
import { IconStat, StatGrid } from '../../components/StatStrip';
import type { DayTotals } from '../../domain/rounds/roundProgress';

export function DayTotalsCard({ totals }: { totals: DayTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatGrid>
      <IconStat {...MOVEMENT_BADGES.purchase} label={t('ledger.milkBought')}>
        <LitreFigure centilitres={totals.boughtCentilitres} size="medium" testID="today-bought" />
      </IconStat>
      <IconStat {...MOVEMENT_BADGES.sale} label={t('ledger.milkSold')}>
        <LitreFigure centilitres={totals.soldCentilitres} size="medium" testID="today-sold" />
      </IconStat>
      <IconStat {...MOVEMENT_BADGES.received} label={t('ledger.moneyIn')}>
        <MoneyFigure paise={totals.receivedPaise} size="medium" testID="today-received" />
      </IconStat>
      <IconStat {...MOVEMENT_BADGES.paid} label={t('ledger.moneyOut')}>
        <MoneyFigure paise={totals.paidPaise} size="medium" testID="today-paid" />
      </IconStat>
    </StatGrid>
  );
}
