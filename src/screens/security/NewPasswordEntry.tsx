import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../components/buttons/AppButton';
import { describeError } from '../../i18n/errorMessages';
import type { AppLockOwner } from '../../services/account/appLockService';
import { PinEntry } from './PinEntry';
import { useAppLockMutation } from './useAppLockMutation';

type Props = {
  owner: AppLockOwner;
  /** Also offers to turn the app password off. */
  canRemove?: boolean;
  onFinished: () => void;
};

/** Asks for a new app password twice, and saves it. */
export function NewPasswordEntry({ owner, canRemove, onFinished }: Props): ReactNode {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string>();
  const saveMutation = useAppLockMutation((services, password: string) =>
    services.appLock.savePassword(owner, password),
  );
  const removeMutation = useAppLockMutation(services => services.appLock.removePassword());

  function restartEntry(reason: string): void {
    setFirstEntry(null);
    setErrorText(reason);
  }

  const callbacks = {
    onSuccess: () => onFinished(),
    onError: (error: unknown) => restartEntry(describeError(t, error)),
  };

  function handleSubmit(password: string): void {
    if (firstEntry === null) {
      setFirstEntry(password);
      setErrorText(undefined);
    } else if (password === firstEntry) {
      saveMutation.mutate(password, callbacks);
    } else {
      restartEntry(t('security.mismatch'));
    }
  }

  const removeAction: ButtonAction = {
    label: t('security.remove'),
    onPress: () => removeMutation.mutate(undefined, callbacks),
    testID: 'turn-off-password',
  };
  return (
    <PinEntry
      title={t(firstEntry === null ? 'security.choose' : 'security.repeat')}
      errorText={errorText}
      isPending={saveMutation.isPending || removeMutation.isPending}
      onSubmit={handleSubmit}
      secondaryAction={canRemove ? removeAction : undefined}
    />
  );
}
