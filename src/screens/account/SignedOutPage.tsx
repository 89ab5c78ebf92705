import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { OfflinePage } from '../../components/states/ServerFailure';
import { StatusPage } from '../../components/states/StatusMessage';
import { useIsOnline } from '../../hooks/useIsOnline';

export function SignedOutPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsOnline()) {
    return <OfflinePage />;
  }
  return (
    <StatusPage
      icon="account-outline"
      title={t('account.notSignedIn')}
      message={t('account.signInReason')}
    >
      <AppButton
        icon="login"
        label={t('account.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        testID="sign-in"
      />
    </StatusPage>
  );
}
