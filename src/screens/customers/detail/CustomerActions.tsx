import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/buttons/AppButton';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { showSuccessToast } from '../../../components/toasts/showToast';
import type { Customer } from '../../../domain/customer';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';

export function CustomerActions({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, name, status } = customer;
  const activateMutation = useLedgerMutation(
    services => services.customers.setCustomerStatus(customerId, 'active'),
    { onSuccess: () => showSuccessToast(t('customers.detail.activated', { name })) },
  );
  return (
    <ButtonRow>
      <AppButton
        variant="secondary"
        icon="currency-inr"
        label={t('customers.detail.addPayment')}
        onPress={() => navigation.navigate('Payment', { customerId })}
        testID="add-payment"
      />
      {status === 'active' ? (
        <AppButton
          icon="plus"
          label={t('customers.detail.addMilk')}
          onPress={() => navigation.navigate('MilkEntry', { customerId })}
          testID="add-milk"
        />
      ) : (
        <AppButton
          icon="account-check-outline"
          label={t('customers.detail.activate')}
          onPress={activateMutation.mutate}
          isLoading={activateMutation.isPending}
          testID="activate-customer"
        />
      )}
    </ButtonRow>
  );
}
