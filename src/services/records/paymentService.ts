import { findRecord, selectRecord } from '../../database/records';
import { type Payment, type PaymentDraft, paymentDraftSchema } from '../../domain/records';
import { validateInput } from '../../domain/schemas';
import { applyNewPaymentToBills, type BillChangeOptions } from '../bills/billInvalidation';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';
import { insertNewRecords, toSaveWrites, writeRecords } from './recordWrites';

export function createPaymentService(context: ServiceContext) {
  return {
    getPayment(paymentId: string): Promise<Payment> {
      return context.database.runQuery(sql => selectRecord(sql, 'payment', paymentId));
    },

    /** Adds the payment, or corrects it if `draft.id` is stored already. */
    savePayment(draft: PaymentDraft, options: BillChangeOptions = {}): Promise<void> {
      return runLedgerTransaction(context, async transaction => {
        const payment = validateInput(paymentDraftSchema, draft);
        const previous = await findRecord(transaction.sql, 'payment', payment.id);
        if (previous) {
          await writeRecords(transaction, 'payment', toSaveWrites(previous, payment), options);
          return;
        }
        await insertNewRecords(transaction, 'payment', [payment]);
        const change = { customerIds: [payment.customerId], date: payment.date };
        await applyNewPaymentToBills(transaction, change, options);
      });
    },
  };
}
