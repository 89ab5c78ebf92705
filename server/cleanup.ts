import type { FastifyInstance } from 'fastify';

import { deleteUnreferencedParts } from './backup/parts';
import type { StorageContext } from './serverContext';
import { HOUR_MS } from './time';

export async function deleteExpiredRows(context: StorageContext): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  for (const tableName of ['otpCodes', 'rateLimits', 'sessions'] as const) {
    await context.database.deleteFrom(tableName).where('expiresAt', '<=', currentTime).execute();
  }
  await deleteUnreferencedParts(context);
}

/** Any number of instances can run the cleanup at the same time. */
export function scheduleCleanup(server: FastifyInstance): void {
  const timer = setInterval(() => {
    deleteExpiredRows(server.context).catch(error => {
      server.log.error({ err: error }, 'Cleanup of expired rows failed');
    });
  }, HOUR_MS);
  server.addHook('onClose', async () => clearInterval(timer));
}
