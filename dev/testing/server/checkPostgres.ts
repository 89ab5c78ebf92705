import { exitWithError } from '../../../server/commandLine';
import { pingPostgres } from '../../server/databases';

/** Jest's global set-up. It ends the run with one line instead of one failure for each test. */
export default async function checkPostgres() {
  await pingPostgres().catch(exitWithError);
}
