import type { TFunction } from 'i18next';

import type { BackupSummary } from '../../api/contract';
import { joinDetails } from '../../i18n/formatters';

/** "24 customers · 2140 entries" */
export function formatBackupCounts(t: TFunction, summary: BackupSummary): string {
  return joinDetails(
    t('ledger.customerCount', { count: summary.customerCount }),
    t('ledger.entryCount', { count: summary.entryCount }),
  );
}
