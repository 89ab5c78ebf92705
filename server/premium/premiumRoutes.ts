import type { FastifyInstance } from 'fastify';

import { purchaseRequestSchema } from '../../src/api/contract';
import { issueToken, requireSession } from '../auth/authentication';
import { validateRequest } from '../http/validation';
import { redeemReceipt } from './purchases';

export async function registerPremiumRoutes(server: FastifyInstance): Promise<void> {
  server.post('/premium/purchase', { onRequest: requireSession }, async ({ body, session }) => {
    const { receipt } = validateRequest(purchaseRequestSchema, body);
    await redeemReceipt(server.context, session.accountId, receipt);
    return issueToken(server, session.id);
  });
}
