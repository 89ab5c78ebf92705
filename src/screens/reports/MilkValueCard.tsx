import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/Badges';
import { getReceivableColor } from '../../components/BalanceSummary';
import { RowCard } from '../../components/Card';
import { MoneyFigure } from '../../components/Figure';
import { MOVEMENT_BADGES } from '../../components/ledgerIcons';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { ENTRY_KINDS, type EntryKind, type MilkType } from '../../domain/milk';
import type { MilkSummary, MonthReport } from '../../domain/reports/monthReport';
import { formatLitres, joinDetails } from '../../i18n/formatters';
import { describeReadings, MILK_LABEL_KEYS } from '../../i18n/recordText';

type ValueLine = { kind: EntryKind; summary: MilkSummary & { milkType?: MilkType } };

function describeAverages(t: TFunction, summary: MilkSummary): string {
  const { averageFatTenths: fatTenths, averageSnfTenths: snfTenths } = summary;
  return describeReadings(t, { fatTenths, snfTenths, clrTenths: null });
}

function ValueRow({ kind, summary }: ValueLine): ReactNode {
  const { t } = useTranslation();
  const { quantityCentilitres, amountPaise } = summary[kind];
  return (
    <ListRow
      title={joinDetails(
        t(MILK_LABEL_KEYS[kind]),
        summary.milkType && t(`ledger.milkTypes.${summary.milkType}`),
      )}
      subtitle={joinDetails(
        formatLitres(t, quantityCentilitres),
        kind === 'purchase' && describeAverages(t, summary),
      )}
      leading={<IconBadge {...MOVEMENT_BADGES[kind]} />}
      trailing={<MoneyFigure paise={amountPaise} />}
    />
  );
}

/** Milk sold against milk bought, with a line for each milk type. */
export function MilkValueCard({ report }: { report: MonthReport }): ReactNode {
  const { t } = useTranslation();
  const { milk, milkTypes, milkMarginPaise } = report;
  const summaries = milkTypes.length > 0 ? milkTypes : [milk];
  const lines = ENTRY_KINDS.flatMap(kind =>
    summaries
      .filter(summary => summary[kind].quantityCentilitres > 0)
      .map(summary => ({ kind, summary })),
  );
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('reports.value.title')} />
      <RowCard>
        {lines.map((line, lineIndex) => (
          <ValueRow key={lineIndex} {...line} />
        ))}
        {milk.sale.amountPaise > 0 && milk.purchase.amountPaise > 0 && (
          <ListRow
            title={t(milkMarginPaise < 0 ? 'reports.value.boughtMore' : 'reports.value.soldMore')}
            leading={<IconBadge icon="scale-balance" tone="neutral" />}
            trailing={
              <MoneyFigure paise={milkMarginPaise} color={getReceivableColor(milkMarginPaise)} />
            }
            testID="milk-margin"
          />
        )}
      </RowCard>
    </>
  );
}
