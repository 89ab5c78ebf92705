import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DATABASE_FILE_NAME } from '../../src/database/ledgerDatabase';
import {
  addMonths,
  getMonth,
  getMonthRange,
  type LedgerDate,
  listDates,
} from '../../src/domain/dates';
import { createNodeDatabaseDriver } from '../standIns/nodeDatabaseDriver';
import { type NodeLedger, runWithNodeLedger } from '../standIns/nodeLedger';
import { createCentreSample } from './centreSample';
import { createMilkmanSample } from './milkmanSample';
import type { DayRecorder, SampleContext, SampleName } from './sampleContext';
import { createSeededRandom } from './seededRandom';

const HISTORY_MONTH_COUNT = 3;
const RANDOM_SEED = 1947;

async function createEmptySample({ services }: SampleContext): Promise<DayRecorder> {
  await services.business.createBusiness({
    name: 'Shree Ganesh Dairy',
    language: 'en',
    prices: { milkPrices: { mixed: { sellRatePaise: 6000 } } },
    routeNames: { morning: 'Morning', evening: 'Evening' },
  });
  return async () => undefined;
}

const SAMPLE_FACTORIES = {
  milkman: createMilkmanSample,
  centre: createCentreSample,
  empty: createEmptySample,
};

async function writeSample(
  { platform, context, services }: NodeLedger,
  sampleName: SampleName,
  today: LedgerDate,
): Promise<void> {
  // The file is temporary, so its thousands of commits need not wait for the disk.
  await context.database.runQuery(sql => sql.runStatement('PRAGMA synchronous = OFF'));
  const { fromDate } = getMonthRange(addMonths(getMonth(today), -HISTORY_MONTH_COUNT));
  platform.clock.setTime(`${fromDate}T05:00`);

  const random = createSeededRandom(RANDOM_SEED);
  const sampleContext = { services, random, startDate: fromDate, today };
  const recordDay = await SAMPLE_FACTORIES[sampleName](sampleContext);
  for (const date of listDates({ fromDate, toDate: today })) {
    platform.clock.setTime(`${date}T06:00`);
    await recordDay(date);
  }
}

/** Writes a sample business through the services, day by day, and returns its database file. */
export async function buildSampleDatabase(
  sampleName: SampleName,
  today: LedgerDate,
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'doodh-bahi-sample-'));
  try {
    await runWithNodeLedger(createNodeDatabaseDriver(directory), ledger =>
      writeSample(ledger, sampleName, today),
    );
    return await readFile(path.join(directory, DATABASE_FILE_NAME));
  } finally {
    await rm(directory, { recursive: true });
  }
}
