import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { showErrorToast, showSuccessToast } from '../../components/toasts/showToast';
import type { ScreenProps } from '../../navigation/screenParams';
import { CurrentPasswordEntry } from './CurrentPasswordEntry';
import { NewPasswordEntry } from './NewPasswordEntry';
import { PasswordResetFlow } from './PasswordResetFlow';
import { useAppLockMutation } from './useAppLockMutation';

type Step = 'currentPassword' | 'newPassword' | 'reset';

/** Sets the app password, or changes or removes it after asking for the current one. */
export function AppPasswordScreen({ route }: ScreenProps<'AppPassword'>): ReactNode {
  const { action, owner } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [step, setStep] = useState<Step>(action === 'set' ? 'newPassword' : 'currentPassword');
  const removeMutation = useAppLockMutation(services => services.appLock.removePassword());

  function handleAccepted(): void {
    if (action === 'remove') {
      removeMutation.mutate(undefined, {
        onSuccess: () => navigation.goBack(),
        onError: showErrorToast,
      });
    } else {
      setStep('newPassword');
    }
  }

  function handleSaved(): void {
    showSuccessToast(t('account.password.saved'));
    navigation.goBack();
  }

  if (step === 'reset') {
    return (
      <PasswordResetFlow owner={owner} onReset={navigation.goBack} onClose={navigation.goBack} />
    );
  }
  return (
    <Screen>
      <StackHeader title={t(`security.${action}`)} />
      {step === 'currentPassword' ? (
        <CurrentPasswordEntry onAccepted={handleAccepted} onForgotten={() => setStep('reset')} />
      ) : (
        <NewPasswordEntry owner={owner} onFinished={handleSaved} />
      )}
    </Screen>
  );
}
