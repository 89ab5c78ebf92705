import type { DatabaseDriver } from '../../src/platform/database';
import { createServices, type Services } from '../../src/services/createServices';
import { createServiceContext, type ServiceContext } from '../../src/services/serviceContext';
import { createMemoryPlatform, type MemoryPlatform } from './memoryPlatform';

export type NodeLedger = { platform: MemoryPlatform; context: ServiceContext; services: Services };

/** Runs `operation` on the services as the app opens them, and closes the database afterwards. */
export async function runWithNodeLedger<T>(
  driver: DatabaseDriver,
  operation: (ledger: NodeLedger) => Promise<T>,
): Promise<T> {
  const platform = createMemoryPlatform(driver);
  const context = createServiceContext(platform);
  const services = createServices(context);
  try {
    await services.business.openLedger();
    return await operation({ platform, context, services });
  } finally {
    await context.database.closeConnection();
  }
}
