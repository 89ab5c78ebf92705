import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { showSuccessToast } from '../../components/toasts/showToast';
import { removeMovement } from '../../domain/balanceProjection';
import type { Customer } from '../../domain/customer';
import type { LedgerDate } from '../../domain/dates';
import { createId } from '../../domain/ids';
import { formatRupees } from '../../domain/numberFormat';
import type { Adjustment } from '../../domain/records';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/screenParams';
import { AdjustmentFields } from './AdjustmentFields';
import { BalanceAfterCard } from './BalanceAfterCard';
import { describeBalance } from './balanceText';
import { CustomerSheetHeader } from './CustomerSheetHeader';
import { DeleteRecordAction } from './DeleteRecordAction';
import { SheetFallback } from './SheetFallback';
import { type AdjustmentFormOutput, useAdjustmentForm } from './useAdjustmentForm';
import { useFormData } from './useFormData';

type FormProps = {
  customer: Customer;
  saved: Adjustment | null;
  recentAdjustments: Adjustment[];
  defaultDate: LedgerDate;
};

function AdjustmentForm({ customer, saved, recentAdjustments, defaultDate }: FormProps): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(() => saved?.id ?? createId());
  const form = useAdjustmentForm(saved, defaultDate);
  const closeSheet = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useLedgerMutation(
    (services, { amount, ...details }: AdjustmentFormOutput, options) => {
      const draft = { ...details, id, customerId: customer.id, amountPaise: amount };
      return services.adjustments.saveAdjustment(draft, options);
    },
    {
      onSuccess: (_, { amount, label }) => {
        showSuccessToast(t('entries.adjustment.saved', { label, amount: formatRupees(amount) }));
        closeSheet();
      },
    },
  );
  const submitAdjustment = form.handleSubmit(saveMutation.mutate);
  const saveAction = {
    label: t('common.save'),
    onPress: submitAdjustment,
    isDisabled: !form.formState.isValid,
    isLoading: saveMutation.isPending,
    testID: 'save',
  };
  const baseReceivablePaise = saved
    ? removeMovement(customer.receivablePaise, saved.kind, saved.amountPaise)
    : customer.receivablePaise;

  return (
    <Sheet primaryAction={saveAction}>
      <CustomerSheetHeader customer={customer} subtitle={describeBalance(t, customer)}>
        {saved && (
          <DeleteRecordAction recordType="adjustment" recordId={id} onDeleted={closeSheet} />
        )}
      </CustomerSheetHeader>
      <ScrollContent>
        <AdjustmentFields
          form={form}
          customerType={customer.type}
          recentAdjustments={recentAdjustments}
          onSubmit={submitAdjustment}
        />
        <BalanceAfterCard
          customerType={customer.type}
          baseReceivablePaise={baseReceivablePaise}
          kind={form.watch('kind')}
          amountText={form.watch('amount')}
        />
      </ScrollContent>
    </Sheet>
  );
}

export function AdjustmentSheet({ route: { params } }: ScreenProps<'Adjustment'>): ReactNode {
  const today = useToday();
  const { customerId, adjustmentId, date = today } = params;
  const query = useFormData(params, async services => ({
    customer: await services.customers.getCustomer(customerId),
    saved: adjustmentId ? await services.adjustments.getAdjustment(adjustmentId) : null,
    recentAdjustments: await services.adjustments.listRecentAdjustments(),
  }));
  if (!query.data) {
    return <SheetFallback query={query} />;
  }
  return <AdjustmentForm {...query.data} defaultDate={date} />;
}
