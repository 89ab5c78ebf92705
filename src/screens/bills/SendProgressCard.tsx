import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/buttons/AppButton';
import { HeroCard } from '../../components/HeroCard';
import { ProgressBar } from '../../components/ProgressBar';
import type { BillSummary } from '../../domain/bills/bill';
import { type BatchFilter, sumCurrentDues } from '../../domain/bills/billDraft';
import { joinDetails } from '../../i18n/formatters';
import { DueTotalsRow } from './DueTotalsRow';
import { usePdfExport } from './usePdfExport';

type Props = { bills: BillSummary[]; filter: BatchFilter };

export function SendProgressCard({ bills, filter }: Props): ReactNode {
  const { t } = useTranslation();
  const printLabel = t('bills.sendList.printAll');
  const pdfExport = usePdfExport(printLabel, services => services.billPdfs.createBatchPdf(filter));
  const billCount = bills.length;
  const sentCount = bills.filter(bill => bill.sentAt !== null).length;
  const paidCount = bills.filter(bill => bill.status === 'paid').length;
  const progressText = t('bills.sendList.progress', { sentCount, billCount });
  return (
    <HeroCard>
      <DueTotalsRow totals={sumCurrentDues(bills)} />
      <AppText variant="label" color="onHero" testID="send-progress">
        {joinDetails(progressText, t('bills.sendList.paidProgress', { paidCount }))}
      </AppText>
      <ProgressBar
        label={progressText}
        completedCount={sentCount}
        totalCount={billCount}
        isOnHero
      />
      <AppButton
        icon="printer-outline"
        label={printLabel}
        isLoading={pdfExport.isPending}
        onPress={pdfExport.startExport}
        testID="print-bills"
        variant="heroSecondary"
      />
    </HeroCard>
  );
}
