import type { TFunction } from 'i18next';

import { getDayOfMonth } from '../../domain/dates';
import type { EntryKind } from '../../domain/milk';
import type { MonthlyMilk, MonthReport } from '../../domain/reports/monthReport';
import type { MilkTotal } from '../../domain/reports/totals';
import {
  formatDateRange,
  formatFullDate,
  formatMonth,
  formatMonthName,
  formatShortMonthName,
} from '../../i18n/formatters';
import type { ChartData } from './ChartCard';

const DAY_LABEL_INTERVAL = 5;
const MONTH_LABEL_INTERVAL = 3;

function buildMilkSeries(
  t: TFunction,
  totals: Record<EntryKind, MilkTotal>[],
): ChartData['series'] {
  return [
    {
      label: t('ledger.milkBought'),
      color: 'chartSecondary',
      values: totals.map(total => total.purchase.quantityCentilitres),
    },
    {
      label: t('ledger.milkSold'),
      color: 'primary',
      values: totals.map(total => total.sale.quantityCentilitres),
    },
  ];
}

export function buildDailyMilkChart(t: TFunction, { month, days }: MonthReport): ChartData {
  return {
    unit: 'centilitres',
    title: formatMonthName(t, month),
    groups: days.map(({ date }) => {
      const day = getDayOfMonth(date);
      const hasLabel = day === 1 || day % DAY_LABEL_INTERVAL === 0;
      return { name: formatFullDate(t, date), axisLabel: hasLabel ? String(day) : undefined };
    }),
    series: buildMilkSeries(t, days),
  };
}

export function buildWeeklyMoneyChart(t: TFunction, { month, weeks }: MonthReport): ChartData {
  return {
    unit: 'paise',
    title: formatMonthName(t, month),
    groups: weeks.map(week => ({
      name: formatDateRange(t, week),
      axisLabel: `${getDayOfMonth(week.fromDate)}–${getDayOfMonth(week.toDate)}`,
    })),
    series: [
      {
        label: t('ledger.moneyIn'),
        color: 'moneyIn',
        values: weeks.map(week => week.paymentsPaise.received),
      },
      {
        label: t('ledger.moneyOut'),
        color: 'moneyOut',
        values: weeks.map(week => week.paymentsPaise.paid),
      },
    ],
  };
}

export function buildMonthlyMilkChart(t: TFunction, months: MonthlyMilk[]): ChartData {
  return {
    unit: 'centilitres',
    title: t('reports.lastTwelveMonths'),
    groups: months.map(({ month }, monthIndex) => ({
      name: formatMonth(t, month),
      axisLabel:
        (monthIndex + 1) % MONTH_LABEL_INTERVAL === 0 ? formatShortMonthName(t, month) : undefined,
    })),
    series: buildMilkSeries(t, months),
  };
}
