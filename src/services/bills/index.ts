import type { ServiceContext } from '../serviceContext';
import { createBillBatchService } from './billBatchService';
import { createBillPdfService } from './billPdfService';
import { createBillService } from './billService';
import { createPayoutService } from './payoutService';

export function createBillServices(context: ServiceContext) {
  const bills = createBillService(context);
  return {
    bills,
    billBatches: createBillBatchService(context),
    billPdfs: createBillPdfService(context, bills),
    payouts: createPayoutService(context),
  };
}
