// The API of one Playwright run. Its database exists until the process receives a signal.
import { exitWithError } from '../../server/commandLine';
import { startServer } from '../../server/startServer';
import { DEV_API_PORT } from '../ports';
import { createTemporaryDatabase } from './databases';
import { buildDevServer } from './devServer';

async function main(): Promise<void> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  try {
    const server = await buildDevServer(databaseUrl);
    server.addHook('onClose', dropDatabase);
    await startServer(server, { host: '127.0.0.1', port: DEV_API_PORT });
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}

main().catch(exitWithError);
