import type { ServiceContext } from '../serviceContext';

export function createRoundServices(_context: ServiceContext) {
  return {};
}
