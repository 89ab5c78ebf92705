import type { TFunction } from 'i18next';

import type { EntryField } from '../domain/entryInput';
import { type NullableReading, READING_KEYS } from '../domain/entryPricing';
import type { MilkType } from '../domain/milk';
import { formatReading, formatRupees } from '../domain/numberFormat';
import type { TypedRecord } from '../domain/records';
import { formatLitres, joinDetails } from './formatters';

/** The label of a total of each kind of entry. */
export const MILK_LABEL_KEYS = { sale: 'ledger.milkSold', purchase: 'ledger.milkBought' } as const;

/** "Cow" or "Buffalo". Mixed milk is the default, and has no label. */
export function describeMilkType(t: TFunction, milkType: MilkType): string | null {
  return milkType === 'mixed' ? null : t(`ledger.milkTypes.${milkType}`);
}

/** "Fat 6.5 · SNF 8.5", or an empty string without readings. */
export function describeReadings(t: TFunction, reading: NullableReading): string {
  const details = READING_KEYS.map(key => {
    const tenths = reading[key];
    return tenths !== null && `${t(`ledger.readings.${key}`)} ${formatReading(tenths)}`;
  });
  return joinDetails(...details);
}

/** For example "2.5 L × ₹60" with the details "Morning · Cow". */
export function describeRecord(
  t: TFunction,
  record: TypedRecord,
): { summary: string; details: string } {
  switch (record.recordType) {
    case 'milkEntry':
      return {
        summary: `${formatLitres(t, record.quantityCentilitres)} × ${formatRupees(record.ratePaise)}`,
        details: joinDetails(
          t(`ledger.shifts.${record.shift}`),
          describeMilkType(t, record.milkType),
          describeReadings(t, record),
        ),
      };
    case 'payment':
      return {
        summary: t(`ledger.paymentTitles.${record.direction}.${record.mode}`),
        details: record.note ?? '',
      };
    case 'adjustment':
      return { summary: record.label, details: t(`ledger.adjustmentKinds.${record.kind}`) };
  }
}

const FIELD_LABEL_KEYS = {
  quantity: 'ledger.litres',
  fat: 'ledger.readings.fatTenths',
  snf: 'ledger.readings.snfTenths',
  clr: 'ledger.readings.clrTenths',
  rate: 'ledger.rate',
} as const;

export function getFieldLabel(t: TFunction, field: EntryField): string {
  return t(FIELD_LABEL_KEYS[field]);
}
