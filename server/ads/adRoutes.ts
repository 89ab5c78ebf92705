import type { FastifyInstance } from 'fastify';

import type { AdsConfigResponse } from '../../src/api/contract';

export async function registerAdRoutes(server: FastifyInstance): Promise<void> {
  const response: AdsConfigResponse = { banner: server.context.adBanner };
  server.get('/ads/config', async () => response);
}
