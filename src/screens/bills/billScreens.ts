import type { BatchFilter } from '../../domain/bills/billDraft';
import type { LanguageCode } from '../../domain/business';
import type { DateRange } from '../../domain/dates';
import { SHEET_OPTIONS } from '../../navigation/sheetOptions';
import { PayoutScreen } from '../payout/PayoutScreen';
import { BillAllScreen } from './BillAllScreen';
import { BillBuilderScreen } from './BillBuilderScreen';
import { BillDetailScreen } from './BillDetailScreen';
import { BillMessageSheet } from './BillMessageSheet';
import { BillSendListScreen } from './BillSendListScreen';
import { ReminderSheet } from './ReminderSheet';

export type BillScreenParams = {
  BillBuilder: { customerId: string; period?: DateRange };
  BillDetail: { billId: string };
  BillMessage: { billId: string; language: LanguageCode };
  BillAll: Pick<BatchFilter, 'customerType'> | undefined;
  BillSendList: BatchFilter;
  Payout: undefined;
  Reminder: { customerId: string };
};

export const billScreens = {
  BillBuilder: BillBuilderScreen,
  BillDetail: BillDetailScreen,
  BillMessage: { screen: BillMessageSheet, options: SHEET_OPTIONS },
  BillAll: BillAllScreen,
  BillSendList: BillSendListScreen,
  Payout: PayoutScreen,
  Reminder: { screen: ReminderSheet, options: SHEET_OPTIONS },
};
