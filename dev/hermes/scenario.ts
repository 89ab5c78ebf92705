// The app's code that runs on both engines. It imports nothing from Node.
import { toByteArray } from 'base64-js';

import { TABLE_NAMES } from '../../src/database/ledgerTables';
import { drawQrCode } from '../../src/domain/bills/qrCode';
import { buildUpiUri } from '../../src/domain/bills/upi';
import { LANGUAGE_CODES } from '../../src/domain/business';
import { formatCsvRows } from '../../src/domain/csvExport';
import { parseCustomerTable } from '../../src/domain/customerImport/customerTable';
import type { ImportDefaults } from '../../src/domain/customerImport/importedCustomer';
import { buildImportRows } from '../../src/domain/customerImport/importPreview';
import { addMonths, getMonthRange, listDates } from '../../src/domain/dates';
import {
  parseAmountPaise,
  parsePhoneNumber,
  parseQuantityCentilitres,
} from '../../src/domain/inputParsers';
import { formatExactRupees } from '../../src/domain/numberFormat';
import { calculateAmountPaise, calculateRatePaise } from '../../src/domain/pricing';
import { parseRateChartRows } from '../../src/domain/rateChartImport';
import { getFirstSyllable, toSearchKey } from '../../src/domain/text';
import { getTranslator } from '../../src/i18n';
import { formatDateRange } from '../../src/i18n/formatters';
import { readBackupFile } from '../../src/services/backup/backupFileReader';
import { createRowValidator } from '../../src/services/backup/backupValidator';
import { parseSpreadsheetRows } from '../../src/services/spreadsheets/spreadsheetRows';

/** Files are in base64. */
export type ScenarioInput = {
  chartFiles: string[];
  customerFiles: string[];
  importDefaults: ImportDefaults;
  backupFile: string;
};

const NAMES = ['किशन शर्मा', 'கோபால்', 'ਗੁਰਪ੍ਰੀਤ', 'RAMESH', '=1+1'];

function runDomainRules(): unknown {
  const upiUri = buildUpiUri({
    upiId: 'dairy@upi',
    payeeName: NAMES[0],
    amountPaise: 50_000,
    note: 'B-1',
  });
  return {
    ratePaise: calculateRatePaise(
      { mode: 'fat', fatRateTenThousandths: 87_516 },
      { fatTenths: 60 },
    ),
    amount: formatExactRupees(calculateAmountPaise(833, 4950)),
    quantities: ['2,5', '२.५', '২.৫', '2.555', '1e2'].map(parseQuantityCentilitres),
    amounts: ['₹ 1,50,000.50', '400/-', '49,50'].map(parseAmountPaise),
    phone: parsePhoneNumber('+91 90000 00001'),
    dates: listDates(getMonthRange(addMonths('2028-03', -1))),
    names: NAMES.map(name => [getFirstSyllable(name), toSearchKey(name)]),
    csvText: formatCsvRows([NAMES]),
    qrCode: drawQrCode(upiUri),
  };
}

function runTranslations(): unknown {
  return LANGUAGE_CODES.map(getTranslator).map(t => [
    t('reports.dues.paidDaysAgo', { count: 1 }),
    t('reports.dues.paidDaysAgo', { count: 2 }),
    formatDateRange(t, getMonthRange('2026-12')),
  ]);
}

function readSheets(files: string[]): Promise<string[][][]> {
  return Promise.all(files.map(file => parseSpreadsheetRows(toByteArray(file))));
}

async function runImports({
  chartFiles,
  customerFiles,
  importDefaults,
}: ScenarioInput): Promise<unknown> {
  const customerTables = (await readSheets(customerFiles)).map(parseCustomerTable);
  return {
    charts: (await readSheets(chartFiles)).map(rows => parseRateChartRows(rows, 'cow')),
    customers: customerTables.map(table => buildImportRows(table, [], importDefaults)),
  };
}

async function runBackupParsing({ backupFile }: ScenarioInput): Promise<unknown> {
  const bytes = toByteArray(backupFile);
  const files = {
    getFileSize: async () => bytes.length,
    readBytes: async (_path: string, byteOffset: number, byteCount: number) =>
      bytes.slice(byteOffset, byteOffset + byteCount),
  };
  const validator = createRowValidator();
  const rows: unknown[] = [];
  const { summary } = await readBackupFile(
    files,
    'cache/backup.json',
    async tableRows => {
      for (const tableName of TABLE_NAMES) {
        tableRows[tableName]?.forEach(row => rows.push(validator.validateRow(tableName, row)));
      }
    },
    {},
  );
  validator.assertComplete(summary);
  return rows;
}

const SCENARIO_STEPS = {
  'domain rules': runDomainRules,
  translations: runTranslations,
  'CSV and Excel import': runImports,
  'backup parsing': runBackupParsing,
};

export type StepResult = { name: string; durationMs: number; outputJson: string };

export async function runScenario(input: ScenarioInput): Promise<StepResult[]> {
  const results: StepResult[] = [];
  for (const [name, runStep] of Object.entries(SCENARIO_STEPS)) {
    const startMs = Date.now();
    const output = await runStep(input);
    results.push({ name, durationMs: Date.now() - startMs, outputJson: JSON.stringify(output) });
  }
  return results;
}
