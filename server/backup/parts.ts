import { sql } from 'kysely';

import { lockAccount, runWithAccountLock } from '../account/accounts';
import { RequestError } from '../http/errors';
import type { StorageContext } from '../serverContext';
import { addDuration, DAY_MS } from '../time';
import { assertWithinStorageLimit, compressJson } from './storage';

/** How long a part that no revision lists stays available to an interrupted upload. */
const GRACE_PERIOD_MS = 7 * DAY_MS;

type PartKey = { accountId: string; partId: string };

/** A stored part keeps its content, because earlier revisions may list it. */
export async function savePart(
  { database, clock }: StorageContext,
  key: PartKey,
  jsonBytes: Buffer,
): Promise<void> {
  const storedJson = await compressJson(jsonBytes);
  const lastUsedAt = clock.getCurrentTime();
  await runWithAccountLock(database, key.accountId, async transaction => {
    await transaction
      .insertInto('backupParts')
      .values({ ...key, ...storedJson, lastUsedAt })
      .onConflict(conflict => conflict.columns(['accountId', 'partId']).doUpdateSet({ lastUsedAt }))
      .execute();
    await assertWithinStorageLimit(transaction, key.accountId);
  });
}

export async function getGzippedPart({ database }: StorageContext, key: PartKey): Promise<Buffer> {
  const part = await database
    .selectFrom('backupParts')
    .select('gzippedJson')
    .where(builder => builder.and(key))
    .executeTakeFirst();
  if (!part) {
    throw new RequestError('backupNotFound', `Part ${key.partId} does not exist`);
  }
  return part.gzippedJson;
}

/**
 * Restarts the grace period of the stored parts among `partIds`, and resolves the ids of the
 * others. The caller holds the account lock.
 */
export async function reserveParts(
  { database, clock }: StorageContext,
  accountId: string,
  partIds: string[],
): Promise<{ missingPartIds: string[] }> {
  const storedParts = await database
    .updateTable('backupParts')
    .set({ lastUsedAt: clock.getCurrentTime() })
    .where('accountId', '=', accountId)
    .where('partId', '=', sql<string>`ANY(${partIds})`)
    .returning('partId')
    .execute();
  const storedPartIds = new Set(storedParts.map(part => part.partId));
  return { missingPartIds: partIds.filter(partId => !storedPartIds.has(partId)) };
}

export async function deleteUnreferencedParts({ database, clock }: StorageContext): Promise<void> {
  const cutoffTime = addDuration(clock.getCurrentTime(), -GRACE_PERIOD_MS);
  const accounts = await database
    .selectFrom('backupParts')
    .select('accountId')
    .distinct()
    .where('lastUsedAt', '<', cutoffTime)
    .execute();
  for (const { accountId } of accounts) {
    await database.transaction().execute(async transaction => {
      await lockAccount(transaction, accountId);
      const referencedPartIds = transaction
        .selectFrom('backupRevisions')
        .select(sql<string>`unnest(part_ids)`.as('partId'))
        .where('accountId', '=', accountId);
      await transaction
        .deleteFrom('backupParts')
        .where('accountId', '=', accountId)
        .where('lastUsedAt', '<', cutoffTime)
        .where('partId', 'not in', referencedPartIds)
        .execute();
    });
  }
}
