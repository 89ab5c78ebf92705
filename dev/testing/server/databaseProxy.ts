import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { registerTeardown } from './teardown';
import { getTestDatabaseUrl } from './testDatabase';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy to the test file's database, which simulates an outage. */
export async function startDatabaseProxy() {
  const targetUrl = new URL(getTestDatabaseUrl());
  const clientSockets = new Set();
  let isReachable = true;

  const server = createServer(clientSocket => {
    if (!isReachable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const targetSocket = connect(targetUrl.port || DEFAULT_POSTGRES_PORT, targetUrl.hostname);
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerTeardown(() => server.close());

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  return {
    databaseUrl: proxyUrl.href,
    /** Drops every connection, and each new one until `endOutage`. */
    startOutage() {
      isReachable = false;
      clientSockets.forEach(socket => socket.destroy());
    },
    endOutage() {
      isReachable = true;
    },
  };
}
