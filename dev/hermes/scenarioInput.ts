import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_FILE_NAME } from '../../src/database/ledgerDatabase';
import { buildSampleDatabase } from '../samples/sampleDatabase';
import { createNodeDatabaseDriver } from '../standIns/nodeDatabaseDriver';
import { runWithNodeLedger } from '../standIns/nodeLedger';
import { buildWorkbook, type WorkbookRows } from '../testing/buildWorkbook';
import type { ScenarioInput } from './scenario';

function listSteps(firstTenths: number, stepCount: number): number[] {
  return Array.from({ length: stepCount }, (_, stepIndex) => (firstTenths + stepIndex) / 10);
}

function buildChartRows(): WorkbookRows {
  const snfSteps = listSteps(75, 21);
  const rateRows = listSteps(30, 71).map(fat => [fat, ...snfSteps.map(snf => fat * 6 + snf * 2)]);
  return [['Fat/SNF', ...snfSteps], ...rateRows];
}

/** Large enough that read-excel-file would start a Worker for the compressed sheet. */
function buildCustomerRows(): WorkbookRows {
  const customerRows = Array.from({ length: 2000 }, (_, index) => [
    `किशन शर्मा ${index}`,
    9_000_000_000 + index,
    '१,२५०',
    1.5,
  ]);
  return [['नाम', 'Phone', 'Balance', 'Litres'], ...customerRows];
}

/** Returns `rows` as an Excel file, and as a CSV file with a BOM, semicolons and CRLF. */
function encodeSpreadsheets(rows: WorkbookRows): string[] {
  const csvText = `\uFEFF${rows.map(cells => cells.join(';')).join('\r\n')}`;
  return [Buffer.from(buildWorkbook(rows)), Buffer.from(csvText)].map(file =>
    file.toString('base64'),
  );
}

/** The backup is that of the sample collection centre, whose database is written to `directory`. */
export async function buildScenarioInput(directory: string): Promise<ScenarioInput> {
  writeFileSync(
    path.join(directory, DATABASE_FILE_NAME),
    await buildSampleDatabase('centre', '2027-01-08'),
  );
  return runWithNodeLedger(createNodeDatabaseDriver(directory), async ({ services, platform }) => {
    await services.backup.exportBackup('saveDialog');
    return {
      chartFiles: encodeSpreadsheets(buildChartRows()),
      customerFiles: encodeSpreadsheets(buildCustomerRows()),
      importDefaults: {
        type: 'buyer',
        routes: [],
        priceSettings: await services.prices.getDefaults(),
      },
      backupFile: Buffer.from(platform.outputs.savedFiles[0].text).toString('base64'),
    };
  });
}
