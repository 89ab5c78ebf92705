import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../components/toasts/showToast';
import type { CustomRateChange } from '../../domain/customRates';
import { formatRupees } from '../../domain/numberFormat';
import type { PriceDefaultsChange } from '../../domain/prices';
import {
  type LedgerMutation,
  MutationCancelledError,
  useLedgerMutation,
} from '../../hooks/useLedgerMutation';
import { requestChoice } from '../../stores/dialogStore';

/** Saves the default prices, after offering to move custom rates by the same amount. */
export function useSavePrices(onSaved: () => void): LedgerMutation<PriceDefaultsChange> {
  const { t } = useTranslation();

  async function confirmCustomRateChanges(rateChanges: CustomRateChange[]): Promise<boolean> {
    const [example] = rateChanges;
    const choice = await requestChoice({
      title: t('prices.customRates.title'),
      message: t('prices.customRates.message', {
        count: new Set(rateChanges.map(change => change.customerId)).size,
        name: example.customerName,
        oldRate: formatRupees(example.oldRatePaise),
        newRate: formatRupees(example.newRatePaise),
      }),
      choices: [
        { value: 'move', label: t('prices.customRates.move') },
        { value: 'keep', label: t('prices.customRates.keep') },
      ],
    });
    if (choice === null) {
      throw new MutationCancelledError();
    }
    return choice === 'move';
  }

  return useLedgerMutation(
    async (services, changes: PriceDefaultsChange) => {
      const rateChanges = await services.prices.previewCustomRateChanges(changes);
      const shouldMoveCustomRates =
        rateChanges.length > 0 && (await confirmCustomRateChanges(rateChanges));
      await services.prices.saveDefaults(changes, { shouldMoveCustomRates });
    },
    {
      onSuccess: () => {
        showSuccessToast(t('prices.saved'));
        onSaved();
      },
    },
  );
}
