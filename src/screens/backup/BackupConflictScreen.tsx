import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRevision, BackupSummary } from '../../api/contract';
import { AppButton } from '../../components/buttons/AppButton';
import { InlineNotice } from '../../components/InlineNotice';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { QueryContent } from '../../components/states/QueryContent';
import { useInvalidateServerQueries } from '../../hooks/useServerQuery';
import { BackupComparison } from './BackupComparison';
import { useLedgerSummary } from './backupQueries';
import { ExistingRevisions } from './CloudAccess';
import { useOpenRevision } from './CloudRevisionParts';
import { TaskProgress } from './TaskProgress';
import { useCloudUpload } from './useCloudUpload';

type ChoiceProps = { revision: BackupRevision; phoneSummary: BackupSummary };

function ConflictChoice({ revision, phoneSummary }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRevision = useOpenRevision();
  // A second conflict means that the cloud has changed again, so its new counts are loaded.
  const reloadRevisions = useInvalidateServerQueries();
  const { startUpload, progress, error } = useCloudUpload({
    onConflict: reloadRevisions,
    onSaved: navigation.goBack,
  });
  return (
    <>
      <BackupComparison icon="cloud-outline" backup={revision} phoneSummary={phoneSummary} />
      <InlineNotice message={t('backup.conflict.message')} />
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
            onPress={() => startUpload({ replacedRevisionId: revision.revisionId })}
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
  return (
    <Screen>
      <StackHeader
        title={t('backup.conflict.title')}
        subtitle={t('account.errors.backupConflict')}
      />
      <QueryContent query={summaryQuery}>
        {phoneSummary => (
          <ScrollContent>
            <ExistingRevisions>
              {([revision]) => <ConflictChoice revision={revision} phoneSummary={phoneSummary} />}
            </ExistingRevisions>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
