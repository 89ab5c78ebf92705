import type { LedgerMonth } from '../../domain/dates';
import type { DueDirection } from '../../domain/reports/dues';
import { SHEET_OPTIONS } from '../../navigation/sheetOptions';
import { HistoryCustomerScreen } from '../history/HistoryCustomerScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { CsvExportSheet } from './CsvExportSheet';
import { DuesScreen } from './DuesScreen';

export type ReportScreenParams = {
  History: { customerId?: string };
  HistoryCustomer: undefined;
  Dues: { direction: DueDirection };
  CsvExport: { month: LedgerMonth };
};

export const reportScreens = {
  History: HistoryScreen,
  HistoryCustomer: HistoryCustomerScreen,
  Dues: DuesScreen,
  CsvExport: { screen: CsvExportSheet, options: SHEET_OPTIONS },
};
