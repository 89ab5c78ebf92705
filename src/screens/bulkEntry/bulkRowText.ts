import type { TFunction } from 'i18next';

import type { EntryField } from '../../domain/entryInput';
import { formatRupees } from '../../domain/numberFormat';
import { type BulkRow, type BulkRowState, getInvalidField } from '../../domain/rounds/bulkRow';
import { isRowDone } from '../../domain/rounds/round';
import { describeInputError } from '../../i18n/errorMessages';
import { formatLitres, formatRatePerLitre, joinDetails } from '../../i18n/formatters';
import { describeMilkType, getFieldLabel } from '../../i18n/recordText';
import { describeNoMilk } from '../../i18n/roundText';
import type { Tone } from '../../styles/colors';

/** Null for a customer's only milk, which needs no name. */
export function findMilkTypeLabel(t: TFunction, { customer, milkType }: BulkRow): string | null {
  const isOnlyMilk = customer.milks.every(milk => milk.milkType === milkType);
  return isOnlyMilk ? null : describeMilkType(t, milkType);
}

/** Names a field for screen readers: "Baban More · Fat". */
export function describeField(t: TFunction, state: BulkRowState, field: EntryField): string {
  return joinDetails(
    state.row.customer.name,
    findMilkTypeLabel(t, state.row),
    getFieldLabel(t, field),
    state.carriedFields.includes(field) && t('bulkEntry.carried.legend'),
  );
}

function describeRowError(t: TFunction, state: BulkRowState): string {
  const field = getInvalidField(state);
  const errorCode = state.input.errorCodes[field];
  if (errorCode === undefined) {
    return t(state.row.rules.basis.rateChart ? 'bulkEntry.noChartRate' : 'bulkEntry.noPrice');
  }
  return errorCode === 'required'
    ? t('bulkEntry.fieldRequired', { label: getFieldLabel(t, field) })
    : describeInputError(t, errorCode);
}

function describePrice(t: TFunction, { row, input, hasRateField, change }: BulkRowState): string {
  const ratePaise = input.ratePaise ?? 0;
  const amount = formatRupees(input.amountPaise ?? 0);
  if (input.readingFields.length > 0) {
    // An unchanged row has the Saved tag, which leaves no room for the rate.
    return joinDetails(change !== 'none' && formatRatePerLitre(t, ratePaise), amount);
  }
  const isOwnRate =
    ratePaise !== input.calculatedRatePaise ||
    row.customer.milks.some(
      milk => milk.milkType === row.milkType && milk.customRatePaise === ratePaise,
    );
  const rate = formatRupees(ratePaise);
  return joinDetails(amount, isOwnRate && !hasRateField && t('bulkEntry.ownRate', { rate }));
}

/** The line under the customer's name: an error, the amount, or why there is no milk. */
export function describeRow(t: TFunction, state: BulkRowState): string {
  if (state.change === 'invalid') {
    return describeRowError(t, state);
  }
  if (state.hasMilk) {
    return describePrice(t, state);
  }
  const isUntouched = state.row.status === 'pending' && state.change === 'none';
  return isUntouched ? t('today.status.pending') : describeNoMilk(t, state.row);
}

export function findRowTag(
  t: TFunction,
  { row, input, change }: BulkRowState,
): { label: string; tone: Tone } | null {
  if (change === 'none' && isRowDone(row)) {
    return { label: t('bulkEntry.filters.saved'), tone: 'moneyIn' };
  }
  if (change === 'update' || change === 'delete') {
    const savedCentilitres = row.entries[0].quantityCentilitres;
    const label =
      savedCentilitres === input.quantityCentilitres
        ? t('today.unsaved')
        : t('bulkEntry.savedQuantity', { litres: formatLitres(t, savedCentilitres) });
    return { label, tone: 'warning' };
  }
  const { usualCentilitres } = row;
  if (change === 'add' && usualCentilitres && usualCentilitres !== input.quantityCentilitres) {
    const litres = formatLitres(t, usualCentilitres);
    return { label: t('bulkEntry.usualQuantity', { litres }), tone: 'warning' };
  }
  return null;
}
