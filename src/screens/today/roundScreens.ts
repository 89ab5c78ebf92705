import type { RoundKey } from '../../domain/rounds/round';
import { SHEET_OPTIONS } from '../../navigation/sheetOptions';
import { BulkEntryScreen } from '../bulkEntry/BulkEntryScreen';
import { AwayPeriodSheet } from '../schedule/AwayPeriodSheet';
import { DeliveryScheduleScreen } from '../schedule/DeliveryScheduleScreen';

export type RoundScreenParams = {
  BulkEntry: RoundKey;
  DeliverySchedule: { customerId: string };
  AwayPeriod: { customerId: string };
};

export const roundScreens = {
  BulkEntry: BulkEntryScreen,
  DeliverySchedule: DeliveryScheduleScreen,
  AwayPeriod: { screen: AwayPeriodSheet, options: SHEET_OPTIONS },
};
