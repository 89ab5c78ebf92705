import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { useSession } from '../../hooks/accountQueries';
import { useBackupStatus } from './backupQueries';

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: status } = useBackupStatus();
  const { data: session } = useSession();
  const isBlocked = session?.isPremium && status?.isAutomaticBackupBlocked;
  if (!isBlocked && !status?.isReminderDue) {
    return null;
  }
  return (
    <RowCard>
      <LinkRow
        icon="shield-alert-outline"
        tone="warning"
        title={t('backup.reminder.title')}
        subtitle={t(isBlocked ? 'backup.reminder.blocked' : 'backup.reminder.message')}
        onPress={() => navigation.navigate('Backup')}
        testID="backup-reminder"
      />
    </RowCard>
  );
}
