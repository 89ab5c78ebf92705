import type { ServiceContext } from '../serviceContext';

export function createBillServices(_context: ServiceContext) {
  return {};
}
