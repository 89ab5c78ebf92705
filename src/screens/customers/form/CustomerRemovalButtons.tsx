import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/buttons/AppButton';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { showSuccessToast } from '../../../components/toasts/showToast';
import type { Customer } from '../../../domain/customer';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { requestConfirmation } from '../../../stores/dialogStore';
import { GAP } from '../../../styles/metrics';

type Props = {
  customer: Customer;
  canDelete: boolean;
  /** Closes the form without asking about unsaved changes. */
  closeForm: () => void;
};

export function CustomerRemovalButtons({ customer, canDelete, closeForm }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = customer;
  const isActive = customer.status === 'active';

  const archiveMutation = useLedgerMutation(
    services => services.customers.setCustomerStatus(id, 'archived'),
    {
      onSuccess: () => navigation.goBack(),
    },
  );
  const deleteMutation = useLedgerMutation(services => services.customers.deleteCustomer(id), {
    onSuccess: () => {
      showSuccessToast(t('customers.removal.deleted', { name }));
      closeForm();
      // The screen under the form shows the deleted customer.
      navigation.dispatch(StackActions.popTo('Home'));
    },
  });

  async function confirmArchive(question: 'archive' | 'blocked'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`customers.removal.${question}Title`, { name }),
      message: t(`customers.removal.${question}Message`),
      confirmLabel: t('customers.removal.archive'),
    });
    if (isConfirmed) {
      await archiveMutation.mutate();
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('customers.removal.deleteTitle', { name }),
      message: t('customers.removal.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMutation.mutate();
    }
  }

  return (
    <View style={styles.container}>
      <ButtonRow>
        {isActive && (
          <AppButton
            variant="secondary"
            icon="archive-outline"
            label={t('customers.removal.archive')}
            onPress={() => confirmArchive('archive')}
            testID="archive-customer"
          />
        )}
        {(isActive || canDelete) && (
          <AppButton
            variant="destructive"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={canDelete ? confirmDelete : () => confirmArchive('blocked')}
            testID="delete-customer"
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: GAP } });
