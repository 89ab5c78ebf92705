import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../components/ListRow';
import { StatusTag } from '../../components/StatusTag';
import { useSession } from '../../hooks/accountQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import { formatDateTime } from '../../i18n/formatters';
import { useBackupStatus } from './backupQueries';
import { usePendingDeletion } from './usePendingDeletion';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const isPremium = useSession().data?.isPremium;
  const { data: status } = useBackupStatus();
  const exportedAt = status?.lastBackup?.exportedAt;
  const subtitle = exportedAt ? formatDateTime(t, exportedAt, today) : t('backup.noBackup');
  return (
    <LinkRow
      icon="cloud-upload-outline"
      title={t('backup.title')}
      subtitle={status && subtitle}
      tag={isPremium && !isOnline && <StatusTag label={t('common.needsInternet')} tone="warning" />}
      onPress={() => navigation.navigate('Backup')}
      testID="open-backup"
    />
  );
}

export function DeleteDataRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingDeletion = usePendingDeletion();
  return (
    <LinkRow
      icon="trash-can-outline"
      tone="moneyOut"
      title={t('backup.deletion.title')}
      titleColor="error"
      subtitle={pendingDeletion ? t('backup.accountDeletion.title') : undefined}
      onPress={() => navigation.navigate('DeleteData')}
      testID="open-delete-data"
    />
  );
}
