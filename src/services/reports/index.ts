import type { ServiceContext } from '../serviceContext';
import { createCsvExportService } from './csvExportService';
import { createHistoryService } from './historyService';
import { createReportService } from './reportService';

export function createReportServices(context: ServiceContext) {
  return {
    csvExports: createCsvExportService(context),
    history: createHistoryService(context),
    reports: createReportService(context),
  };
}
