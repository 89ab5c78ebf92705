import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryContent } from '../../components/states/QueryContent';
import { OfflinePage } from '../../components/states/ServerFailure';
import { StatusPage } from '../../components/states/StatusMessage';
import { useAppLock, useSession } from '../../hooks/accountQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Session } from '../../services/account/sessionService';
import { AppPasswordSettings } from './AppPasswordSettings';
import { PhoneCheckSetting } from './PhoneCheckSetting';

function PremiumOnlyPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsOnline()) {
    return <OfflinePage />;
  }
  return (
    <StatusPage
      icon="shield-crown-outline"
      title={t('security.premiumOnly')}
      message={t('security.premiumOnlyMessage')}
    >
      <AppButton
        icon="crown-outline"
        label={t('security.seePremium')}
        onPress={() => navigation.navigate('Premium')}
        testID="see-premium"
      />
    </StatusPage>
  );
}

/** An app password that is set stays manageable after signing out and after premium ends. */
function SecuritySettings({ session }: { session: Session | null }): ReactNode {
  const { data: appLock } = useAppLock();
  const premiumOwner = session?.isPremium ? { userId: session.userId, phone: session.phone } : null;
  const owner = appLock?.owner ?? premiumOwner;
  if (!owner) {
    return <PremiumOnlyPage />;
  }
  return (
    <ScrollContent>
      <AppPasswordSettings owner={owner} hasPassword={Boolean(appLock)} />
      {premiumOwner && <PhoneCheckSetting />}
    </ScrollContent>
  );
}

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const sessionQuery = useSession();
  return (
    <Screen>
      <StackHeader title={t('security.title')} />
      <QueryContent query={sessionQuery}>
        {session => <SecuritySettings session={session} />}
      </QueryContent>
    </Screen>
  );
}
