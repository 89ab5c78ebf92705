import type { TFunction } from 'i18next';

import { sumBy } from '../../../domain/arithmetic';
import type { MilkGroup } from '../../../domain/bills/billStatement';
import { groupBy } from '../../../domain/collections';
import { getMonth, type LedgerDate } from '../../../domain/dates';
import { READING_KEYS, type ReadingKey } from '../../../domain/entryPricing';
import { buildHtml, type Html, renderHeadingRow, renderRow } from '../../../domain/html';
import { type Shift, SHIFTS } from '../../../domain/milk';
import { formatExactAmount, formatFixedDecimal, toReadingText } from '../../../domain/numberFormat';
import type { MilkEntry } from '../../../domain/records';
import { sumCentilitres } from '../../../domain/reports/totals';
import { formatShortDate } from '../../../i18n/formatters';

const NO_VALUE = '–';

/** A longer period is split by month, so that no pair of columns crosses a page break. */
const MAX_BLOCK_DAY_COUNT = 40;

/** `renderCell` receives one day's entries, and `renderTotal` those of the whole table. */
type Column = {
  heading: string;
  renderCell: (entries: MilkEntry[]) => Html[] | string;
  renderTotal?: (entries: MilkEntry[]) => string;
};

function formatLitreTotal(entries: MilkEntry[]): string {
  return formatFixedDecimal(sumCentilitres(entries), 2);
}

function formatAmountTotal(entries: MilkEntry[]): string {
  return formatExactAmount(sumBy(entries, entry => entry.amountPaise));
}

function filterByShift(entries: MilkEntry[], shift: Shift): MilkEntry[] {
  return entries.filter(entry => entry.shift === shift);
}

function listUsedShifts({ entries }: MilkGroup): Shift[] {
  return SHIFTS.filter(shift => entries.some(entry => entry.shift === shift));
}

function listUsedReadings({ entries }: MilkGroup): ReadingKey[] {
  return READING_KEYS.filter(key => entries.some(entry => entry[key] !== null));
}

function renderLines(texts: string[]): Html[] {
  return texts.map(text => buildHtml`<div>${text}</div>`);
}

/** Has one line for each of the shift's entries. */
function createEntryColumn(
  heading: string,
  shift: Shift,
  formatEntry: (entry: MilkEntry) => string,
): Column {
  return {
    heading,
    renderCell: entries => renderLines(filterByShift(entries, shift).map(formatEntry)),
  };
}

function createLitreColumn(heading: string, shift: Shift): Column {
  return {
    heading,
    renderCell(entries) {
      const texts = filterByShift(entries, shift).map(entry => formatLitreTotal([entry]));
      return texts.length > 0 ? renderLines(texts) : NO_VALUE;
    },
    renderTotal: entries => formatLitreTotal(filterByShift(entries, shift)),
  };
}

/** One rate, or each entry's in order when they differ within the day. */
function renderDayRates(entries: MilkEntry[]): Html[] {
  const rates = entries.map(entry => formatExactAmount(entry.ratePaise));
  return renderLines(new Set(rates).size === 1 ? [rates[0]] : rates);
}

function listDeliveryColumns(t: TFunction, group: MilkGroup): Column[] {
  return [
    ...listUsedShifts(group).map(shift => createLitreColumn(t(`ledger.shifts.${shift}`), shift)),
    { heading: t('ledger.rate'), renderCell: renderDayRates },
    {
      heading: t('ledger.amount'),
      renderCell: entries => (entries.length > 0 ? formatAmountTotal(entries) : ''),
      renderTotal: formatAmountTotal,
    },
  ];
}

function listCollectionColumns(t: TFunction, group: MilkGroup, shift: Shift): Column[] {
  return [
    createLitreColumn(t('ledger.litres'), shift),
    ...listUsedReadings(group).map(key =>
      createEntryColumn(
        t(`ledger.readings.${key}`),
        shift,
        entry => toReadingText(entry[key]) || NO_VALUE,
      ),
    ),
    createEntryColumn(t('ledger.rate'), shift, entry => formatExactAmount(entry.ratePaise)),
    {
      ...createEntryColumn(t('ledger.amount'), shift, entry =>
        formatExactAmount(entry.amountPaise),
      ),
      renderTotal: entries => formatAmountTotal(filterByShift(entries, shift)),
    },
  ];
}

function renderColumnHeadings(t: TFunction, columns: Column[]): Html {
  return renderHeadingRow([t('calendar.date'), ...columns.map(column => column.heading)]);
}

/** One row for each of `dates`, with or without milk, and then the row of their totals. */
function renderDayRows(
  t: TFunction,
  group: MilkGroup,
  columns: Column[],
  dates: LedgerDate[],
): Html[] {
  const entriesByDate = groupBy(group.entries, entry => entry.date);
  const dayRows = dates.map(date => {
    const cells = columns.map(column => column.renderCell(entriesByDate.get(date) ?? []));
    return renderRow([formatShortDate(t, date), ...cells]);
  });
  const entries = dates.flatMap(date => entriesByDate.get(date) ?? []);
  const totals = columns.map(column => column.renderTotal?.(entries) ?? '');
  return [...dayRows, renderHeadingRow([t('ledger.total'), ...totals])];
}

function renderTable(headingRows: Html[], rows: Html[]): Html {
  return buildHtml`<table class="grid days"><thead>${headingRows}</thead><tbody>${rows}</tbody></table>`;
}

/** Milk without readings: the days run down two columns. */
function renderDeliveryTables(t: TFunction, group: MilkGroup, dates: LedgerDate[]): Html[] {
  const columns = listDeliveryColumns(t, group);
  const headingRows = [renderColumnHeadings(t, columns)];
  const blocks =
    dates.length > MAX_BLOCK_DAY_COUNT ? [...groupBy(dates, getMonth).values()] : [dates];
  return blocks.map(blockDates => {
    const rows = renderDayRows(t, group, columns, blockDates);
    const splitIndex = Math.ceil(rows.length / 2);
    return buildHtml`<div class="columns">
      ${renderTable(headingRows, rows.slice(0, splitIndex))}
      ${renderTable(headingRows, rows.slice(splitIndex))}
    </div>`;
  });
}

/** Milk with readings: one wide table, whose headings repeat on each page. */
function renderCollectionTable(t: TFunction, group: MilkGroup, dates: LedgerDate[]): Html {
  const shifts = listUsedShifts(group);
  const columns = shifts.flatMap(shift => listCollectionColumns(t, group, shift));
  const columnSpan = columns.length / shifts.length;
  const shiftHeadings = shifts.map(
    shift =>
      buildHtml`<th class="shift" colspan="${columnSpan}">${t(`ledger.shifts.${shift}`)}</th>`,
  );
  return renderTable(
    [buildHtml`<tr><th></th>${shiftHeadings}</tr>`, renderColumnHeadings(t, columns)],
    renderDayRows(t, group, columns, dates),
  );
}

function hasReadings(group: MilkGroup): boolean {
  return listUsedReadings(group).length > 0;
}

export function countTableRows(group: MilkGroup, dates: LedgerDate[]): number {
  return hasReadings(group) ? dates.length : Math.ceil(dates.length / 2);
}

export function renderMilkTables(t: TFunction, group: MilkGroup, dates: LedgerDate[]): Html[] {
  return hasReadings(group)
    ? [renderCollectionTable(t, group, dates)]
    : renderDeliveryTables(t, group, dates);
}
