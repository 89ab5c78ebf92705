import { applyRecoveries } from '../../src/domain/bills/payout';
import { TRANSFER_DIRECTORY } from '../../src/platform/files';
import type { NodeLedger } from '../standIns/nodeLedger';

const ROUND = { date: '2027-01-08', shift: 'morning', routeFilter: 'all' } as const;
const DECEMBER = { fromDate: '2026-12-01', toDate: '2026-12-31' };

/** `backupText` is a backup of an earlier state of the ledger. */
type KillAction = (ledger: NodeLedger, backupText: string) => Promise<unknown>;

/** The owner's actions that write many rows. */
export const KILL_ACTION_NAMES = ['bulkSave', 'billAll', 'payout', 'restore'] as const;
export type KillActionName = (typeof KILL_ACTION_NAMES)[number];

export const KILL_ACTIONS: Record<KillActionName, KillAction> = {
  bulkSave: ({ services }) =>
    services.bulkEntry.saveRound(ROUND, {}, { isCarryOverConfirmed: true }),

  billAll: ({ services }) =>
    services.billBatches.issueBatch({ period: DECEMBER, customerType: 'all', routeFilter: 'all' }),

  async payout({ services }) {
    const { pendingPayouts } = await services.payouts.getSheet(DECEMBER);
    const lines = applyRecoveries(pendingPayouts, {});
    await services.payouts.recordPayout({
      cycleLength: 'month',
      cycle: DECEMBER,
      mode: 'cash',
      lines,
    });
  },

  async restore({ services, platform }, backupText) {
    const path = `${TRANSFER_DIRECTORY}/backup.json` as const;
    await platform.files.writeText(path, backupText);
    await services.restore.applyRestore(
      await services.restore.prepareRestore({ kind: 'pickedFile', path }),
    );
  },
};
