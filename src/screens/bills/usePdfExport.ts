import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../components/toasts/showToast';
import { type LedgerMutation, useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useInvalidateLedger } from '../../hooks/useLedgerQuery';
import { usePlatform } from '../../hooks/useServices';
import { describeError } from '../../i18n/errorMessages';
import type { OutgoingFile } from '../../platform/files';
import type { Services } from '../../services/createServices';
import { requestChoice, requestConfirmation } from '../../stores/dialogStore';

/** As `useLedgerMutation`, but a failure offers Retry and shows what was saved before it. */
export function usePdfMutation<Variables = void>(
  exportPdf: (services: Services, variables: Variables) => Promise<void>,
): LedgerMutation<Variables> {
  const { t } = useTranslation();
  const invalidateLedger = useInvalidateLedger();

  async function exportWithRetry(services: Services, variables: Variables): Promise<void> {
    try {
      await exportPdf(services, variables);
    } catch (error) {
      await invalidateLedger();
      const shouldRetry = await requestConfirmation({
        title: t('bills.export.failed'),
        message: describeError(t, error),
        confirmLabel: t('common.retry'),
        cancelLabel: t('common.close'),
      });
      if (shouldRetry) {
        await exportWithRetry(services, variables);
      }
    }
  }

  return useLedgerMutation(exportWithRetry);
}

/** Returns a function that opens the save dialog. Cancelling the dialog shows nothing. */
export function useSavePdf(): (file: OutgoingFile) => Promise<void> {
  const { t } = useTranslation();
  const { documents } = usePlatform();
  return async function savePdf(file) {
    if ((await documents.saveFile(file)) === 'saved') {
      showSuccessToast(t('bills.export.saved'));
    }
  };
}

/** Asks whether to share or download, then makes the PDF. `title` heads the question. */
export function usePdfExport(
  title: string,
  createPdf: (services: Services) => Promise<OutgoingFile>,
): { startExport: () => Promise<void>; isPending: boolean } {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const savePdf = useSavePdf();
  const { mutate, isPending } = usePdfMutation(
    async (services, destination: 'share' | 'download') => {
      const file = await createPdf(services);
      await (destination === 'share' ? share.shareFile(file) : savePdf(file));
    },
  );

  async function startExport(): Promise<void> {
    const destination = await requestChoice({
      title,
      choices: [
        { value: 'share', label: t('common.share') },
        { value: 'download', label: t('bills.export.download') },
      ],
    });
    if (destination) {
      await mutate(destination);
    }
  }

  return { startExport, isPending };
}
