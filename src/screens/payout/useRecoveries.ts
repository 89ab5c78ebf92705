import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getMaxRecoveryPaise,
  type PendingPayout,
  type Recoveries,
} from '../../domain/bills/payout';
import { allowEmpty, allowZero, parseAmountPaise } from '../../domain/inputParsers';
import { formatRupees, toAmountText } from '../../domain/numberFormat';
import { describeInputError } from '../../i18n/errorMessages';

/** `paise` is 0 while `text` is invalid. */
export type RecoveryField = { text: string; paise: number; errorText?: string };

export type RecoveryForm = {
  recoveries: Recoveries;
  isValid: boolean;
  isDirty: boolean;
  getField: (payout: PendingPayout) => RecoveryField;
  setText: (payout: PendingPayout, text: string) => void;
};

/** Includes the period, so that text typed for one cycle survives a look at another. */
export function getRecoveryFieldId({ customer, period }: PendingPayout): string {
  return `recovery-${customer.number}-${period.toDate}`;
}

/** The typed amounts to recover. They live here because the list recycles its rows. */
export function useRecoveries(payouts: PendingPayout[]): RecoveryForm {
  const { t } = useTranslation();
  const [texts, setTexts] = useState<Partial<Record<string, string>>>({});

  function getField(payout: PendingPayout): RecoveryField {
    const text = texts[getRecoveryFieldId(payout)] ?? toAmountText(payout.suggestedRecoveryPaise);
    const result = allowEmpty(allowZero(parseAmountPaise))(text);
    if (!result.success) {
      return { text, paise: 0, errorText: describeInputError(t, result.errorCode) };
    }
    const paise = result.value ?? 0;
    const maxPaise = getMaxRecoveryPaise(payout.basis);
    if (paise > maxPaise) {
      return {
        text,
        paise: 0,
        errorText: t('payout.recoveryTooHigh', { amount: formatRupees(maxPaise) }),
      };
    }
    return { text, paise };
  }

  return {
    recoveries: Object.fromEntries(
      payouts.map(payout => [payout.customer.id, getField(payout).paise]),
    ),
    isValid: payouts.every(payout => getField(payout).errorText === undefined),
    isDirty: payouts.some(payout => getRecoveryFieldId(payout) in texts),
    getField,
    setText: (payout, text) =>
      setTexts(current => ({ ...current, [getRecoveryFieldId(payout)]: text })),
  };
}
