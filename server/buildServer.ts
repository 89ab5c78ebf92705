import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { registerAccountRoutes } from './account/accountRoutes';
import { registerDeletionRoutes } from './accountDeletion/deletionRoutes';
import { registerAdRoutes } from './ads/adRoutes';
import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerBackupRoutes } from './backup/backupRoutes';
import { registerHealthRoutes } from './health/healthRoutes';
import { RequestError, sendError } from './http/errors';
import { createLoggerOptions, type LogOptions, registerRequestLog } from './http/logging';
import { registerPremiumRoutes } from './premium/premiumRoutes';
import type { ServerContext } from './serverContext';
import { MINUTE_MS } from './time';

/** The backup routes have their own limit. */
const MAX_BODY_BYTE_COUNT = 64 * 1024;

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}

type ServerOptions = {
  log: LogOptions;
  /** The addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string[];
};

/** Closing the server also closes `context.database`. */
export function buildServer(context: ServerContext, options: ServerOptions): FastifyInstance {
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: MINUTE_MS,
    trustProxy: options.trustedProxies,
    logger: createLoggerOptions(options.log),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
  });
  server.decorate('context', context);
  server.addHook('onClose', () => context.database.destroy());
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new RequestError('notFound', 'No route matches the method and path');
  });
  server.addHook('onRequest', async (_request, reply) => {
    // Without `no-store`, a phone's HTTP cache would keep tokens and backups on disk.
    reply.header('Cache-Control', 'no-store').header('X-Content-Type-Options', 'nosniff');
  });
  registerRequestLog(server);
  registerAuthentication(server);

  server.register(registerAccountRoutes);
  server.register(registerAdRoutes);
  server.register(registerAuthRoutes);
  server.register(registerBackupRoutes);
  server.register(registerDeletionRoutes);
  server.register(registerHealthRoutes);
  server.register(registerPremiumRoutes);
  return server;
}
