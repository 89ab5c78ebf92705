import type { ServiceContext } from '../serviceContext';

export function createReportServices(_context: ServiceContext) {
  return {};
}
