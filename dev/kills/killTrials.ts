import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TABLE_NAMES } from '../../src/database/ledgerTables';
import { createSeededRandom } from '../samples/seededRandom';
import { createNodeDatabaseDriver } from '../standIns/nodeDatabaseDriver';
import { runWithNodeLedger } from '../standIns/nodeLedger';
import { writeBaseLedger } from './baseLedger';
import { KILL_ACTIONS, type KillActionName } from './killActions';
import { observeStatements } from './observeStatements';
import type { WorkerOptions } from './worker';

const RANDOM_SEED = 2027;
/** Above 1, so that some kills follow the commit. */
const KILL_RANGE_RATIO = 1.1;

/** How much of the action the reopened ledger holds. */
type TrialOutcome = 'absent' | 'complete' | 'partial';

/** Opens the ledger as the app does, and describes it without its random ids. */
function readFingerprint(directory: string): Promise<string> {
  const statements = [
    'PRAGMA integrity_check',
    'PRAGMA foreign_key_check',
    'SELECT receivable_paise FROM customers ORDER BY number',
    'SELECT COUNT(bill_id), SUM(amount_paise) FROM milk_entries',
    'SELECT SUM(amount_paise) FROM daily_milk_totals',
    'SELECT SUM(due_paise), SUM(payout_paid_paise) FROM bills',
    ...TABLE_NAMES.map(tableName => `SELECT COUNT(*) FROM ${tableName}`),
  ];
  return runWithNodeLedger(createNodeDatabaseDriver(directory), async ({ context }) => {
    const results = statements.map(statement =>
      context.database.runQuery(sql => sql.selectRows(statement)),
    );
    return JSON.stringify(await Promise.all(results));
  });
}

/** Runs the action to its end, and resolves its SQL statements. */
async function recordStatements(
  actionName: KillActionName,
  directory: string,
  backupText: string,
): Promise<string[]> {
  const statements: string[] = [];
  const driver = observeStatements(createNodeDatabaseDriver(directory), (_, statement) =>
    statements.push(statement),
  );
  await runWithNodeLedger(driver, ledger => KILL_ACTIONS[actionName](ledger, backupText));
  return statements;
}

async function runWorker(options: WorkerOptions): Promise<void> {
  const workerArguments = [
    '--require',
    'tsx/cjs',
    path.join(__dirname, 'worker.ts'),
    JSON.stringify(options),
  ];
  const worker = spawn(process.execPath, workerArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  worker.stdout.once('data', () => worker.kill('SIGKILL'));
  const [exitCode] = await once(worker, 'exit');
  if (exitCode) {
    throw new Error(`worker for ${options.actionName} exited with code ${exitCode}`);
  }
}

/** Kills a process at a random moment of the action, `trialCount` times, each on a new ledger file. */
export async function runKillTrials(
  actionName: KillActionName,
  trialCount: number,
): Promise<TrialOutcome[]> {
  const random = createSeededRandom(RANDOM_SEED);
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'doodh-bahi-kills-'));
  const baseDirectory = path.join(rootDirectory, 'base');
  const backupPath = path.join(rootDirectory, 'backup.json');

  function copyBaseLedger(): string {
    const directory = mkdtempSync(path.join(rootDirectory, 'copy-'));
    cpSync(baseDirectory, directory, { recursive: true });
    return directory;
  }

  try {
    mkdirSync(baseDirectory);
    const backupText = await runWithNodeLedger(
      createNodeDatabaseDriver(baseDirectory),
      writeBaseLedger,
    );
    writeFileSync(backupPath, backupText);
    const completeDirectory = copyBaseLedger();
    const statements = await recordStatements(actionName, completeDirectory, backupText);
    const outcomesByFingerprint = new Map<string, TrialOutcome>([
      [await readFingerprint(baseDirectory), 'absent'],
      [await readFingerprint(completeDirectory), 'complete'],
    ]);

    const outcomes: TrialOutcome[] = [];
    for (let trialIndex = 0; trialIndex < trialCount; trialIndex += 1) {
      const directory = copyBaseLedger();
      const killStatementIndex = random.getInteger(
        statements.indexOf('BEGIN'),
        Math.ceil(statements.length * KILL_RANGE_RATIO),
      );
      const killedBy = trialIndex % 2 === 0 ? 'worker' : 'parent';
      await runWorker({ actionName, directory, backupPath, killStatementIndex, killedBy });
      outcomes.push(outcomesByFingerprint.get(await readFingerprint(directory)) ?? 'partial');
    }
    return outcomes;
  } finally {
    rmSync(rootDirectory, { recursive: true });
  }
}
