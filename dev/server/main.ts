import { exitWithError } from '../../server/commandLine';
import { DatabaseConnectionError } from '../../server/database/connection';
import { startServer } from '../../server/startServer';
import { DEV_API_PORT } from '../ports';
import { createDevDatabaseIfMissing } from './databases';
import { buildDevServer } from './devServer';

async function main(): Promise<void> {
  const server = await buildDevServer(await createDevDatabaseIfMissing());
  const host = process.env.HOST || '127.0.0.1';
  console.log(`API: ${await startServer(server, { host, port: DEV_API_PORT })}`);
}

main().catch(error => {
  if (error instanceof DatabaseConnectionError) {
    console.error(`${error.message}. Sign-in and cloud backup are off; the ledger still runs.`);
  } else {
    exitWithError(error);
  }
});
