import type { TFunction } from 'i18next';

import { CodedError } from '../domain/errors';

/** Returns the owner's words for any failure. No exception text reaches a screen. */
export function describeError(t: TFunction, error: unknown): string {
  const defaultValue = t('common.unknownError');
  if (error instanceof CodedError) {
    return t(`${error.scope}.errors.${error.code}`, { ...error.values, defaultValue });
  }
  return defaultValue;
}

/** `issueMessage` is an InputErrorCode, or the full translation key of a form's own rule. */
export function describeInputError(t: TFunction, issueMessage: string): string {
  return t([`input.${issueMessage}`, issueMessage], { defaultValue: t('input.required') });
}
