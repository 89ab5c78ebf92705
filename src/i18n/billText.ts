import type { TFunction } from 'i18next';

import { formatBillNumber } from '../domain/bills/bill';
import {
  type BillStatement,
  findUpiRequest,
  type IssuedStatement,
  type MilkGroup,
} from '../domain/bills/billStatement';
import { summarizeStatement, type SummaryLine } from '../domain/bills/statementSummary';
import { getDefaultEntryKind } from '../domain/customer';
import type { LedgerDate } from '../domain/dates';
import { formatExactRupees, formatReading } from '../domain/numberFormat';
import type { TypedRecord } from '../domain/records';
import {
  formatDateRange,
  formatFullDate,
  formatLitres,
  formatShortDate,
  joinDetails,
} from './formatters';
import { describeMilkType, describeRecord } from './recordText';

/** `paise` is never negative: `operator` or the label gives the direction. */
export type LineText = { label: string; paise: number; operator?: '+' | '−'; caption?: string };

export type StatementText = {
  title: string;
  lines: LineText[];
  total: LineText;
  remainingAdvance: LineText | null;
};

/** "+ ₹4,290.00" */
export function formatLineAmount({ operator, paise }: LineText): string {
  return operator ? `${operator} ${formatExactRupees(paise)}` : formatExactRupees(paise);
}

/** "Milk · Cow · 71.5 L". When milk also went the other way, it says which way this milk went. */
export function describeMilkGroup(
  t: TFunction,
  { customer, records }: BillStatement,
  group: MilkGroup,
): string {
  const usualKind = getDefaultEntryKind(customer.type);
  const hasOtherKind = records.entries.some(entry => entry.kind !== usualKind);
  return joinDetails(
    hasOtherKind ? t(`bills.movements.${group.kind}`) : t('ledger.milk'),
    describeMilkType(t, group.milkType),
    formatLitres(t, group.centilitres),
  );
}

/** "Average fat 6.5 · Average SNF 8.5", or an empty string without readings. */
export function describeAverages(t: TFunction, group: MilkGroup): string {
  const { averageFatTenths, averageSnfTenths } = group;
  return joinDetails(
    averageFatTenths !== null && `${t('ledger.averageFat')} ${formatReading(averageFatTenths)}`,
    averageSnfTenths !== null && `${t('ledger.averageSnf')} ${formatReading(averageSnfTenths)}`,
  );
}

/** "Received by UPI · 30 Dec". A payment's note is the owner's own, and stays off the bill. */
export function describeMoneyRecord(t: TFunction, record: TypedRecord): string {
  return joinDetails(describeRecord(t, record).summary, formatShortDate(t, record.date));
}

function describeLine(
  t: TFunction,
  statement: BillStatement,
  line: SummaryLine,
): Pick<LineText, 'label' | 'caption'> {
  switch (line.type) {
    case 'balance':
      return { label: t(`bills.lines.${line.label}`) };
    case 'milk':
      return {
        label: describeMilkGroup(t, statement, line.group),
        caption: describeAverages(t, line.group),
      };
    case 'record':
      return { label: describeMoneyRecord(t, line.record) };
    case 'subtotal':
      return { label: `${t(`bills.movements.${line.kind}`)} (${line.recordCount})` };
  }
}

function getOperator(paise: number, lineIndex: number): LineText['operator'] {
  if (paise < 0) {
    return '−';
  }
  return lineIndex > 0 ? '+' : undefined;
}

export function describeStatement(t: TFunction, statement: BillStatement): StatementText {
  const { lines, total, remainingAdvancePaise } = summarizeStatement(statement);
  return {
    title: t(`bills.statement.titles.${statement.customer.type}`),
    lines: lines.map((line, lineIndex) => ({
      ...describeLine(t, statement, line),
      operator: getOperator(line.paise, lineIndex),
      paise: Math.abs(line.paise),
    })),
    total: { label: t(`bills.lines.${total.label}`), paise: Math.abs(total.paise) },
    remainingAdvance:
      remainingAdvancePaise === null
        ? null
        : { label: t('bills.lines.advanceRemaining'), paise: remainingAdvancePaise },
  };
}

function joinParagraphs(paragraphs: (string | null)[][]): string {
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function formatMessageLine(line: LineText): string {
  const label = line.caption ? `${line.label} (${line.caption})` : line.label;
  return `${label}: ${formatLineAmount(line)}`;
}

export function buildBillMessage(t: TFunction, statement: IssuedStatement): string {
  const { business, customer, period, bill } = statement;
  const { title, lines, total, remainingAdvance } = describeStatement(t, statement);
  const upiRequest = findUpiRequest(statement);
  return joinParagraphs([
    [t('bills.message.greeting', { name: customer.name })],
    [joinDetails(title, formatBillNumber(bill)), formatDateRange(t, period)],
    lines.map(formatMessageLine),
    [
      formatMessageLine(total),
      remainingAdvance && formatMessageLine(remainingAdvance),
      upiRequest && t('bills.message.upiId', { upiId: upiRequest.upiId }),
    ],
    [t('bills.message.thanks'), business.name],
  ]);
}

export function buildReminderMessage(
  t: TFunction,
  { business, customer }: Pick<BillStatement, 'business' | 'customer'>,
  today: LedgerDate,
): string {
  const amount = formatExactRupees(customer.receivablePaise);
  return joinParagraphs([
    [t('bills.message.greeting', { name: customer.name })],
    [
      t('bills.message.reminder', { amount, date: formatFullDate(t, today) }),
      business.upiId && t('bills.message.upiId', { upiId: business.upiId }),
    ],
    [t('bills.message.thanks'), business.name],
  ]);
}
