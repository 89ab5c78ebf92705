import type { ServiceContext } from '../serviceContext';
import { createAdjustmentService } from './adjustmentService';
import { createMilkEntryService } from './milkEntryService';
import { createPaymentService } from './paymentService';
import { createQueueService } from './queueService';
import { createRecordService } from './recordService';

export function createRecordServices(context: ServiceContext) {
  return {
    adjustments: createAdjustmentService(context),
    milkEntries: createMilkEntryService(context),
    payments: createPaymentService(context),
    queue: createQueueService(context),
    records: createRecordService(context),
  };
}
