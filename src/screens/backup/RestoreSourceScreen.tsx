import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusMessage } from '../../components/states/StatusMessage';
import { ExistingRevisions } from './CloudAccess';
import { LatestRevisionCard, RestoreRevisionButton } from './CloudRevisionParts';
import { RestoreFileRow } from './RestoreFileRow';

export function RestoreSourcePage({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t('backup.restore.title')} onBack={onBack} />
      <ScrollContent>
        <StatusMessage
          icon="backup-restore"
          title={t('backup.restore.intro')}
          message={t('backup.restore.introMessage')}
        />
        <RowCard>
          <RestoreFileRow />
        </RowCard>
        <SectionTitle title={t('backup.cloud.title')} />
        <ExistingRevisions>
          {revisions => (
            <LatestRevisionCard revisions={revisions}>
              <RestoreRevisionButton revision={revisions[0]} />
            </LatestRevisionCard>
          )}
        </ExistingRevisions>
      </ScrollContent>
    </Screen>
  );
}

export function RestoreSourceScreen(): ReactNode {
  const navigation = useNavigation();
  return <RestoreSourcePage onBack={navigation.goBack} />;
}
