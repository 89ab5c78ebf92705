import { showUndoToast } from '../components/toasts/showToast';
import type { UndoToken } from '../services/records/recordWrites';
import { useLedgerMutation } from './useLedgerMutation';

/** Returns a function that offers, for five seconds, to reverse a change. It outlives the screen. */
export function useOfferUndo(): (message: string, token: UndoToken) => void {
  const undoMutation = useLedgerMutation((services, token: UndoToken) =>
    services.records.undoChange(token),
  );
  return (message, token) => showUndoToast(message, () => undoMutation.mutate(token));
}
