import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../components/buttons/AppButton';
import { useAppLock } from '../../hooks/accountQueries';
import { useCountdown } from '../../hooks/useCountdown';
import { describeError } from '../../i18n/errorMessages';
import { PinEntry } from './PinEntry';
import { useAppLockMutation } from './useAppLockMutation';

type Props = { onAccepted: () => void; onForgotten: () => void };

/** Asks for the app password, and counts down the lockout after too many wrong ones. */
export function CurrentPasswordEntry({ onAccepted, onForgotten }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: appLock, refetch: reloadLock } = useAppLock();
  const { mutate, reset, error, isPending } = useAppLockMutation((services, password: string) =>
    services.appLock.checkPassword(password),
  );
  const lockoutDeadlineMs = appLock?.attempts.lockoutDeadlineMs ?? null;
  const lockoutSeconds = useCountdown(lockoutDeadlineMs);
  const isLockedOut = lockoutSeconds > 0;
  const hasLockoutEnded = lockoutDeadlineMs !== null && !isLockedOut;

  // Reading the lock stores the end of its lockout, which a reboot would otherwise start again.
  useEffect(() => {
    if (hasLockoutEnded) {
      reset();
      reloadLock();
    }
  }, [hasLockoutEnded, reset, reloadLock]);

  function getErrorText(): string | undefined {
    if (isLockedOut) {
      return t('security.errors.lockedOut');
    }
    return error ? describeError(t, error) : undefined;
  }

  const forgottenAction: ButtonAction = {
    label: t('security.forgot'),
    onPress: onForgotten,
    testID: 'forgot-password',
  };
  return (
    <PinEntry
      title={isLockedOut ? t('security.lockout', { count: lockoutSeconds }) : t('security.enter')}
      errorText={getErrorText()}
      isLockedOut={isLockedOut}
      isPending={isPending}
      onSubmit={password => mutate(password, { onSuccess: () => onAccepted() })}
      secondaryAction={forgottenAction}
    />
  );
}
