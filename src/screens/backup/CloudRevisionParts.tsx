import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRevision } from '../../api/contract';
import { AppButton } from '../../components/buttons/AppButton';
import { useToday } from '../../hooks/useToday';
import { formatDateTime } from '../../i18n/formatters';
import { BackupCard } from './BackupCard';
import { formatBackupCounts } from './backupText';

/** Returns a function that opens a cloud revision on the Restore screen. */
export function useOpenRevision(): (revision: BackupRevision) => void {
  const navigation = useNavigation();
  return ({ revisionId }) =>
    navigation.navigate('Restore', { source: { kind: 'cloud', revisionId } });
}

type ButtonProps = { revision: BackupRevision; variant?: 'primary' | 'secondary' };

export function RestoreRevisionButton({ revision, variant }: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const openRevision = useOpenRevision();
  return (
    <AppButton
      icon="cloud-download-outline"
      label={t('backup.restore.action')}
      onPress={() => openRevision(revision)}
      testID="cloud-restore"
      variant={variant}
    />
  );
}

/** The newest of `revisions`, which must not be empty. `children` are its actions. */
export function LatestRevisionCard({
  revisions,
  children,
}: PropsWithChildren<{ revisions: BackupRevision[] }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [{ exportedAt, summary }] = revisions;
  return (
    <BackupCard
      icon="cloud-check-outline"
      tone="moneyIn"
      title={formatDateTime(t, exportedAt, today)}
      subtitle={formatBackupCounts(t, summary)}
    >
      {children}
      {revisions.length > 1 && (
        <AppButton
          icon="history"
          label={t('backup.cloud.revisions')}
          onPress={() => navigation.navigate('CloudRevisions')}
          testID="open-cloud-revisions"
          variant="text"
        />
      )}
    </BackupCard>
  );
}
