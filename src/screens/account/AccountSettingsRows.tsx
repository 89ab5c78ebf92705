import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../components/ListRow';
import { formatPhoneNumber } from '../../domain/numberFormat';
import { useAppLock, useSession } from '../../hooks/accountQueries';
import { describePremiumStatus } from './premiumStatus';

export function AccountRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: session } = useSession();
  return (
    <LinkRow
      icon="account-outline"
      title={t('account.title')}
      subtitle={session ? formatPhoneNumber(session.phone) : t('account.notSignedIn')}
      onPress={() => navigation.navigate('Account')}
      testID="open-account"
    />
  );
}

export function SecurityRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: appLock } = useAppLock();
  return (
    <LinkRow
      icon="lock-outline"
      title={t('security.title')}
      subtitle={t(appLock ? 'security.isOn' : 'security.isOff')}
      onPress={() => navigation.navigate('Security')}
      testID="open-security"
    />
  );
}

export function PremiumRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: session } = useSession();
  return (
    <LinkRow
      icon="crown-outline"
      title={t('account.premium.title')}
      subtitle={describePremiumStatus(t, session)}
      onPress={() => navigation.navigate('Premium')}
      testID="open-premium"
    />
  );
}
