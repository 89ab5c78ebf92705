import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/Badges';
import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { SheetHeader } from '../../components/layout/Headers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { SegmentedControl, type SelectOption } from '../../components/SegmentedControl';
import { showSuccessToast } from '../../components/toasts/showToast';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { usePlatform } from '../../hooks/useServices';
import { formatMonth, formatMonthName } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import type { OutgoingFile } from '../../platform/files';
import type { Services } from '../../services/createServices';

type ExportContent = 'register' | 'dues';

export function CsvExportSheet({ route }: ScreenProps<'CsvExport'>): ReactNode {
  const { month } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents, share } = usePlatform();
  const [content, setContent] = useState<ExportContent>('register');
  const options: SelectOption<ExportContent>[] = [
    { value: 'register', label: t('reports.csv.register', { month: formatMonthName(t, month) }) },
    { value: 'dues', label: t('reports.dues.title') },
  ];

  function exportFile({ csvExports }: Services): Promise<OutgoingFile> {
    return content === 'dues' ? csvExports.exportDues(t) : csvExports.exportRegister(t, month);
  }

  const shareMutation = useLedgerMutation(async services =>
    share.shareFile(await exportFile(services)),
  );
  const saveMutation = useLedgerMutation(
    async services => documents.saveFile(await exportFile(services)),
    {
      onSuccess: outcome => {
        if (outcome === 'saved' && navigation.isFocused()) {
          navigation.goBack();
          showSuccessToast(t('reports.csv.saved'));
        }
      },
    },
  );

  return (
    <Sheet>
      <SheetHeader
        title={t('reports.csv.title')}
        subtitle={content === 'dues' ? t('calendar.today') : formatMonth(t, month)}
        leading={<IconBadge icon="table-large" tone="moneyIn" size={44} />}
      />
      <ScrollContent>
        <SegmentedControl
          label={t('reports.csv.title')}
          options={options}
          value={content}
          onChange={setContent}
          testID="csv-content"
        />
        <ButtonRow>
          <AppButton
            icon="tray-arrow-down"
            label={t('reports.csv.saveToPhone')}
            isLoading={saveMutation.isPending}
            isDisabled={shareMutation.isPending}
            onPress={saveMutation.mutate}
            testID="save-csv"
            variant="secondary"
          />
          <AppButton
            icon="share-variant-outline"
            label={t('common.share')}
            isLoading={shareMutation.isPending}
            isDisabled={saveMutation.isPending}
            onPress={shareMutation.mutate}
            testID="share-csv"
          />
        </ButtonRow>
      </ScrollContent>
    </Sheet>
  );
}
