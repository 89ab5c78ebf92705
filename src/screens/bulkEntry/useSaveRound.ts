import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../components/toasts/showToast';
import type { BulkSummary } from '../../domain/rounds/bulkSummary';
import type { RoundKey } from '../../domain/rounds/round';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useOfferUndo } from '../../hooks/useOfferUndo';
import { joinDetails } from '../../i18n/formatters';
import type { SavedRound } from '../../services/rounds/bulkEntryService';
import { type DialogChoice, requestChoice } from '../../stores/dialogStore';
import { type BulkStore, listTypedStates } from './bulkStore';
import { useDraftGuard } from './useDraftGuard';

type CarryOverChoice = 'include' | 'exclude';

function requestCarryOverChoice(
  t: TFunction,
  { entryCount, zeroedCount, carriedCount }: BulkSummary,
): Promise<CarryOverChoice | null> {
  const choices: DialogChoice<CarryOverChoice>[] = [
    { value: 'include', label: t('bulkEntry.carried.include') },
  ];
  if (entryCount + zeroedCount > carriedCount) {
    choices.push({ value: 'exclude', label: t('bulkEntry.carried.exclude') });
  }
  return requestChoice({
    title: t('bulkEntry.carried.title'),
    message: t('bulkEntry.carried.message', { count: carriedCount }),
    choices,
  });
}

function describeSavedRound(t: TFunction, result: SavedRound): string {
  const { savedCount, deletedCount, skippedCount } = result;
  return joinDetails(
    savedCount > 0 && t('bulkEntry.savedCount', { count: savedCount }),
    deletedCount > 0 && t('bulkEntry.deletedCount', { count: deletedCount }),
    skippedCount > 0 && t('bulkEntry.zeroedCount', { count: skippedCount }),
  );
}

export function useSaveRound(
  store: BulkStore,
  round: RoundKey,
): { saveRound: (summary: BulkSummary) => Promise<void>; isSaving: boolean } {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  const closeScreen = useDraftGuard(store, round);

  function handleSuccess(result: SavedRound): void {
    const message = describeSavedRound(t, result);
    if (result.deletedCount > 0) {
      offerUndo(message, result.undoToken);
    } else {
      showSuccessToast(message);
    }
    closeScreen();
  }

  const saveMutation = useLedgerMutation(
    (services, isCarryOverConfirmed: boolean, options) => {
      const typedRows = Object.fromEntries(
        listTypedStates(store.getState()).map(state => [state.row.key, state.typedFields]),
      );
      return services.bulkEntry.saveRound(round, typedRows, { ...options, isCarryOverConfirmed });
    },
    { onSuccess: handleSuccess },
  );

  async function saveRound(summary: BulkSummary): Promise<void> {
    const choice = summary.carriedCount > 0 ? await requestCarryOverChoice(t, summary) : 'exclude';
    if (choice !== null) {
      await saveMutation.mutate(choice === 'include');
    }
  }

  return { saveRound, isSaving: saveMutation.isPending };
}
