import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../components/toasts/showToast';
import { OtpFlow } from './OtpFlow';
import { PasswordSignInForm } from './PasswordSignInForm';

type SignInState = { method: 'code' | 'password'; phoneText: string };

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<SignInState>({ method: 'code', phoneText: '' });

  function handleSignedIn(): void {
    showSuccessToast(t('account.signedIn'));
    navigation.goBack();
  }

  if (state.method === 'password') {
    return (
      <PasswordSignInForm
        initialPhone={state.phoneText}
        onSignedIn={handleSignedIn}
        onUseCode={phoneText => setState({ method: 'code', phoneText })}
      />
    );
  }
  return (
    <OtpFlow
      title={t('account.signIn')}
      message={t('account.code.signInMessage')}
      initialPhone={state.phoneText}
      verifyCode={(services, credentials) => services.session.signInWithCode(credentials)}
      onVerified={handleSignedIn}
      onClose={navigation.goBack}
      onUsePassword={phoneText => setState({ method: 'password', phoneText })}
    />
  );
}
