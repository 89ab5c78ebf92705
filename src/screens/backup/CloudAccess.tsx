import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasApiErrorCode } from '../../api/apiError';
import type { BackupRevision } from '../../api/contract';
import { AppButton } from '../../components/buttons/AppButton';
import { useSession } from '../../hooks/accountQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../i18n/errorMessages';
import { BackupCard } from './BackupCard';
import { useCloudRevisions } from './backupQueries';

const REQUIREMENTS = {
  SignIn: {
    icon: 'account-outline',
    title: 'account.notSignedIn',
    message: 'backup.cloud.signedOut',
    action: 'account.signIn',
  },
  Premium: {
    icon: 'crown-outline',
    title: 'account.premium.backupTitle',
    message: 'backup.cloud.notPremium',
    action: 'security.seePremium',
  },
  PhoneCheck: {
    icon: 'cellphone-key',
    title: 'account.phoneCheck.title',
    message: 'account.phoneCheck.message',
    action: 'account.code.verify',
  },
} as const;

/** Says what cloud backup still needs, and opens the screen that provides it. */
function RequirementCard({ screenName }: { screenName: keyof typeof REQUIREMENTS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, title, message, action } = REQUIREMENTS[screenName];
  return (
    <BackupCard icon={icon} title={t(title)} subtitle={t(message)}>
      <AppButton
        label={t(action)}
        onPress={() => navigation.navigate(screenName)}
        testID={`cloud-open-${screenName}`}
        variant="secondary"
      />
    </BackupCard>
  );
}

function FailureCard({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const needsInternet = hasApiErrorCode(error, 'needsInternet');
  return (
    <BackupCard
      icon={needsInternet ? 'cloud-off-outline' : 'cloud-alert-outline'}
      tone={needsInternet ? 'warning' : 'moneyOut'}
      title={t(needsInternet ? 'common.needsInternet' : 'common.loadFailed')}
      subtitle={needsInternet ? t('account.retriesOnline') : describeError(t, error)}
      testID="cloud-failure"
    >
      {isOnline && (
        <AppButton
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
          testID="cloud-retry"
          variant="secondary"
        />
      )}
    </BackupCard>
  );
}

type Props = { children: (revisions: BackupRevision[]) => ReactNode };

/** Renders `children` once the account's backups can be read, and otherwise the reason. */
export function CloudAccess({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const sessionQuery = useSession();
  const { data: revisions, error, refetch } = useCloudRevisions();

  if (sessionQuery.error) {
    return <FailureCard error={sessionQuery.error} onRetry={sessionQuery.refetch} />;
  }
  if (hasApiErrorCode(error, 'premiumRequired')) {
    return <RequirementCard screenName="Premium" />;
  }
  if (hasApiErrorCode(error, 'phoneCheckRequired')) {
    return <RequirementCard screenName="PhoneCheck" />;
  }
  if (error) {
    return <FailureCard error={error} onRetry={refetch} />;
  }
  if (sessionQuery.data === null) {
    return <RequirementCard screenName="SignIn" />;
  }
  if (!revisions) {
    return <BackupCard icon="cloud-sync-outline" tone="neutral" title={t('common.loading')} />;
  }
  return children(revisions);
}

/** A `CloudAccess` whose `children` get at least one revision. */
export function ExistingRevisions({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const emptyCard = (
    <BackupCard icon="cloud-outline" tone="neutral" title={t('account.errors.backupNotFound')} />
  );
  return (
    <CloudAccess>
      {revisions => (revisions.length > 0 ? children(revisions) : emptyCard)}
    </CloudAccess>
  );
}
