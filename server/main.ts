import { buildServer } from './buildServer';
import { exitWithError } from './commandLine';
import { connectToDatabase } from './database/connection';
import { migrateDatabase } from './database/migrations';
import type { ServerContext } from './serverContext';
import { loadEnvironment, parseServerSettings } from './settings';
import { createKannelGateway } from './sms/kannelGateway';
import { startServer } from './startServer';
import { systemClock } from './time';

async function main(): Promise<void> {
  const settings = parseServerSettings(loadEnvironment());
  const database = await connectToDatabase(settings.databaseUrl);
  await migrateDatabase(database);

  const context: ServerContext = {
    database,
    clock: systemClock,
    jwtSecret: settings.jwtSecret,
    smsGateway: createKannelGateway(settings.kannel),
    receiptVerifier: null,
    adBanner: settings.adBanner,
  };
  const server = buildServer(context, {
    log: { level: 'info' },
    trustedProxies: settings.trustedProxies,
  });
  await startServer(server, settings.address);
}

main().catch(exitWithError);
