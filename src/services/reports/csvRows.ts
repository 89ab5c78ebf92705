import type { TFunction } from 'i18next';

import type { HistoryRow } from '../../database/history';
import type { CsvRow } from '../../domain/csvExport';
import { formatFixedDecimal, toReadingText } from '../../domain/numberFormat';
import type { RecordType } from '../../domain/records';
import type { Due } from '../../domain/reports/dues';
import { joinDetails } from '../../i18n/formatters';
import { describeMilkType } from '../../i18n/recordText';

// Shift, litres, fat, SNF, CLR and rate.
const EMPTY_MILK_CELLS = Array<null>(6).fill(null);

export function buildRegisterHeader(t: TFunction): CsvRow {
  return [
    t('calendar.date'),
    t('reports.csv.number'),
    t('ledger.customer'),
    t('customers.fields.type'),
    t('ledger.shift'),
    t('ledger.litres'),
    t('ledger.readings.fatTenths'),
    t('ledger.readings.snfTenths'),
    t('ledger.readings.clrTenths'),
    t('ledger.rate'),
    t('ledger.amount'),
    t('reports.csv.details'),
  ];
}

export function buildRegisterRow(t: TFunction, record: HistoryRow<RecordType>): CsvRow {
  const customerCells = [record.date, record.customerNumber, record.customerName];
  const amount = formatFixedDecimal(record.amountPaise, 2);
  switch (record.recordType) {
    case 'milkEntry':
      return [
        ...customerCells,
        t(`ledger.entryKinds.${record.kind}`),
        t(`ledger.shifts.${record.shift}`),
        formatFixedDecimal(record.quantityCentilitres, 2),
        toReadingText(record.fatTenths),
        toReadingText(record.snfTenths),
        toReadingText(record.clrTenths),
        formatFixedDecimal(record.ratePaise, 2),
        amount,
        describeMilkType(t, record.milkType),
      ];
    case 'payment':
      return [
        ...customerCells,
        t(`ledger.paymentDirections.${record.direction}`),
        ...EMPTY_MILK_CELLS,
        amount,
        joinDetails(t(`ledger.paymentModes.${record.mode}`), record.note),
      ];
    case 'adjustment':
      return [
        ...customerCells,
        t(`ledger.adjustmentKinds.${record.kind}`),
        ...EMPTY_MILK_CELLS,
        amount,
        record.label,
      ];
  }
}

export function buildDuesHeader(t: TFunction): CsvRow {
  return [
    t('reports.csv.number'),
    t('ledger.customer'),
    t('customers.fields.phone'),
    t('customers.fields.type'),
    t('ledger.balance.toGet'),
    t('ledger.balance.toPay'),
    t('reports.csv.lastPayment'),
  ];
}

export function buildDueRow(t: TFunction, due: Due): CsvRow {
  const amount = formatFixedDecimal(Math.abs(due.receivablePaise), 2);
  const amountCells = due.receivablePaise > 0 ? [amount, null] : [null, amount];
  return [
    due.number,
    due.name,
    due.phone,
    t(`ledger.customerTypes.${due.type}`),
    ...amountCells,
    due.lastPaymentDate,
  ];
}
