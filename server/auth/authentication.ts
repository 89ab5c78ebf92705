import fastifyJwt from '@fastify/jwt';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { TokenClaims, TokenResponse } from '../../src/api/contract';
import { RequestError } from '../http/errors';
import { SECOND_MS } from '../time';
import { findSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the `requireSession` hook. */
    session: Session;
  }
}

function createSessionError(): RequestError {
  return new RequestError('unauthorized', 'The bearer token is missing, invalid or revoked');
}

export function registerAuthentication(server: FastifyInstance): void {
  server.decorateRequest('session');
  server.register(fastifyJwt, {
    secret: server.context.jwtSecret,
    verify: {
      algorithms: ['HS256'],
      requiredClaims: ['sessionId', 'exp'],
      // Caches only the signature check, and never past the token's `exp`.
      cache: true,
    },
  });
}

export async function issueToken(
  server: FastifyInstance,
  sessionId: string,
): Promise<TokenResponse> {
  const session = await findSession(server.context, sessionId);
  if (!session) {
    throw createSessionError();
  }
  const claims: TokenClaims = {
    userId: session.accountId,
    sessionId,
    isPremium: session.isPremium,
    exp: Math.floor(session.expiresAt.getTime() / SECOND_MS),
  };
  return { token: server.jwt.sign(claims) };
}

/** Returns null for a token that is missing, altered or expired. */
function verifyBearerToken(request: FastifyRequest): TokenClaims | null {
  const { jwt } = request.server;
  try {
    return jwt.verify<TokenClaims>(jwt.lookupToken(request));
  } catch {
    return null;
  }
}

export async function findRequestSession(request: FastifyRequest): Promise<Session | null> {
  const claims = verifyBearerToken(request);
  return claims && findSession(request.server.context, claims.sessionId);
}

// The guards are `onRequest` hooks, so a refused request's body is never parsed. `requireSession`
// must precede the others.

export async function requireSession(request: FastifyRequest): Promise<void> {
  const session = await findRequestSession(request);
  if (!session) {
    throw createSessionError();
  }
  request.session = session;
}

export async function requirePremium(request: FastifyRequest): Promise<void> {
  if (!request.session.isPremium) {
    throw new RequestError('premiumRequired', 'The account does not have premium');
  }
}

export async function requirePhoneCheck(request: FastifyRequest): Promise<void> {
  if (request.session.isPhoneCheckRequired) {
    throw new RequestError('phoneCheckRequired', 'Confirm this session with POST /auth/otp/verify');
  }
}
