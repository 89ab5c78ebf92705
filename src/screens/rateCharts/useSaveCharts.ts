import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../components/toasts/showToast';
import type { LedgerDate } from '../../domain/dates';
import type { PriceDefaults } from '../../domain/prices';
import type { RateChart } from '../../domain/rateChart';
import { type LedgerMutation, useLedgerMutation } from '../../hooks/useLedgerMutation';
import type { Services } from '../../services/createServices';
import { confirmChartPricing, confirmReplacement } from './chartQuestions';

type NewCharts = { charts: RateChart[]; startDate: LedgerDate };

/** Saves previewed charts and returns to the list. A first chart is offered as the buying mode. */
export function useSaveCharts(defaults: PriceDefaults): LedgerMutation<NewCharts> {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function saveCharts(
    { rateCharts }: Services,
    { charts, startDate }: NewCharts,
  ): Promise<void> {
    const storedCharts = await rateCharts.listCharts();
    const milkTypes = charts.map(chart => chart.milkType);
    const isReplacing = storedCharts.some(
      chart => chart.startDate === startDate && milkTypes.includes(chart.milkType),
    );
    if (isReplacing) {
      await confirmReplacement(t, startDate);
    }
    const isModeOffered = storedCharts.length === 0 && defaults.buyPricingMode !== 'chart';
    const isModeAccepted = isModeOffered && (await confirmChartPricing(t));
    await rateCharts.saveCharts(charts, startDate, {
      buyPricingMode: isModeAccepted ? 'chart' : defaults.buyPricingMode,
      hasMilkTypes: defaults.hasMilkTypes || charts.length > 1,
    });
  }

  return useLedgerMutation(saveCharts, {
    onSuccess: () => {
      showSuccessToast(t('rateCharts.saved'));
      navigation.navigate('RateCharts', undefined, { pop: true });
    },
  });
}
