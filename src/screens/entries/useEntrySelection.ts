import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { showErrorToast } from '../../components/toasts/showToast';
import { getDefaultEntryKind, listCustomerMilkTypes } from '../../domain/customer';
import { toLedgerDate } from '../../domain/dates';
import type { EntryRules } from '../../domain/entryInput';
import { keepsStoredPrices, resolvePriceBasis } from '../../domain/entryPricing';
import { getShiftAt } from '../../domain/milk';
import type { MilkEntry } from '../../domain/records';
import { usePlatform, useServices } from '../../hooks/useServices';
import type { EntryFormData } from '../../services/records/milkEntryService';

/** The part of an entry that is chosen, not typed. It decides the form's fields and prices. */
export type EntrySelection = Pick<MilkEntry, 'date' | 'shift' | 'kind' | 'milkType'>;

type EntrySelectionState = {
  selection: EntrySelection;
  isChanged: boolean;
  rules: EntryRules;
  changeSelection: (changes: Partial<EntrySelection>) => Promise<void>;
};

function getInitialSelection(
  { customer, priceBook, saved }: EntryFormData,
  requested: Partial<EntrySelection>,
  time: Date,
): EntrySelection {
  const {
    date = toLedgerDate(time),
    shift = customer.shift === 'both' ? getShiftAt(time) : customer.shift,
    kind = getDefaultEntryKind(customer.type),
    milkType = listCustomerMilkTypes(customer, priceBook.hasMilkTypes)[0],
  } = saved?.entry ?? requested;
  return { date, shift, kind, milkType };
}

function getEntryRules(
  { customer, priceBook, saved }: EntryFormData,
  selection: EntrySelection,
): EntryRules {
  const currentBasis = resolvePriceBasis(priceBook, customer, selection);
  if (saved && keepsStoredPrices(saved, selection, currentBasis)) {
    return { basis: saved.basis, settings: priceBook, savedReading: saved.entry };
  }
  return { basis: currentBasis, settings: priceBook };
}

export function useEntrySelection(
  formData: EntryFormData,
  requested: Partial<EntrySelection>,
): EntrySelectionState {
  const { clock } = usePlatform();
  const services = useServices();
  const [initialSelection] = useState(() =>
    getInitialSelection(formData, requested, clock.getCurrentTime()),
  );
  const [selection, setSelection] = useState(initialSelection);
  const [priceBook, setPriceBook] = useState(formData.priceBook);

  async function changeSelection(changes: Partial<EntrySelection>): Promise<void> {
    try {
      // Another date can fall under another rate chart.
      if (changes.date) {
        setPriceBook(await services.prices.getPriceBook(changes.date));
      }
      setSelection(current => ({ ...current, ...changes }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    selection,
    isChanged: !shallow(selection, initialSelection),
    rules: getEntryRules({ ...formData, priceBook }, selection),
    changeSelection,
  };
}
