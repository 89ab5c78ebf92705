import type { Selectable, Updateable } from 'kysely';

import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { RequestError } from '../http/errors';

export type Account = Selectable<Tables['accounts']>;

export function findAccountByPhone(
  database: Database,
  phone: string,
): Promise<Account | undefined> {
  return database.selectFrom('accounts').selectAll().where('phone', '=', phone).executeTakeFirst();
}

/** Resolves the account's id. */
export async function findOrCreateAccount(database: Database, phone: string): Promise<string> {
  const { id } = await database
    .insertInto('accounts')
    .values({ phone })
    // DO NOTHING would return no row for an existing account.
    .onConflict(conflict => conflict.column('phone').doUpdateSet({ phone }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateAccount(
  database: Database,
  accountId: string,
  changes: Updateable<Tables['accounts']>,
): Promise<void> {
  await database.updateTable('accounts').set(changes).where('id', '=', accountId).execute();
}

/** The deletion cascades to the account's sessions, purchases, revisions and parts. */
export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await database.deleteFrom('accounts').where('id', '=', accountId).execute();
}

/** Excludes every other write to the account until `transaction` ends. */
export function lockAccount(
  transaction: Database,
  accountId: string,
): Promise<Account | undefined> {
  return transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .forUpdate()
    .executeTakeFirst();
}

export function runWithAccountLock<Result>(
  database: Database,
  accountId: string,
  action: (transaction: Database, account: Account) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const account = await lockAccount(transaction, accountId);
    if (!account) {
      throw new RequestError('unauthorized', `Account ${accountId} was deleted`);
    }
    return action(transaction, account);
  });
}
