import type { TFunction } from 'i18next';

import { sumBy } from '../../domain/arithmetic';
import type { LanguageCode } from '../../domain/business';
import type { Duplicate } from '../../domain/customerImport/duplicateIndex';
import type { ImportedCustomer } from '../../domain/customerImport/importedCustomer';
import type { ImportIssue } from '../../domain/customerImport/importPreview';
import { getTermWords } from '../../domain/customerImport/terms';
import { formatPhoneNumber } from '../../domain/numberFormat';
import { describeInputError } from '../../i18n/errorMessages';
import { formatLitres, formatRatePerLitre, joinDetails } from '../../i18n/formatters';
import { describeMilkType } from '../../i18n/recordText';

const MAX_QUOTED_LENGTH = 40;

function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** The words that a message suggests come from the glossary, so that the import accepts them. */
export function describeIssue(t: TFunction, language: LanguageCode, issue: ImportIssue): string {
  const replace = getTermWords(language);
  switch (issue.code) {
    case 'invalidCell': {
      const { heading, text, errorCode } = issue;
      const defaultValue = describeInputError(t, errorCode);
      const message = t(`customerImport.cellErrors.${errorCode}`, { replace, defaultValue });
      return t('customerImport.invalidCell', { heading, text: truncateText(text), message });
    }
    case 'numberTaken':
      return t('ledger.errors.customerNumberTaken', { number: issue.number, name: issue.name });
    default:
      return t(`customerImport.rowIssues.${issue.code}`, { replace });
  }
}

export function describeDuplicate(t: TFunction, { matchedField, original }: Duplicate): string {
  const { name, number, rowNumber } = original;
  return rowNumber === null
    ? t(`customerImport.savedDuplicate.${matchedField}`, { number, name })
    : t(`customerImport.rowDuplicate.${matchedField}`, { rowNumber, name });
}

/** Lists every value that will be saved, apart from the name and the balance. */
export function describeImportedCustomer(t: TFunction, customer: ImportedCustomer): string {
  const { number, phone, type, shift, routes, pricingMode, milks, dailyQuantities } = customer;
  const dailyCentilitres = sumBy(dailyQuantities, quantity => quantity.quantityCentilitres);
  const litres = formatLitres(t, dailyCentilitres);
  return joinDetails(
    number !== null && t('ledger.customerNumber', { number }),
    t(`ledger.customerTypes.${type}`),
    phone && formatPhoneNumber(phone),
    ...new Set([t(`ledger.shifts.${shift}`), ...routes.map(route => route.name)]),
    dailyCentilitres > 0 && t('customerImport.dailyQuantity', { litres }),
    pricingMode && t(`ledger.pricingModes.${pricingMode}`),
    ...milks.flatMap(({ milkType, customRatePaise }) => [
      describeMilkType(t, milkType),
      customRatePaise !== null && formatRatePerLitre(t, customRatePaise),
    ]),
  );
}
