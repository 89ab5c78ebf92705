import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { showSuccessToast } from '../../components/toasts/showToast';
import { useSession } from '../../hooks/accountQueries';
import { OtpFlow } from './OtpFlow';
import { SignedOutPage } from './SignedOutPage';

/** A session that was opened by password confirms a code here, then returns to what it was doing. */
export function PhoneCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionQuery = useSession();

  function handleVerified(): void {
    showSuccessToast(t('account.phoneCheck.done'));
    navigation.goBack();
  }

  if (!sessionQuery.data) {
    return (
      <Screen>
        <StackHeader title={t('account.phoneCheck.title')} />
        <QueryContent query={sessionQuery}>{() => <SignedOutPage />}</QueryContent>
      </Screen>
    );
  }
  return (
    <OtpFlow
      title={t('account.phoneCheck.title')}
      message={t('account.phoneCheck.message')}
      initialPhone={sessionQuery.data.phone}
      isPhoneFixed
      verifyCode={(services, credentials) => services.session.signInWithCode(credentials)}
      onVerified={handleVerified}
      onClose={navigation.goBack}
    />
  );
}
