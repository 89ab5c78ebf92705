import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { showSuccessToast } from '../../components/toasts/showToast';
import { type Bill, formatBillNumber } from '../../domain/bills/bill';
import type { BillStatement } from '../../domain/bills/billStatement';
import type { LanguageCode } from '../../domain/business';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { usePlatform } from '../../hooks/useServices';
import { usePdfMutation, useSavePdf } from './usePdfExport';

type Props = { statement: BillStatement; language: LanguageCode };

function useBillActions({ statement: { customer, period }, language }: Props) {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const savePdf = useSavePdf();

  function showSavedToast(bill: Bill): void {
    showSuccessToast(t('bills.builder.saved', { billNumber: formatBillNumber(bill) }));
  }

  return {
    saveMutation: useLedgerMutation(services => services.bills.issueBill(customer.id, period), {
      onSuccess: showSavedToast,
    }),
    regenerateMutation: useLedgerMutation(
      (services, billId: string) => services.bills.regenerateBill(billId),
      { onSuccess: showSavedToast },
    ),
    downloadMutation: usePdfMutation(async services => {
      const bill = await services.bills.issueBill(customer.id, period);
      await savePdf(await services.billPdfs.createBillPdf(bill.id, language));
    }),
    shareMutation: usePdfMutation(async services => {
      const bill = await services.bills.issueBill(customer.id, period);
      await share.shareFile(await services.billPdfs.createBillPdf(bill.id, language));
      await services.bills.markBillSent(bill.id);
    }),
  };
}

/** On a draft, each of the three buttons issues the bill. */
export function BillFooter({ statement, language }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveMutation, regenerateMutation, downloadMutation, shareMutation } = useBillActions({
    statement,
    language,
  });
  const { bill } = statement;

  if (bill?.status === 'outdated') {
    return (
      <AppButton
        icon="refresh"
        label={t('bills.detail.regenerate')}
        isLoading={regenerateMutation.isPending}
        onPress={() => regenerateMutation.mutate(bill.id)}
        testID="regenerate-bill"
      />
    );
  }
  return (
    <ButtonRow>
      {bill ? (
        <AppButton
          label={t('bills.detail.message')}
          onPress={() => navigation.navigate('BillMessage', { billId: bill.id, language })}
          testID="send-bill-text"
          variant="secondary"
        />
      ) : (
        <AppButton
          label={t('common.save')}
          isLoading={saveMutation.isPending}
          onPress={saveMutation.mutate}
          testID="save-bill"
          variant="secondary"
        />
      )}
      <AppButton
        icon="download-outline"
        label={t('bills.channels.pdf')}
        isDisabled={shareMutation.isPending}
        isLoading={downloadMutation.isPending}
        onPress={downloadMutation.mutate}
        testID="download-bill"
        variant="secondary"
      />
      <AppButton
        icon="share-variant-outline"
        label={t('common.share')}
        isDisabled={downloadMutation.isPending}
        isLoading={shareMutation.isPending}
        onPress={shareMutation.mutate}
        testID="share-bill"
      />
    </ButtonRow>
  );
}
