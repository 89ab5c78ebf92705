import type { TFunction } from 'i18next';

import type { LedgerDate } from '../../domain/dates';
import { MutationCancelledError } from '../../hooks/useLedgerMutation';
import { formatFullDate } from '../../i18n/formatters';
import { requestConfirmation } from '../../stores/dialogStore';

/** Cancels the mutation unless the owner agrees to replace the chart that starts on `startDate`. */
export async function confirmReplacement(t: TFunction, startDate: LedgerDate): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('rateCharts.replace.title', { date: formatFullDate(t, startDate) }),
    message: t('prices.subtitle'),
    confirmLabel: t('rateCharts.replace.confirm'),
  });
  if (!isConfirmed) {
    throw new MutationCancelledError();
  }
}

export function confirmChartPricing(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t('rateCharts.buyingMode.title'),
    message: t('rateCharts.buyingMode.message'),
    confirmLabel: t('rateCharts.buyingMode.confirm'),
    cancelLabel: t('rateCharts.buyingMode.cancel'),
  });
}
