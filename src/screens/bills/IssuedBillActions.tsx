import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { getDefaultPaymentDirection } from '../../domain/balanceProjection';
import { type BillSummary, formatBillNumber } from '../../domain/bills/bill';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { requestConfirmation } from '../../stores/dialogStore';

export function IssuedBillActions({ bill }: { bill: BillSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelMutation = useLedgerMutation(services => services.bills.cancelBill(bill.id));
  const { customerId, currentDuePaise } = bill;
  // The customer's type can have changed since the bill was issued.
  const direction = getDefaultPaymentDirection(bill.customerType);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('bills.detail.cancelTitle', { billNumber: formatBillNumber(bill) }),
      message: t('bills.detail.cancelMessage'),
      confirmLabel: t('bills.detail.cancel'),
      cancelLabel: t('bills.detail.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelMutation.mutate();
    }
  }

  return (
    <ButtonRow>
      {currentDuePaise > 0 && (
        <AppButton
          icon="currency-inr"
          label={t('customers.detail.addPayment')}
          onPress={() =>
            navigation.navigate('Payment', { customerId, amountPaise: currentDuePaise, direction })
          }
          testID="pay-bill"
          variant="secondary"
        />
      )}
      <AppButton
        icon="close-circle-outline"
        label={t('bills.detail.cancel')}
        isLoading={cancelMutation.isPending}
        onPress={confirmCancellation}
        testID="cancel-bill"
        variant="text"
      />
    </ButtonRow>
  );
}
