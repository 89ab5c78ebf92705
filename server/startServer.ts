import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import { scheduleCleanup } from './cleanup';
import { CommandError } from './commandLine';
import { SECOND_MS } from './time';

/** Longer than the app's request timeout of 15 seconds. */
const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

/** Listens until a signal arrives, then finishes the open requests. Resolves the server's URL. */
export async function startServer(
  server: FastifyInstance,
  address: { host: string; port: number },
): Promise<string> {
  scheduleCleanup(server);
  // A keep-alive connection that is busy at shutdown would otherwise stay open until the timeout.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) {
      reply.header('Connection', 'close');
    }
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ signal, err }) => {
    if (err) {
      server.log.error({ err }, 'Uncaught error');
    }
    server.log.info({ signal }, 'Server is shutting down');
    await server.close();
  });
  return server.listen(address).catch(error => {
    throw new CommandError(`Cannot listen on ${address.host}:${address.port}: ${error.message}`);
  });
}
