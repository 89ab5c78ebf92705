import { exitWithError } from './commandLine';
import { connectToDatabase } from './database/connection';
import { migrateDatabase } from './database/migrations';
import { parseOperatorCommand } from './operatorCommands/commandParser';
import { loadEnvironment, parseDatabaseUrl } from './settings';
import { systemClock } from './time';

async function main(): Promise<void> {
  const runCommand = parseOperatorCommand(process.argv.slice(2));
  const database = await connectToDatabase(parseDatabaseUrl(loadEnvironment()));
  await migrateDatabase(database);
  console.log(await runCommand({ database, clock: systemClock }));
  await database.destroy();
}

main().catch(exitWithError);
