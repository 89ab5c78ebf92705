import type { FastifyInstance } from 'fastify';

import { pingDatabase } from '../database/connection';
import { RequestError } from '../http/errors';

export async function registerHealthRoutes(server: FastifyInstance): Promise<void> {
  server.get('/health', async () => {
    await pingDatabase(server.context.database).catch(cause => {
      throw new RequestError('databaseUnavailable', 'PostgreSQL is unreachable', { cause });
    });
    return { status: 'ok' };
  });
}
