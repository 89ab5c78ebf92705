import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/Badges';
import { AppButton, type ButtonAction } from '../../components/buttons/AppButton';
import { RowCard } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { buildSampleRows } from '../../domain/customerImport/sampleRows';
import { type LedgerMutation, useLedgerMutation } from '../../hooks/useLedgerMutation';
import { describeError } from '../../i18n/errorMessages';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { SampleTable } from './SampleTable';

const GUIDE_ROWS = [
  { topic: 'rows', icon: 'table-account' },
  { topic: 'columns', icon: 'table-column-plus-after' },
  { topic: 'preview', icon: 'playlist-check' },
] as const;

type Props = { fileError: unknown; pickMutation: LedgerMutation<void> };

export function ImportGuide({ fileError, pickMutation }: Props): ReactNode {
  const { t } = useTranslation();
  const language = usePreferencesStore(preferences => preferences.language);
  const sampleRows = buildSampleRows(language, {
    firstBuyer: t('customerImport.sample.firstBuyer'),
    secondBuyer: t('customerImport.sample.secondBuyer'),
    seller: t('customerImport.sample.seller'),
    route: t('customerImport.sample.route'),
  });
  const shareMutation = useLedgerMutation(services =>
    services.customerImport.shareSampleFile(t('common.tabs.customers'), sampleRows),
  );

  const hasError = fileError !== null;
  const errorNotice = hasError && (
    <InlineNotice
      icon="file-alert-outline"
      tone="moneyOut"
      message={describeError(t, fileError)}
      testID="import-error"
    />
  );
  const pickAction: ButtonAction = {
    icon: 'folder-open-outline',
    label: t(hasError ? 'customerImport.chooseAnotherFile' : 'customerImport.chooseFile'),
    onPress: pickMutation.mutate,
    isLoading: pickMutation.isPending,
    testID: 'choose-file',
  };

  return (
    <Screen footer={errorNotice} primaryAction={pickAction}>
      <StackHeader title={t('customerImport.title')} subtitle={t('customerImport.subtitle')} />
      <ScrollContent>
        <SampleTable rows={sampleRows} />
        <RowCard>
          {GUIDE_ROWS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              title={t(`customerImport.guide.${topic}Title`)}
              subtitle={t(`customerImport.guide.${topic}Message`)}
              leading={<IconBadge icon={icon} />}
            />
          ))}
        </RowCard>
        <AppButton
          variant="secondary"
          icon="file-download-outline"
          label={t('customerImport.sample.share')}
          onPress={shareMutation.mutate}
          testID="share-sample"
        />
      </ScrollContent>
    </Screen>
  );
}
