import type { TFunction } from 'i18next';

import { selectHistoryRows } from '../../database/history';
import { selectDues } from '../../database/reports';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { CSV_MIME_TYPE, CSV_PREFIX, type CsvRow, formatCsvRows } from '../../domain/csvExport';
import {
  getMonthRange,
  type LedgerDate,
  type LedgerMonth,
  listDates,
  toLedgerDate,
} from '../../domain/dates';
import { buildFileName } from '../../domain/fileNames';
import { memoizeTranslator } from '../../i18n/memoizeTranslator';
import { type FilePath, type OutgoingFile, TRANSFER_DIRECTORY } from '../../platform/files';
import type { ServiceContext } from '../serviceContext';
import { buildDueRow, buildDuesHeader, buildRegisterHeader, buildRegisterRow } from './csvRows';

const EXPORT_PATH: FilePath = `${TRANSFER_DIRECTORY}/report.csv`;

function toOutgoingFile(...nameParts: string[]): OutgoingFile {
  return { path: EXPORT_PATH, fileName: buildFileName(nameParts, 'csv'), mimeType: CSV_MIME_TYPE };
}

async function loadDayRows(sql: SqlExecutor, t: TFunction, date: LedgerDate): Promise<CsvRow[]> {
  const filter = { fromDate: date, toDate: date, customerId: null };
  const recordsNewestFirst = [
    ...(await selectHistoryRows(sql, 'payment', filter)),
    ...(await selectHistoryRows(sql, 'adjustment', filter)),
    ...(await selectHistoryRows(sql, 'milkEntry', filter)),
  ];
  const translator = memoizeTranslator(t);
  return recordsNewestFirst.reverse().map(record => buildRegisterRow(translator, record));
}

export function createCsvExportService({ database, platform }: ServiceContext) {
  return {
    /** Writes a day at a time, so that memory use does not grow with the month. */
    exportRegister(t: TFunction, month: LedgerMonth): Promise<OutgoingFile> {
      return database.runQuery(async sql => {
        const { files } = platform;
        await files.writeText(EXPORT_PATH, CSV_PREFIX + formatCsvRows([buildRegisterHeader(t)]));
        for (const date of listDates(getMonthRange(month))) {
          await files.appendText(EXPORT_PATH, formatCsvRows(await loadDayRows(sql, t, date)));
        }
        return toOutgoingFile(t('reports.csv.registerName'), month);
      });
    },

    async exportDues(t: TFunction): Promise<OutgoingFile> {
      const dues = await database.runQuery(selectDues);
      const rows = [buildDuesHeader(t), ...dues.map(due => buildDueRow(t, due))];
      await platform.files.writeText(EXPORT_PATH, CSV_PREFIX + formatCsvRows(rows));
      return toOutgoingFile(t('reports.dues.title'), toLedgerDate(platform.clock.getCurrentTime()));
    },
  };
}
