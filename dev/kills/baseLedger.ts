import { listDates } from '../../src/domain/dates';
import type { NodeLedger } from '../standIns/nodeLedger';

// More customers than one INSERT statement holds, so that every action takes several statements.
const CUSTOMER_COUNT = 150;

async function saveRounds(
  { services }: NodeLedger,
  fromDate: string,
  toDate: string,
): Promise<void> {
  for (const date of listDates({ fromDate, toDate })) {
    const round = { date, shift: 'morning', routeFilter: 'all' } as const;
    const { rows } = await services.bulkEntry.getRound(round);
    const typedRows = Object.fromEntries(rows.map(row => [row.key, { quantity: '2.5' }]));
    await services.bulkEntry.saveRound(round, typedRows);
  }
}

/** Writes buyers and sellers with unbilled milk, and resolves a backup taken halfway. */
export async function writeBaseLedger(ledger: NodeLedger): Promise<string> {
  const { services, platform } = ledger;
  await services.business.createBusiness({
    name: 'Shree Ganesh Dairy',
    language: 'en',
    prices: { milkPrices: { mixed: { sellRatePaise: 6000, buyRatePaise: 4000 } } },
    routeNames: { morning: 'Morning', evening: 'Evening' },
  });
  for (let number = 1; number <= CUSTOMER_COUNT; number += 1) {
    const type = number % 2 === 0 ? 'seller' : 'buyer';
    await services.customers.addCustomer({ name: `Customer ${number}`, type });
  }
  await saveRounds(ledger, '2026-12-28', '2026-12-29');
  await services.backup.exportBackup('saveDialog');
  await saveRounds(ledger, '2026-12-30', '2026-12-31');
  return platform.outputs.savedFiles[0].text;
}
