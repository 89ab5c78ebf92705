import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LinkRow } from '../../components/ListRow';
import { StatusTag } from '../../components/StatusTag';
import { useToday } from '../../hooks/useToday';
import { formatDateTime } from '../../i18n/formatters';
import { formatBackupCounts } from './backupText';
import { ExistingRevisions } from './CloudAccess';
import { useOpenRevision } from './CloudRevisionParts';

export function CloudRevisionsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const openRevision = useOpenRevision();
  return (
    <Screen>
      <StackHeader title={t('backup.cloud.revisions')} />
      <ScrollContent>
        <ExistingRevisions>
          {revisions => (
            <RowCard>
              {revisions.map((revision, revisionIndex) => (
                <LinkRow
                  key={revision.revisionId}
                  icon="cloud-download-outline"
                  title={formatDateTime(t, revision.exportedAt, today)}
                  subtitle={formatBackupCounts(t, revision.summary)}
                  tag={
                    revisionIndex === 0 && (
                      <StatusTag label={t('backup.cloud.latest')} tone="moneyIn" />
                    )
                  }
                  onPress={() => openRevision(revision)}
                  testID={`revision-${revisionIndex}`}
                />
              ))}
            </RowCard>
          )}
        </ExistingRevisions>
      </ScrollContent>
    </Screen>
  );
}
