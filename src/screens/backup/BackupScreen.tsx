import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LinkRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { useToday } from '../../hooks/useToday';
import { formatDateTime } from '../../i18n/formatters';
import type { SafetyCopy } from '../../services/backup/backupState';
import { useBackupStatus } from './backupQueries';
import { formatBackupCounts } from './backupText';
import { CloudBackupCard } from './CloudBackupCard';
import { LastBackupCard } from './LastBackupCard';
import { RestoreFileRow } from './RestoreFileRow';

function SafetyCopyRow({ copy: { path, exportedAt, summary } }: { copy: SafetyCopy }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <LinkRow
      icon="undo-variant"
      title={t('backup.restore.goBack')}
      subtitle={`${formatDateTime(t, exportedAt, today)}\n${formatBackupCounts(t, summary)}`}
      onPress={() => navigation.navigate('Restore', { source: { kind: 'safetyCopy', path } })}
      testID="restore-safety-copy"
    />
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const statusQuery = useBackupStatus();
  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <QueryContent
        query={statusQuery}
        skeleton={<LoadingSkeleton cardHeights={[220, 140]} rowCount={1} />}
      >
        {status => (
          <ScrollContent>
            <LastBackupCard status={status} />
            <SectionTitle title={t('backup.cloud.title')} />
            <CloudBackupCard status={status} />
            <SectionTitle title={t('backup.restore.title')} />
            <RowCard>
              <RestoreFileRow />
              {status.safetyCopies.map(copy => (
                <SafetyCopyRow key={copy.path} copy={copy} />
              ))}
            </RowCard>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
