import { createLedgerDatabase, type LedgerDatabase } from '../database/ledgerDatabase';
import type { SqlExecutor } from '../database/sqlExecutor';
import { type LedgerDate, type Timestamp, toLedgerDate } from '../domain/dates';
import type { AppPlatform } from '../platform/platform';

export type ServiceContext = { platform: AppPlatform; database: LedgerDatabase };

/** One user action: an open transaction, and the clock as read once at its start. */
export type LedgerTransaction = { sql: SqlExecutor; today: LedgerDate; timestamp: Timestamp };

export function createServiceContext(platform: AppPlatform): ServiceContext {
  return { platform, database: createLedgerDatabase(platform.database) };
}

export function runLedgerTransaction<T>(
  { platform, database }: ServiceContext,
  operation: (transaction: LedgerTransaction) => Promise<T>,
): Promise<T> {
  return database.runTransaction(sql => {
    const time = platform.clock.getCurrentTime();
    return operation({ sql, today: toLedgerDate(time), timestamp: time.toISOString() });
  });
}
