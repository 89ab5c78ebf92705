import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/buttons/AppButton';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useKeypad } from '../../../components/keypad/KeypadProvider';
import { StackHeader } from '../../../components/layout/Headers';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { showSuccessToast } from '../../../components/toasts/showToast';
import { findCustomerByNumber } from '../../../domain/customer';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import {
  createNextCustomerValues,
  type CustomerFormOutput,
  customerFormSchema,
  type CustomerFormValues,
  toCustomerDraft,
} from './customerFormSchema';
import { CustomerRemovalButtons } from './CustomerRemovalButtons';
import { DuplicateNameNotice } from './DuplicateNameNotice';
import { OptionalFields } from './OptionalFields';
import { RoundFields } from './RoundFields';
import type { CustomerFormData } from './useCustomerFormData';

type Props = CustomerFormData & { title: string; initialValues: CustomerFormValues };

type SaveRequest = { output: CustomerFormOutput; onSaved: (output: CustomerFormOutput) => void };

export function CustomerForm({ title, initialValues, ...data }: Props): ReactNode {
  const { t } = useTranslation();
  const { customer, canDelete, otherCustomers, routes, priceBook } = data;
  const form = useSchemaForm(customerFormSchema, initialValues);
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const isKeypadOpen = useKeypad(keypad => keypad.activeFieldId !== null);
  // As the content's key, it scrolls to the top and focuses the name for each new customer.
  const [savedCount, setSavedCount] = useState(0);

  const saveMutation = useLedgerMutation(
    async (services, { output }: SaveRequest, options) => {
      const draft = toCustomerDraft(output, priceBook.hasMilkTypes);
      if (customer) {
        await services.customers.updateCustomer(customer.id, draft, options);
      } else {
        await services.customers.addCustomer(draft);
      }
    },
    {
      onSuccess: (_result, { output, onSaved }) => {
        showSuccessToast(t('customers.form.saved', { name: output.name }));
        onSaved(output);
      },
    },
  );

  function startNextCustomer(savedOutput: CustomerFormOutput): void {
    form.reset(createNextCustomerValues(initialValues, savedOutput));
    setSavedCount(savedCount + 1);
  }

  // A save reloads the list before the form closes, and the new customer would match themselves.
  const comparedCustomers = saveMutation.isPending ? [] : otherCustomers;
  const numberText = useWatch({ control: form.control, name: 'number' });
  const numberOwner = findCustomerByNumber(comparedCustomers, numberText);
  const saveAction = {
    label: t('common.save'),
    onPress: form.handleSubmit(output => saveMutation.mutate({ output, onSaved: closeScreen })),
    isDisabled: !form.formState.isValid || numberOwner !== undefined,
    isLoading: saveMutation.isPending,
    testID: 'save',
  };
  const newCustomerButtons = (
    <ButtonRow>
      <AppButton
        variant="secondary"
        label={t('customers.form.saveAndAddAnother')}
        onPress={form.handleSubmit(output =>
          saveMutation.mutate({ output, onSaved: startNextCustomer }),
        )}
        isDisabled={saveAction.isDisabled}
        testID="save-and-add-another"
      />
      <AppButton {...saveAction} />
    </ButtonRow>
  );
  const actionProps =
    customer || isKeypadOpen ? { primaryAction: saveAction } : { footer: newCustomerButtons };

  return (
    <Screen {...actionProps}>
      <StackHeader title={title} subtitle={customer?.name ?? t('customers.form.subtitle')} />
      <ScrollContent key={savedCount}>
        <TextField
          control={form.control}
          name="name"
          label={t('customers.fields.name')}
          autoCapitalize="words"
          autoFocus={!customer}
        />
        <DuplicateNameNotice form={form} otherCustomers={comparedCustomers} />
        <TextField
          control={form.control}
          name="phone"
          label={t('customers.fields.phone')}
          isOptional
          inputMode="tel"
        />
        <RoundFields form={form} routes={routes} hasMilkTypes={priceBook.hasMilkTypes} />
        <OptionalFields
          form={form}
          priceBook={priceBook}
          numberOwner={numberOwner}
          isInitiallyExpanded={customer !== null}
        />
        {customer && (
          <CustomerRemovalButtons
            customer={customer}
            canDelete={canDelete}
            closeForm={closeScreen}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
