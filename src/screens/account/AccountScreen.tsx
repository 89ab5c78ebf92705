import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { RowCard } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LinkRow } from '../../components/ListRow';
import { QueryContent } from '../../components/states/QueryContent';
import { showErrorToast } from '../../components/toasts/showToast';
import { formatPhoneNumber } from '../../domain/numberFormat';
import { useAccount, useSession } from '../../hooks/accountQueries';
import { useServerMutation } from '../../hooks/useServerMutation';
import type { Session } from '../../services/account/sessionService';
import { requestConfirmation } from '../../stores/dialogStore';
import { PremiumRow } from './AccountSettingsRows';
import { HeroHeading } from './HeroHeading';
import { InlineQueryFailure } from './InlineQueryFailure';
import { PendingRow } from './PendingRow';
import { SignedOutPage } from './SignedOutPage';

function SignOutButton({ isPremium }: { isPremium: boolean }): ReactNode {
  const { t } = useTranslation();
  const signOutMutation = useServerMutation(services => services.session.endSession(), {
    onError: showErrorToast,
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message: t(isPremium ? 'account.signOut.premiumMessage' : 'account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (isConfirmed) {
      signOutMutation.mutate();
    }
  }

  return (
    <AppButton
      variant="secondary"
      icon="logout"
      label={t('account.signOut.action')}
      onPress={confirmSignOut}
      testID="sign-out"
    />
  );
}

function AccountDetails({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountQuery = useAccount();
  const account = accountQuery.data;
  return (
    <ScrollContent>
      <HeroCard>
        <HeroHeading
          icon="account-check"
          title={formatPhoneNumber(session.phone)}
          caption={t('account.signedIn')}
        />
      </HeroCard>
      <InlineQueryFailure query={accountQuery} />
      <RowCard>
        {account?.isPhoneCheckRequired && (
          <LinkRow
            icon="cellphone-check"
            tone="warning"
            title={t('account.phoneCheck.title')}
            subtitle={t('security.phoneCheckHint')}
            onPress={() => navigation.navigate('PhoneCheck')}
            testID="open-phone-check"
          />
        )}
        <PremiumRow />
        {account ? (
          <LinkRow
            icon="key-outline"
            title={t(`account.password.${account.hasPassword ? 'change' : 'set'}`)}
            subtitle={t('account.password.purpose')}
            onPress={() => navigation.navigate('AccountPassword')}
            testID="open-account-password"
          />
        ) : (
          <PendingRow
            icon="key-outline"
            title={t('account.password.label')}
            subtitle={t('account.password.purpose')}
            isLoading={!accountQuery.error}
          />
        )}
      </RowCard>
      <SignOutButton isPremium={session.isPremium} />
    </ScrollContent>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const sessionQuery = useSession();
  return (
    <Screen>
      <StackHeader title={t('account.title')} />
      <QueryContent query={sessionQuery}>
        {session => (session ? <AccountDetails session={session} /> : <SignedOutPage />)}
      </QueryContent>
    </Screen>
  );
}
