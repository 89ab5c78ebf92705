import { getCustomerLanguage } from '../../domain/bills/billStatement';
import type { Business } from '../../domain/business';
import type { Customer } from '../../domain/customer';
import { formatExactRupees } from '../../domain/numberFormat';
import type { MilkEntry } from '../../domain/records';
import { getTranslator } from '../../i18n';
import {
  formatFullDate,
  formatLitres,
  formatRatePerLitre,
  joinDetails,
} from '../../i18n/formatters';
import { describeMilkType, describeReadings } from '../../i18n/recordText';

/** The receipt for one entry as a message, in the customer's language. */
export function buildSlipText(business: Business, customer: Customer, entry: MilkEntry): string {
  const t = getTranslator(getCustomerLanguage({ business, customer }));
  const milk = joinDetails(
    formatLitres(t, entry.quantityCentilitres),
    describeMilkType(t, entry.milkType),
  );
  const lines = [
    business.name,
    joinDetails(customer.name, t('ledger.customerNumber', { number: customer.number })),
    joinDetails(formatFullDate(t, entry.date), t(`ledger.shifts.${entry.shift}`)),
    `${t('ledger.milk')}: ${milk}`,
    describeReadings(t, entry),
    `${t('ledger.rate')}: ${formatRatePerLitre(t, entry.ratePaise)}`,
    `${t('ledger.amount')}: ${formatExactRupees(entry.amountPaise)}`,
  ];
  return lines.filter(Boolean).join('\n');
}
