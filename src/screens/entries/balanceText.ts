import type { TFunction } from 'i18next';

import { getBalanceStatus } from '../../domain/balance';
import type { Customer } from '../../domain/customer';
import { formatRupees } from '../../domain/numberFormat';
import { joinDetails } from '../../i18n/formatters';

/** "You will get · ₹900", or "Settled". */
export function describeBalance(t: TFunction, { type, receivablePaise }: Customer): string {
  return joinDetails(
    t(`ledger.balance.${getBalanceStatus(type, receivablePaise)}`),
    receivablePaise !== 0 && formatRupees(Math.abs(receivablePaise)),
  );
}
