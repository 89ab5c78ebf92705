// Runs one action in a process of its own. Its argument is a WorkerOptions as JSON.
import { readFileSync, writeSync } from 'node:fs';

import { createNodeDatabaseDriver } from '../standIns/nodeDatabaseDriver';
import { runWithNodeLedger } from '../standIns/nodeLedger';
import { KILL_ACTIONS, type KillActionName } from './killActions';
import { observeStatements } from './observeStatements';

export type WorkerOptions = {
  actionName: KillActionName;
  directory: string;
  backupPath: string;
  killStatementIndex: number;
  /** The worker dies exactly before the statement. The parent's signal can land inside a commit. */
  killedBy: 'worker' | 'parent';
};

const options: WorkerOptions = JSON.parse(process.argv[2]);

const driver = observeStatements(createNodeDatabaseDriver(options.directory), statementIndex => {
  if (statementIndex !== options.killStatementIndex) {
    return;
  }
  if (options.killedBy === 'worker') {
    process.kill(process.pid, 'SIGKILL');
  }
  writeSync(process.stdout.fd, 'kill');
});

runWithNodeLedger(driver, async ledger => {
  await KILL_ACTIONS[options.actionName](ledger, readFileSync(options.backupPath, 'utf8'));
  // `killStatementIndex` can be past the last statement. The database is still not closed.
  process.kill(process.pid, 'SIGKILL');
});
