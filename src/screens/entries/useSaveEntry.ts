import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/toasts/showToast';
import { formatRupees } from '../../domain/numberFormat';
import type { MilkEntryValues } from '../../domain/records';
import { type LedgerMutation, useLedgerMutation } from '../../hooks/useLedgerMutation';
import { formatLitres } from '../../i18n/formatters';
import {
  DuplicateEntryError,
  type DuplicateResolution,
} from '../../services/records/milkEntryService';
import type { UndoToken } from '../../services/records/recordWrites';
import { requestChoice } from '../../stores/dialogStore';

type SaveRequest = { draft: MilkEntryValues; duplicateResolution?: DuplicateResolution };
type SaveListener = (undoToken: UndoToken, request: SaveRequest) => void;

type SaveCallbacks = {
  /** Called as soon as the entry is stored. */
  onCommit?: SaveListener;
  /** Called once the mounted screens show the entry. */
  onSuccess?: SaveListener;
};

function requestDuplicateResolution(
  t: TFunction,
  { existingCentilitres, existingAmountPaise }: DuplicateEntryError,
): Promise<DuplicateResolution | null> {
  return requestChoice({
    title: t('ledger.errors.duplicateEntry'),
    message: t('entries.duplicate.message', {
      litres: formatLitres(t, existingCentilitres),
      amount: formatRupees(existingAmountPaise),
    }),
    choices: [
      { value: 'replace', label: t('entries.duplicate.replace') },
      { value: 'add', label: t('entries.duplicate.add') },
    ],
  });
}

/** Saves a milk entry, and asks "replace or add?" when its shift has one already. */
export function useSaveEntry({
  onCommit,
  onSuccess,
}: SaveCallbacks): LedgerMutation<MilkEntryValues> {
  const { t } = useTranslation();
  const mutation = useLedgerMutation(
    async (services, request: SaveRequest, options) => {
      const { draft, duplicateResolution } = request;
      const saveOptions = { ...options, duplicateResolution };
      const undoToken = await services.milkEntries.saveEntry(draft, saveOptions);
      onCommit?.(undoToken, request);
      return undoToken;
    },
    { onSuccess, onError: handleError },
  );

  async function handleError(error: unknown): Promise<void> {
    if (!(error instanceof DuplicateEntryError)) {
      showErrorToast(error);
      return;
    }
    const duplicateResolution = await requestDuplicateResolution(t, error);
    if (duplicateResolution) {
      await mutation.mutate({ draft: error.draft, duplicateResolution });
    }
  }

  return { mutate: draft => mutation.mutate({ draft }), isPending: mutation.isPending };
}
