import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/Badges';
import { RowCard } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { InlineNotice } from '../../components/InlineNotice';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/states/QueryContent';
import { formatPhoneNumber } from '../../domain/numberFormat';
import { useAccount, useAppLock, useSession } from '../../hooks/accountQueries';
import { usePlatform } from '../../hooks/useServices';
import type { Billing } from '../../platform/platform';
import type { Session } from '../../services/account/sessionService';
import { SetAppPasswordButton } from '../security/AppPasswordSettings';
import { HeroHeading } from './HeroHeading';
import { OperatorActions, SignInAction, StoreActions } from './PremiumActions';
import { describePremiumStatus } from './premiumStatus';

const BENEFITS = [
  {
    icon: 'cloud-upload-outline',
    titleKey: 'account.premium.backupTitle',
    textKey: 'account.premium.backupText',
  },
  { icon: 'lock-outline', titleKey: 'security.appPassword', textKey: 'security.purpose' },
  { icon: 'cellphone-check', titleKey: 'security.phoneCheck', textKey: 'security.phoneCheckHint' },
  {
    icon: 'advertisements-off',
    titleKey: 'account.premium.noAdsTitle',
    textKey: 'account.premium.noAdsText',
  },
] as const;

function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard>
      {BENEFITS.map(({ icon, titleKey, textKey }) => (
        <ListRow
          key={titleKey}
          title={t(titleKey)}
          subtitle={t(textKey)}
          leading={<IconBadge icon={icon} />}
        />
      ))}
    </RowCard>
  );
}

function renderActions(session: Session | null, billing: Billing | null): ReactNode {
  if (!session) {
    return <SignInAction />;
  }
  if (!billing) {
    return <OperatorActions session={session} />;
  }
  return session.isPremium ? null : <StoreActions billing={billing} />;
}

export function PremiumScreen(): ReactNode {
  const { t } = useTranslation();
  const { billing } = usePlatform();
  const sessionQuery = useSession();
  const { data: appLock } = useAppLock();
  // Fetching the account updates the session's premium status.
  useAccount();
  const session = sessionQuery.data;
  const isPremium = session?.isPremium ?? false;

  if (session === undefined) {
    return (
      <Screen>
        <StackHeader title={t('account.premium.title')} />
        <QueryFallback query={sessionQuery} />
      </Screen>
    );
  }
  return (
    <Screen footer={renderActions(session, billing)}>
      <StackHeader title={t('account.premium.title')} />
      <ScrollContent>
        <HeroCard>
          <HeroHeading
            icon="crown"
            title={t(isPremium ? 'account.premium.active' : 'account.premium.pitch')}
            caption={describePremiumStatus(t, session)}
          />
          {session?.isPremium && appLock === null && <SetAppPasswordButton owner={session} />}
        </HeroCard>
        {session && !billing && (
          <InlineNotice
            icon="face-agent"
            message={t('account.premium.askOperator', { phone: formatPhoneNumber(session.phone) })}
          />
        )}
        <BenefitList />
      </ScrollContent>
    </Screen>
  );
}
