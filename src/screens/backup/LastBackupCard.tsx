import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { useToday } from '../../hooks/useToday';
import { formatDateTime } from '../../i18n/formatters';
import type { BackupStatus } from '../../services/backup/backupState';
import { GAP } from '../../styles/metrics';
import { TaskProgress } from './TaskProgress';
import { useBackupExport } from './useBackupExport';

function ExportActions(): ReactNode {
  const { t } = useTranslation();
  const { startExport, progress } = useBackupExport();
  if (progress) {
    return <TaskProgress progress={progress} isOnHero />;
  }
  return (
    <ButtonRow>
      <AppButton
        icon="tray-arrow-down"
        label={t('backup.file.save')}
        onPress={() => startExport('saveDialog')}
        testID="export-save"
        variant="hero"
      />
      <AppButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => startExport('shareSheet')}
        testID="export-share"
        variant="heroSecondary"
      />
    </ButtonRow>
  );
}

export function LastBackupCard({ status }: { status: BackupStatus }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { lastBackup, hasChangesSinceBackup } = status;
  const changeText = t(hasChangesSinceBackup ? 'backup.hasChanges' : 'backup.upToDate');
  return (
    <HeroCard>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="caption" color="heroCaption">
            {t('backup.lastBackup')}
          </AppText>
          <AppText variant="title" color="onHero" testID="last-backup">
            {lastBackup ? formatDateTime(t, lastBackup.exportedAt, today) : t('backup.noBackup')}
          </AppText>
          <AppText variant="caption" color="heroCaption">
            {lastBackup ? changeText : t('backup.onlyCopy')}
          </AppText>
        </View>
        {hasChangesSinceBackup ? (
          <Icon name="shield-alert-outline" size={48} color="heroAccent" />
        ) : (
          <Icon name="shield-check" size={48} color="onHero" />
        )}
      </View>
      <ExportActions />
      <AppText variant="caption" color="heroCaption">
        {t('backup.file.hint')}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  text: { flex: 1, gap: 2 },
});
