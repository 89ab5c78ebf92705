import type { LedgerDate } from '../../domain/dates';
import type { MilkType, Shift } from '../../domain/milk';
import type { PaymentDirection } from '../../domain/records';
import type { RoundKey } from '../../domain/rounds/round';
import { SHEET_OPTIONS } from '../../navigation/sheetOptions';
import { QueueScreen } from '../queue/QueueScreen';
import { AdjustmentSheet } from './AdjustmentSheet';
import { CustomerDaySheet } from './CustomerDaySheet';
import { MilkEntrySheet } from './MilkEntrySheet';
import { PaymentSheet } from './PaymentSheet';

export type EntryScreenParams = {
  MilkEntry: {
    customerId: string;
    entryId?: string;
    date?: LedgerDate;
    shift?: Shift;
    milkType?: MilkType;
  };
  /** `date`, `amountPaise` and `direction` prefill a new payment. */
  Payment: {
    customerId: string;
    paymentId?: string;
    date?: LedgerDate;
    amountPaise?: number;
    direction?: PaymentDirection;
  };
  Adjustment: { customerId: string; adjustmentId?: string; date?: LedgerDate };
  CustomerDay: { customerId: string; date: LedgerDate };
  Queue: RoundKey;
};

export const entryScreens = {
  MilkEntry: { screen: MilkEntrySheet, options: SHEET_OPTIONS },
  Payment: { screen: PaymentSheet, options: SHEET_OPTIONS },
  Adjustment: { screen: AdjustmentSheet, options: SHEET_OPTIONS },
  CustomerDay: { screen: CustomerDaySheet, options: SHEET_OPTIONS },
  Queue: QueueScreen,
};
