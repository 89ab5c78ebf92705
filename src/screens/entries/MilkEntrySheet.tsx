import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { showSuccessToast } from '../../components/toasts/showToast';
import { EMPTY_ENTRY_TEXT, toEntryText } from '../../domain/entryInput';
import { createId } from '../../domain/ids';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOfferUndo } from '../../hooks/useOfferUndo';
import { useToday } from '../../hooks/useToday';
import { formatLitres, joinDetails } from '../../i18n/formatters';
import { describeMilkType } from '../../i18n/recordText';
import type { ScreenProps } from '../../navigation/screenParams';
import type { EntryFormData } from '../../services/records/milkEntryService';
import { CustomerSheetHeader } from './CustomerSheetHeader';
import { DeleteRecordAction } from './DeleteRecordAction';
import { EntrySelectionFields } from './EntrySelectionFields';
import { MeasurementFields } from './MeasurementFields';
import { RateCard } from './RateCard';
import { SendSlipAction } from './SendSlipAction';
import { SheetFallback } from './SheetFallback';
import { useEntryForm } from './useEntryForm';
import { type EntrySelection, useEntrySelection } from './useEntrySelection';
import { useFormData } from './useFormData';
import { useSaveEntry } from './useSaveEntry';

type FormProps = { formData: EntryFormData; requested: Partial<EntrySelection> };

function MilkEntryForm({ formData, requested }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { customer, priceBook, saved } = formData;
  const [id] = useState(() => saved?.entry.id ?? createId());
  const { selection, isChanged, rules, changeSelection } = useEntrySelection(formData, requested);
  const form = useEntryForm(rules, saved ? toEntryText(saved.entry) : EMPTY_ENTRY_TEXT);
  const isDirty = form.formState.isDirty || (saved !== null && isChanged);
  const closeSheet = useDiscardGuard(isDirty);
  const offerUndo = useOfferUndo();
  const saveMutation = useSaveEntry({
    onSuccess: (undoToken, { draft, duplicateResolution }) => {
      if (duplicateResolution === 'replace') {
        offerUndo(t('entries.duplicate.replaced'), undoToken);
      } else {
        const litres = formatLitres(t, draft.quantityCentilitres);
        showSuccessToast(t('entries.milk.saved', { litres, name: customer.name }));
      }
      closeSheet();
    },
  });
  const submitEntry = form.handleSubmit(({ measurements }) =>
    saveMutation.mutate({ id, customerId: customer.id, ...selection, ...measurements }),
  );
  const saveAction = {
    label: t('common.save'),
    onPress: submitEntry,
    isDisabled: form.input.measurements === null,
    isLoading: saveMutation.isPending,
    testID: 'save',
  };
  const subtitle = joinDetails(
    t('ledger.customerNumber', { number: customer.number }),
    t(`ledger.shifts.${selection.shift}`),
    describeMilkType(t, selection.milkType),
  );

  return (
    <Sheet primaryAction={saveAction}>
      <CustomerSheetHeader customer={customer} subtitle={subtitle}>
        {saved && !isDirty && <SendSlipAction customer={customer} entry={saved.entry} />}
        {saved && (
          <DeleteRecordAction recordType="milkEntry" recordId={id} onDeleted={closeSheet} />
        )}
      </CustomerSheetHeader>
      <ScrollContent>
        <EntrySelectionFields
          selection={selection}
          hasMilkTypes={priceBook.hasMilkTypes}
          onChange={changeSelection}
        />
        <MeasurementFields autoFocus form={form} onSubmit={submitEntry} />
      </ScrollContent>
      <RateCard form={form} isNewEntry={!saved} onSubmit={submitEntry} />
    </Sheet>
  );
}

export function MilkEntrySheet({ route: { params } }: ScreenProps<'MilkEntry'>): ReactNode {
  const today = useToday();
  const query = useFormData(params, services =>
    services.milkEntries.getFormData(params.customerId, params.date ?? today, params.entryId),
  );
  if (!query.data) {
    return <SheetFallback query={query} />;
  }
  return <MilkEntryForm formData={query.data} requested={params} />;
}
