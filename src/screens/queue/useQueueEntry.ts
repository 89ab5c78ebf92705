import { useCallback, useState } from 'react';

import { useKeypad } from '../../components/keypad/KeypadProvider';
import { type Customer, findCustomerByNumber } from '../../domain/customer';
import { EMPTY_ENTRY_TEXT, toEntryText } from '../../domain/entryInput';
import { resolvePriceBasis } from '../../domain/entryPricing';
import { createId } from '../../domain/ids';
import type { MilkType } from '../../domain/milk';
import type { MilkEntry } from '../../domain/records';
import { type FarmerQueue, getNextMilkType } from '../../domain/rounds/queue';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import type { UndoToken } from '../../services/records/recordWrites';
import { type EntryForm, useEntryForm } from '../entries/useEntryForm';
import { useSaveEntry } from '../entries/useSaveEntry';

export type QueueSave = { farmer: Customer; entry: MilkEntry; undoToken: UndoToken };

/** The entry being typed at the head of the queue. */
export type QueueEntry = {
  id: string;
  numberText: string;
  farmer: Customer | null;
  milkType: MilkType;
  form: EntryForm;
  isSaving: boolean;
  lastSave: QueueSave | null;
  changeNumber: (numberText: string) => void;
  changeMilkType: (milkType: MilkType) => void;
  selectFarmer: (farmer: Customer) => void;
  submitEntry: () => void;
  undoSave: (save: QueueSave) => void;
};

/** Returns null once the entry is undone or deleted. */
function findQueueSave(queue: FarmerQueue, undoToken: UndoToken): QueueSave | null {
  const entry = queue.entries.find(({ id }) => undoToken.addedRecordIds.includes(id));
  const farmer = queue.farmers.find(({ id }) => id === entry?.customerId);
  return entry && farmer ? { farmer, entry, undoToken } : null;
}

/** `queue.farmers` must not be empty. */
export function useQueueEntry(queue: FarmerQueue): QueueEntry {
  const { date, shift, priceBook } = queue;
  const focusField = useKeypad(keypad => keypad.focusField);
  const [id, setId] = useState(createId);
  const [numberText, setNumberText] = useState('');
  const [chosenMilkType, setChosenMilkType] = useState<MilkType | null>(null);
  const [lastUndoToken, setLastUndoToken] = useState<UndoToken | null>(null);

  const farmer = findCustomerByNumber(queue.farmers, numberText) ?? null;
  // Until a number matches, the first farmer decides the fields, so that they stay in place.
  const pricedFarmer = farmer ?? queue.farmers[0];
  const milkType = chosenMilkType ?? getNextMilkType(queue, pricedFarmer);
  const priceKey = { kind: 'purchase', milkType } as const;
  const basis = resolvePriceBasis(priceBook, pricedFarmer, priceKey);
  const form = useEntryForm({ basis, settings: priceBook }, EMPTY_ENTRY_TEXT);

  const changeNumber = useCallback((text: string) => {
    setNumberText(text);
    setChosenMilkType(null);
  }, []);

  const selectFarmer = useCallback(
    ({ number }: Customer) => {
      changeNumber(String(number));
      focusField('quantity');
    },
    [changeNumber, focusField],
  );

  // Another milk's prices can need other readings, and so remove the field that has the keypad.
  function changeMilkType(newMilkType: MilkType): void {
    setChosenMilkType(newMilkType);
    focusField('quantity');
  }

  // The form clears on commit, before the reload, so that it loses no digit of the next number.
  const saveMutation = useSaveEntry({
    onCommit: undoToken => {
      setLastUndoToken(undoToken);
      setId(createId());
      changeNumber('');
      form.reset();
      focusField('number');
    },
  });

  // An undone entry returns to the form, where its mistake can be corrected.
  const undoMutation = useLedgerMutation(
    (services, save: QueueSave) => services.records.undoChange(save.undoToken),
    {
      onSuccess: (_, save) => {
        setNumberText(String(save.farmer.number));
        setChosenMilkType(save.entry.milkType);
        form.reset(toEntryText(save.entry), { keepDefaultValues: true });
        focusField('number');
      },
    },
  );

  const submitEntry = form.handleSubmit(({ measurements }) => {
    if (farmer) {
      saveMutation.mutate({ id, customerId: farmer.id, date, shift, ...priceKey, ...measurements });
    }
  });

  return {
    id,
    numberText,
    farmer,
    milkType,
    form,
    isSaving: saveMutation.isPending,
    lastSave: lastUndoToken && findQueueSave(queue, lastUndoToken),
    changeNumber,
    changeMilkType,
    selectFarmer,
    submitEntry,
    undoSave: undoMutation.mutate,
  };
}
