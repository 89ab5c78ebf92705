import type { Shift } from '../../domain/milk';
import { SHEET_OPTIONS } from '../../navigation/sheetOptions';
import { CustomerImportScreen } from '../customerImport/CustomerImportScreen';
import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerMenuSheet } from './CustomerMenuSheet';

export type CustomerScreenParams = {
  CustomerDetail: { customerId: string };
  /** `shift` and `routeId` are the defaults of a new customer. */
  CustomerForm: { customerId?: string; shift?: Shift; routeId?: string };
  CustomerImport: undefined;
  CustomerMenu: undefined;
};

export const customerScreens = {
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  CustomerImport: CustomerImportScreen,
  CustomerMenu: { screen: CustomerMenuSheet, options: SHEET_OPTIONS },
};
