import { getCustomerLanguage } from '../../domain/bills/billStatement';
import { type LedgerMutation, useLedgerMutation } from '../../hooks/useLedgerMutation';
import { type MessageChannel, useSendMessage } from '../../hooks/useSendMessage';
import { usePlatform } from '../../hooks/useServices';
import { getTranslator } from '../../i18n';
import { buildBillMessage } from '../../i18n/billText';
import { usePdfMutation } from './usePdfExport';

export type BillChannel = MessageChannel | 'pdf';

/** Sends the bill with the given id in its customer's language, and marks it sent. */
export function useBillSender(channel: BillChannel): LedgerMutation<string> {
  const { share } = usePlatform();
  const sendMessage = useSendMessage();
  const messageChannel = channel === 'sms' ? 'sms' : 'whatsApp';

  const pdfMutation = usePdfMutation(async (services, billId: string) => {
    await share.shareFile(await services.billPdfs.createBillPdf(billId));
    await services.bills.markBillSent(billId);
  });

  const messageMutation = useLedgerMutation(async (services, billId: string) => {
    const statement = await services.bills.prepareOutgoingStatement(billId);
    const text = buildBillMessage(getTranslator(getCustomerLanguage(statement)), statement);
    if (await sendMessage(messageChannel, { phone: statement.customer.phone, text })) {
      await services.bills.markBillSent(billId);
    }
  });

  return channel === 'pdf' ? pdfMutation : messageMutation;
}
