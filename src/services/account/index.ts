import type { ServiceContext } from '../serviceContext';

export function createAccountServices(_context: ServiceContext) {
  return {};
}
