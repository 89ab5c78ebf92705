import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/toasts/showToast';
import { BillChangeError } from '../domain/errors';
import type { BillChangeOptions } from '../services/bills/billInvalidation';
import type { Services } from '../services/createServices';
import { requestConfirmation } from '../stores/dialogStore';
import { useInvalidateLedger } from './useLedgerQuery';
import { useServices } from './useServices';

/** Thrown by a mutation whose question the owner cancelled. It shows no message. */
export class MutationCancelledError extends Error {}

type MutationCallbacks<Variables, Result> = {
  onSuccess?: (result: Result, variables: Variables) => void;
  /** Replaces the error toast. */
  onError?: (error: unknown) => void;
};

export type LedgerMutation<Variables> = {
  mutate: (variables: Variables) => Promise<void>;
  isPending: boolean;
};

/**
 * Runs one write. It ignores calls while one is running, asks before bills are outdated, reloads
 * the mounted screens, and shows a failure as a toast. Pass `options` on to the service.
 */
export function useLedgerMutation<Variables = void, Result = void>(
  writeData: (
    services: Services,
    variables: Variables,
    options: BillChangeOptions,
  ) => Promise<Result>,
  { onSuccess, onError = showErrorToast }: MutationCallbacks<Variables, Result> = {},
): LedgerMutation<Variables> {
  const { t } = useTranslation();
  const services = useServices();
  const invalidateLedger = useInvalidateLedger();
  // `isPending` changes a render later, too late for the second tap of a double tap.
  const isRunningRef = useRef(false);

  async function writeWithBillConfirmation(variables: Variables): Promise<Result> {
    try {
      return await writeData(services, variables, {});
    } catch (error) {
      if (!(error instanceof BillChangeError)) {
        throw error;
      }
      const isConfirmed = await requestConfirmation({
        title: t('ledger.billChange.title'),
        message: t('ledger.billChange.message', {
          count: error.billNumbers.length,
          billNumber: error.billNumbers[0],
        }),
        confirmLabel: t('ledger.billChange.confirm'),
      });
      if (!isConfirmed) {
        throw new MutationCancelledError();
      }
      return writeData(services, variables, { isBillChangeConfirmed: true });
    }
  }

  const { mutateAsync, isPending } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: writeWithBillConfirmation,
    onSuccess: invalidateLedger,
  });

  async function runMutation(variables: Variables): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      const result = await mutateAsync(variables);
      onSuccess?.(result, variables);
    } catch (error) {
      if (!(error instanceof MutationCancelledError)) {
        onError(error);
      }
    } finally {
      isRunningRef.current = false;
    }
  }

  return { mutate: runMutation, isPending };
}
