import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type LedgerMutation, useLedgerMutation } from '../../hooks/useLedgerMutation';
import { describeError } from '../../i18n/errorMessages';
import { showMessageDialog } from '../../stores/dialogStore';

/** Asks for a file and opens its preview. */
export function usePickChartFile(): LedgerMutation<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useLedgerMutation(services => services.rateCharts.pickChartFile(), {
    onSuccess: charts => {
      if (charts) {
        navigation.navigate('RateChartPreview', { charts });
      }
    },
    // A dialog, because a toast would hide before the owner has found the cell that it names.
    onError: error =>
      showMessageDialog({
        title: t('rateCharts.import.failed'),
        message: describeError(t, error),
        cancelLabel: t('common.close'),
      }),
  });
}
