import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRevision } from '../../api/contract';
import { AppButton } from '../../components/buttons/AppButton';
import { InlineNotice } from '../../components/InlineNotice';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { QueryContent } from '../../components/states/QueryContent';
import { useInvalidateServerQueries } from '../../hooks/useServerQuery';
import { requestConfirmation } from '../../stores/dialogStore';
import { BackupComparison } from './BackupComparison';
import { useCloudRevisions, useLedgerSummary } from './backupQueries';
import { ExistingRevisions } from './CloudAccess';
import { useOpenRevision } from './CloudRevisionParts';
import { TaskProgress } from './TaskProgress';
import { useCloudUpload } from './useCloudUpload';

function ConflictActions({ revision }: { revision: BackupRevision }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRevision = useOpenRevision();
  // A second conflict means that the cloud has changed again, so its new counts are loaded.
  const reloadRevisions = useInvalidateServerQueries();
  const { startUpload, progress, error } = useCloudUpload({
    onConflict: reloadRevisions,
    onSaved: navigation.goBack,
  });

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('backup.conflict.confirmTitle'),
      message: t('backup.conflict.message'),
      confirmLabel: t('backup.conflict.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      startUpload({ replacedRevisionId: revision.revisionId });
    }
  }

  return (
    <>
      <ServerErrorNotice error={error} />
      {progress ? (
        <TaskProgress progress={progress} />
      ) : (
        <>
          <AppButton
            icon="cloud-download-outline"
            label={t('backup.conflict.restoreCloud')}
            onPress={() => openRevision(revision)}
            testID="conflict-restore"
          />
          <AppButton
            icon="cloud-upload-outline"
            label={t('backup.conflict.replaceCloud')}
            onPress={confirmReplacement}
            testID="conflict-replace"
            variant="destructive"
          />
        </>
      )}
    </>
  );
}

export function BackupConflictScreen(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useLedgerSummary();
  const { data: revisions, error } = useCloudRevisions();
  const shownRevision = error ? undefined : revisions?.at(0);
  return (
    <Screen footer={shownRevision && <ConflictActions revision={shownRevision} />}>
      <StackHeader title={t('backup.conflict.title')} />
      <QueryContent query={summaryQuery}>
        {phoneSummary => (
          <ScrollContent>
            <InlineNotice
              icon="alert-outline"
              tone="warning"
              message={t('account.errors.backupConflict')}
            />
            <ExistingRevisions>
              {([revision]) => (
                <BackupComparison
                  icon="cloud-outline"
                  backup={revision}
                  phoneSummary={phoneSummary}
                />
              )}
            </ExistingRevisions>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
