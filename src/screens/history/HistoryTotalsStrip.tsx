import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure, LitreFigure, MoneyFigure } from '../../components/Figure';
import { Stat, StatGroup, StatStrip } from '../../components/StatStrip';
import { ENTRY_KINDS } from '../../domain/milk';
import type { HistoryFilter, HistoryTotals, HistoryType } from '../../domain/reports/history';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { MILK_LABEL_KEYS } from '../../i18n/recordText';

const MONEY_STATS = [
  { kind: 'received', types: ['all', 'payment'], labelKey: 'ledger.moneyIn', color: 'moneyIn' },
  { kind: 'paid', types: ['all', 'payment'], labelKey: 'ledger.moneyOut', color: 'moneyOut' },
  {
    kind: 'charge',
    types: ['adjustment'],
    labelKey: 'ledger.adjustmentKinds.charge',
    color: 'text',
  },
  {
    kind: 'credit',
    types: ['adjustment'],
    labelKey: 'ledger.adjustmentKinds.credit',
    color: 'text',
  },
] as const;

type StatsProps = { totals: HistoryTotals; type: HistoryType };

function MilkStats({ totals: { milk }, type }: StatsProps): ReactNode {
  const { t } = useTranslation();
  const stats = ENTRY_KINDS.filter(kind => milk[kind].quantityCentilitres > 0).map(kind => (
    <Stat key={kind} label={t(MILK_LABEL_KEYS[kind])}>
      <LitreFigure centilitres={milk[kind].quantityCentilitres} />
      {type === 'milkEntry' && <MoneyFigure paise={milk[kind].amountPaise} />}
    </Stat>
  ));
  return <StatGroup>{stats}</StatGroup>;
}

function MoneyStats({ totals: { amountsPaise }, type }: StatsProps): ReactNode {
  const { t } = useTranslation();
  const stats = MONEY_STATS.filter(({ types }) => types.some(statType => statType === type)).map(
    ({ kind, labelKey, color }) => (
      <Stat key={kind} label={t(labelKey)}>
        <MoneyFigure paise={amountsPaise[kind]} color={color} testID={`total-${kind}`} />
      </Stat>
    ),
  );
  return <StatGroup>{stats}</StatGroup>;
}

export function HistoryTotalsStrip({ filter }: { filter: HistoryFilter }): ReactNode {
  const { t } = useTranslation();
  const { type } = filter;
  const { data: totals, isSuccess } = useLedgerQuery(
    ['historyTotals', filter],
    services => services.history.getTotals(filter),
    { keepsPreviousData: true },
  );
  if (!isSuccess) {
    return null;
  }
  return (
    <StatStrip>
      {(type === 'all' || type === 'milkEntry') && <MilkStats totals={totals} type={type} />}
      <MoneyStats totals={totals} type={type} />
      {type === 'bill' && (
        <Stat label={t('history.types.bill')}>
          <Figure value={totals.billCount} />
        </Stat>
      )}
    </StatStrip>
  );
}
