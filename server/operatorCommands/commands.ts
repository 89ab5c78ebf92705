import type { LedgerDate } from '../../src/domain/dates';
import { type Account, findAccountByPhone, updateAccount } from '../account/accounts';
import { CommandError } from '../commandLine';
import type { Database } from '../database/connection';
import type { StorageContext } from '../serverContext';

const END_OF_DAY_IN_INDIA = 'T23:59:59.999+05:30';

async function getAccountByPhone(database: Database, phone: string): Promise<Account> {
  const account = await findAccountByPhone(database, phone);
  if (!account) {
    throw new CommandError(`No account has the phone ${phone}; the first sign-in creates it`);
  }
  return account;
}

export async function grantPremium(
  { database, clock }: StorageContext,
  phone: string,
  lastDate: LedgerDate,
): Promise<string> {
  const premiumExpiresAt = new Date(lastDate + END_OF_DAY_IN_INDIA);
  if (premiumExpiresAt <= clock.getCurrentTime()) {
    throw new CommandError(`${lastDate} is in the past`);
  }
  const account = await getAccountByPhone(database, phone);
  if (account.premiumExpiresAt && account.premiumExpiresAt > premiumExpiresAt) {
    const currentExpiry = account.premiumExpiresAt.toISOString();
    throw new CommandError(
      `${phone} already has premium until ${currentExpiry}; run end-premium first to shorten it`,
    );
  }
  await updateAccount(database, account.id, { premiumExpiresAt });
  return `${phone} has premium until the end of ${lastDate}`;
}

export async function endPremium(
  { database, clock }: StorageContext,
  phone: string,
): Promise<string> {
  const currentTime = clock.getCurrentTime();
  const account = await getAccountByPhone(database, phone);
  if (!account.premiumExpiresAt || account.premiumExpiresAt <= currentTime) {
    throw new CommandError(`${phone} does not have premium`);
  }
  await updateAccount(database, account.id, { premiumExpiresAt: currentTime });
  return `Premium of ${phone} has ended`;
}

/** Whoever holds the lost SIM could have signed in and set a password, so both are cleared. */
export async function changePhone(
  { database }: StorageContext,
  oldPhone: string,
  newPhone: string,
): Promise<string> {
  const account = await getAccountByPhone(database, oldPhone);
  if (await findAccountByPhone(database, newPhone)) {
    throw new CommandError(
      `${newPhone} has an account; its owner can delete it at /account/delete`,
    );
  }
  await database.transaction().execute(async transaction => {
    await updateAccount(transaction, account.id, { phone: newPhone, passwordHash: null });
    await transaction.deleteFrom('sessions').where('accountId', '=', account.id).execute();
  });
  return `The account of ${oldPhone} now signs in with a code sent to ${newPhone}`;
}
