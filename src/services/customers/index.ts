import type { ServiceContext } from '../serviceContext';
import { createCustomerService } from './customerService';

export function createCustomerServices(context: ServiceContext) {
  return { customers: createCustomerService(context) };
}
