import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DatedShift } from '../../domain/rounds/round';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { requestChoice } from '../../stores/dialogStore';
import { type BulkStore, listTypedStates } from './bulkStore';

type DraftChoice = 'keep' | 'discard';
type LeaveRequest = { choice: DraftChoice; action: NavigationAction };

/**
 * Asks whether to keep or discard the typed rows before the owner leaves. Returns the function that
 * closes the screen without asking, for use after a save.
 */
export function useDraftGuard(store: BulkStore, round: DatedShift): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const hasTypedRows = useStore(store, state => listTypedStates(state).length > 0);
  const leaveMutation = useLedgerMutation(
    ({ bulkEntry }, { choice }: LeaveRequest) => {
      const states = listTypedStates(store.getState());
      return choice === 'keep'
        ? bulkEntry.saveDrafts(round, states)
        : bulkEntry.discardDrafts(round, states);
    },
    { onSuccess: (_, { action }) => navigation.dispatch(action) },
  );

  async function requestDraftChoice(): Promise<DraftChoice | null> {
    if (listTypedStates(store.getState()).every(state => state.change === 'none')) {
      return 'discard';
    }
    return requestChoice({
      title: t('common.discard.title'),
      message: t('bulkEntry.leave.message'),
      cancelLabel: t('common.discard.cancel'),
      choices: [
        { value: 'keep', label: t('bulkEntry.leave.keep') },
        { value: 'discard', label: t('bulkEntry.leave.discard'), isDestructive: true },
      ],
    });
  }

  usePreventRemove(hasTypedRows, async ({ data: { action } }) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
      return;
    }
    const choice = await requestDraftChoice();
    if (choice !== null) {
      await leaveMutation.mutate({ choice, action });
    }
  });

  return function closeScreen() {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      navigation.goBack();
    }
  };
}
