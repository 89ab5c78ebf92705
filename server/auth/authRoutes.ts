import type { FastifyInstance } from 'fastify';

import {
  loginRequestSchema,
  otpRequestSchema,
  otpVerifyRequestSchema,
} from '../../src/api/contract';
import { getClientAddress } from '../http/clientAddress';
import { validateRequest } from '../http/validation';
import { findRequestSession, issueToken, requireSession } from './authentication';
import { requestOtpCode } from './otpCodes';
import { signInWithPassword } from './passwords';
import { deleteSession, extendSession, signInWithOtpCode } from './sessions';

export async function registerAuthRoutes(server: FastifyInstance): Promise<void> {
  const { context } = server;

  server.post('/auth/otp/request', async (request, reply) => {
    const { phone } = validateRequest(otpRequestSchema, request.body);
    await requestOtpCode(context, phone, getClientAddress(request));
    return reply.code(204).send();
  });

  server.post('/auth/otp/verify', async request => {
    const credentials = validateRequest(otpVerifyRequestSchema, request.body);
    const currentSession = await findRequestSession(request);
    const sessionId = await signInWithOtpCode(context, credentials, currentSession);
    return issueToken(server, sessionId);
  });

  server.post('/auth/login', async request => {
    const credentials = validateRequest(loginRequestSchema, request.body);
    const sessionId = await signInWithPassword(context, credentials, getClientAddress(request));
    return issueToken(server, sessionId);
  });

  server.post('/auth/refresh', { onRequest: requireSession }, async ({ session }) => {
    await extendSession(context, session.id);
    return issueToken(server, session.id);
  });

  server.post('/auth/logout', { onRequest: requireSession }, async ({ session }, reply) => {
    await deleteSession(context, session.id);
    return reply.code(204).send();
  });
}
