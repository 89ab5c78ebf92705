import type { FastifyInstance } from 'fastify';

import {
  type AccountResponse,
  passwordRequestSchema,
  securityRequestSchema,
} from '../../src/api/contract';
import { requirePhoneCheck, requireSession } from '../auth/authentication';
import { changePassword } from '../auth/passwords';
import type { Session } from '../auth/sessions';
import { validateRequest } from '../http/validation';
import { deleteAccount, updateAccount } from './accounts';

function toAccountResponse(session: Session): AccountResponse {
  return {
    userId: session.accountId,
    phone: session.phone,
    isPremium: session.isPremium,
    premiumExpiresAt: session.premiumExpiresAt?.toISOString() ?? null,
    lastCloudBackupAt: session.lastCloudBackupAt?.toISOString() ?? null,
    hasPassword: session.hasPassword,
    isPhoneCheckEnabled: session.isPhoneCheckEnabled,
    isPhoneCheckRequired: session.isPhoneCheckRequired,
  };
}

export async function registerAccountRoutes(server: FastifyInstance): Promise<void> {
  const { context } = server;
  server.addHook('onRequest', requireSession);

  server.get('/account', async request => toAccountResponse(request.session));

  server.put('/account/password', { onRequest: requirePhoneCheck }, async (request, reply) => {
    const { password } = validateRequest(passwordRequestSchema, request.body);
    await changePassword(context, request.session, password);
    return reply.code(204).send();
  });

  server.put('/account/security', { onRequest: requirePhoneCheck }, async (request, reply) => {
    const { isPhoneCheckEnabled } = validateRequest(securityRequestSchema, request.body);
    await updateAccount(context.database, request.session.accountId, { isPhoneCheckEnabled });
    return reply.code(204).send();
  });

  server.delete('/account', { onRequest: requirePhoneCheck }, async (request, reply) => {
    await deleteAccount(context.database, request.session.accountId);
    return reply.code(204).send();
  });
}
