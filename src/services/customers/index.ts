import type { ServiceContext } from '../serviceContext';
import { createCustomerImportService } from './customerImportService';
import { createCustomerService } from './customerService';

export function createCustomerServices(context: ServiceContext) {
  return {
    customers: createCustomerService(context),
    customerImport: createCustomerImportService(context),
  };
}
