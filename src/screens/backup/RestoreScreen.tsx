import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/apiError';
import { AppButton } from '../../components/buttons/AppButton';
import { InlineNotice } from '../../components/InlineNotice';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ServerFailure } from '../../components/states/ServerFailure';
import { StatusPage } from '../../components/states/StatusMessage';
import { describeError } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/screenParams';
import type { BackupProgress } from '../../services/backup/backupTask';
import type { RestorePreview } from '../../services/backup/restoreService';
import { BackupComparison } from './BackupComparison';
import { TaskProgress } from './TaskProgress';
import { type Restore, useRestore } from './useRestore';

const SOURCE_ICONS = {
  pickedFile: 'file-restore-outline',
  safetyCopy: 'undo-variant',
  cloud: 'cloud-download-outline',
} as const;

function ProgressPage({ progress }: { progress: BackupProgress }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusPage icon="backup-restore" title={t('backup.keepOpen')} testID="restore-progress">
      <TaskProgress progress={progress} />
    </StatusPage>
  );
}

function FailurePage({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (error instanceof ApiError) {
    return <ServerFailure error={error} onRetry={onRetry} />;
  }
  return (
    <StatusPage
      icon="file-alert-outline"
      tone="moneyOut"
      title={t('backup.restore.failed')}
      message={describeError(t, error)}
      testID="restore-failure"
    >
      <AppButton label={t('common.back')} onPress={navigation.goBack} testID="restore-close" />
    </StatusPage>
  );
}

function PreviewContent({ preview }: { preview: RestorePreview }): ReactNode {
  const { t } = useTranslation();
  const { source, backup, phoneSummary } = preview;
  return (
    <ScrollContent>
      {!phoneSummary && <InlineNotice message={t('backup.restore.replacesDamaged')} />}
      {phoneSummary && phoneSummary.entryCount > backup.summary.entryCount && (
        <InlineNotice icon="alert-outline" tone="warning" message={t('backup.restore.hasFewer')} />
      )}
      {phoneSummary && phoneSummary.customerCount > 0 && (
        <InlineNotice icon="shield-check-outline" message={t('backup.restore.replaces')} />
      )}
      <BackupComparison
        icon={SOURCE_ICONS[source.kind]}
        backup={backup}
        phoneSummary={phoneSummary}
      />
    </ScrollContent>
  );
}

function RestoreContent({ restore }: { restore: Restore }): ReactNode {
  if (restore.error) {
    return <FailurePage error={restore.error} onRetry={restore.retryDownload} />;
  }
  return restore.preview ? (
    <PreviewContent preview={restore.preview} />
  ) : (
    <ProgressPage progress={restore.progress} />
  );
}

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restore = useRestore(route.params.source);
  const { preview, isApplying, isRestored } = restore;

  usePreventRemove(isApplying, () => undefined);

  useEffect(() => {
    if (isRestored && !isApplying) {
      // The first screen is mounted anew, because its filters may name routes that are gone.
      navigation.dispatch(state =>
        CommonActions.reset({ routes: [{ name: state.routes[0].name }] }),
      );
    }
  }, [isRestored, isApplying, navigation]);

  const restoreAction = preview && {
    label: t('backup.restore.action'),
    onPress: () => restore.applyRestore(preview),
    testID: 'confirm-restore',
  };

  return (
    <Screen primaryAction={restoreAction}>
      <StackHeader title={t('backup.restore.title')} />
      <RestoreContent restore={restore} />
    </Screen>
  );
}
