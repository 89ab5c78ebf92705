import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRevision } from '../../api/contract';
import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { InlineNotice } from '../../components/InlineNotice';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { type BackupStatus, isBasedOnRevision } from '../../services/backup/backupState';
import { BackupCard } from './BackupCard';
import { CloudAccess } from './CloudAccess';
import { LatestRevisionCard, RestoreRevisionButton } from './CloudRevisionParts';
import { TaskProgress } from './TaskProgress';
import { type CloudUpload, useCloudUpload } from './useCloudUpload';

type Props = { revisions: BackupRevision[]; status: BackupStatus; upload: CloudUpload };

function UploadCard({ revisions, status, upload }: Props): ReactNode {
  const { t } = useTranslation();
  const { startUpload, progress, error } = upload;
  const [latestRevision] = revisions;
  const hasConflict = latestRevision && !isBasedOnRevision(status, latestRevision);

  const actions = progress ? (
    <TaskProgress progress={progress} />
  ) : (
    <>
      <ServerErrorNotice error={error} />
      {hasConflict && <InlineNotice tone="warning" message={t('backup.cloud.differs')} />}
      <ButtonRow>
        <AppButton
          icon="cloud-upload-outline"
          label={t('backup.cloud.backUpNow')}
          onPress={() => startUpload({})}
          testID="cloud-back-up"
          variant={hasConflict ? 'secondary' : 'primary'}
        />
        {latestRevision && (
          <RestoreRevisionButton
            revision={latestRevision}
            variant={hasConflict ? 'primary' : 'secondary'}
          />
        )}
      </ButtonRow>
    </>
  );

  return latestRevision ? (
    <LatestRevisionCard revisions={revisions}>{actions}</LatestRevisionCard>
  ) : (
    <BackupCard
      icon="cloud-outline"
      title={t('backup.noBackup')}
      subtitle={t('backup.cloud.daily')}
    >
      {actions}
    </BackupCard>
  );
}

export function CloudBackupCard({ status }: { status: BackupStatus }): ReactNode {
  const navigation = useNavigation();
  // CloudAccess unmounts its children while offline, which would cancel the retry on reconnection.
  const upload = useCloudUpload({ onConflict: () => navigation.navigate('BackupConflict') });
  return (
    <CloudAccess>
      {revisions => <UploadCard revisions={revisions} status={status} upload={upload} />}
    </CloudAccess>
  );
}
