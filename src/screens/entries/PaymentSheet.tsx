import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { showSuccessToast } from '../../components/toasts/showToast';
import { removeMovement } from '../../domain/balanceProjection';
import type { Customer } from '../../domain/customer';
import { createId } from '../../domain/ids';
import { formatRupees } from '../../domain/numberFormat';
import type { Payment } from '../../domain/records';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/screenParams';
import { BalanceAfterCard } from './BalanceAfterCard';
import { describeBalance } from './balanceText';
import { CustomerSheetHeader } from './CustomerSheetHeader';
import { DeleteRecordAction } from './DeleteRecordAction';
import { PaymentFields } from './PaymentFields';
import { SheetFallback } from './SheetFallback';
import { useFormData } from './useFormData';
import { type PaymentDefaults, type PaymentFormOutput, usePaymentForm } from './usePaymentForm';

type FormProps = { customer: Customer; saved: Payment | null; defaults: PaymentDefaults };

function PaymentForm({ customer, saved, defaults }: FormProps): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(() => saved?.id ?? createId());
  const form = usePaymentForm(customer, saved, defaults);
  const closeSheet = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useLedgerMutation(
    (services, { amount, ...details }: PaymentFormOutput, options) => {
      const draft = { ...details, id, customerId: customer.id, amountPaise: amount };
      return services.payments.savePayment(draft, options);
    },
    {
      onSuccess: (_, { amount, direction }) => {
        const values = { amount: formatRupees(amount), name: customer.name };
        showSuccessToast(t(`entries.payment.saved.${direction}`, values));
        closeSheet();
      },
    },
  );
  const submitPayment = form.handleSubmit(saveMutation.mutate);
  const saveAction = {
    label: t('common.save'),
    onPress: submitPayment,
    isDisabled: !form.formState.isValid,
    isLoading: saveMutation.isPending,
    testID: 'save',
  };
  const baseReceivablePaise = saved
    ? removeMovement(customer.receivablePaise, saved.direction, saved.amountPaise)
    : customer.receivablePaise;

  return (
    <Sheet primaryAction={saveAction}>
      <CustomerSheetHeader customer={customer} subtitle={describeBalance(t, customer)}>
        {saved && <DeleteRecordAction recordType="payment" recordId={id} onDeleted={closeSheet} />}
      </CustomerSheetHeader>
      <ScrollContent>
        <PaymentFields
          form={form}
          baseReceivablePaise={baseReceivablePaise}
          onSubmit={submitPayment}
        />
        <BalanceAfterCard
          customerType={customer.type}
          baseReceivablePaise={baseReceivablePaise}
          kind={form.watch('direction')}
          amountText={form.watch('amount')}
        />
      </ScrollContent>
    </Sheet>
  );
}

export function PaymentSheet({ route: { params } }: ScreenProps<'Payment'>): ReactNode {
  const today = useToday();
  const { customerId, paymentId, date = today, amountPaise = null, direction } = params;
  const query = useFormData(params, async services => ({
    customer: await services.customers.getCustomer(customerId),
    saved: paymentId ? await services.payments.getPayment(paymentId) : null,
  }));
  if (!query.data) {
    return <SheetFallback query={query} />;
  }
  return <PaymentForm {...query.data} defaults={{ date, amountPaise, direction }} />;
}
