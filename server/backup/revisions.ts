import {
  type BackupFile,
  type BackupRevision,
  type BackupSavedResponse,
  formatEntityTag,
} from '../../src/api/contract';
import { runWithAccountLock, updateAccount } from '../account/accounts';
import type { Database } from '../database/connection';
import { RequestError } from '../http/errors';
import type { StorageContext } from '../serverContext';
import { reserveParts } from './parts';
import { assertWithinStorageLimit, compressJson, decompressJson } from './storage';

const MAX_REVISION_COUNT = 7;

export type StoredRevision = BackupSavedResponse & { jsonText: string };

type BackupUpload = {
  backupFile: BackupFile;
  /** The body that `backupFile` was parsed from. */
  jsonBytes: Buffer;
  /** The request's `If-Match` header. */
  expectedEntityTag: string | undefined;
};

/** Newest first. */
function selectRevisions(database: Database, accountId: string) {
  return database
    .selectFrom('backupRevisions')
    .where('accountId', '=', accountId)
    .orderBy('sequenceNumber', 'desc');
}

function toSavedResponse(revision: { id: string; savedAt: Date }): BackupSavedResponse {
  return { revisionId: revision.id, lastCloudBackupAt: revision.savedAt.toISOString() };
}

export async function listRevisions(
  { database }: StorageContext,
  accountId: string,
): Promise<BackupRevision[]> {
  const rows = await selectRevisions(database, accountId)
    .select(['id', 'savedAt', 'header'])
    .execute();
  return rows.map(row => ({
    revisionId: row.id,
    savedAt: row.savedAt.toISOString(),
    ...row.header,
  }));
}

/** Without `revisionId`, resolves the newest revision. */
export async function getRevision(
  { database }: StorageContext,
  accountId: string,
  revisionId?: string,
): Promise<StoredRevision> {
  const query = selectRevisions(database, accountId).select(['id', 'savedAt', 'gzippedJson']);
  const filteredQuery = revisionId ? query.where('id', '=', revisionId) : query.limit(1);
  const revision = await filteredQuery.executeTakeFirst();
  if (!revision) {
    throw new RequestError('backupNotFound', 'The account has no such backup');
  }
  return { ...toSavedResponse(revision), jsonText: await decompressJson(revision.gzippedJson) };
}

async function assertPartsStored(
  context: StorageContext,
  accountId: string,
  partIds: string[],
): Promise<void> {
  const { missingPartIds } = await reserveParts(context, accountId, partIds);
  if (missingPartIds.length > 0) {
    throw new RequestError('backupPartMissing', `Part ${missingPartIds[0]} was not uploaded`);
  }
}

async function deleteOldRevisions(database: Database, accountId: string): Promise<void> {
  const oldIds = selectRevisions(database, accountId).select('id').offset(MAX_REVISION_COUNT);
  await database.deleteFrom('backupRevisions').where('id', 'in', oldIds).execute();
}

export async function saveRevision(
  context: StorageContext,
  accountId: string,
  { backupFile, jsonBytes, expectedEntityTag }: BackupUpload,
): Promise<BackupSavedResponse> {
  const { schemaVersion, exportedAt, summary, partIds = [] } = backupFile;
  const header = JSON.stringify({ schemaVersion, exportedAt, summary });
  const storedJson = await compressJson(jsonBytes);

  return runWithAccountLock(context.database, accountId, async database => {
    const latestRevision = await selectRevisions(database, accountId)
      .select(['id', 'savedAt', 'gzippedJson'])
      .limit(1)
      .executeTakeFirst();
    // A client that lost the response repeats the request with its previous `If-Match`.
    if (latestRevision?.gzippedJson.equals(storedJson.gzippedJson)) {
      return toSavedResponse(latestRevision);
    }
    if (latestRevision && expectedEntityTag !== formatEntityTag(latestRevision.id)) {
      throw new RequestError('backupConflict', 'If-Match does not name the latest revision');
    }
    await assertPartsStored({ ...context, database }, accountId, partIds);

    const savedAt = context.clock.getCurrentTime();
    const revision = await database
      .insertInto('backupRevisions')
      .values({ accountId, savedAt, header, partIds, ...storedJson })
      .returning(['id', 'savedAt'])
      .executeTakeFirstOrThrow();
    await updateAccount(database, accountId, { lastCloudBackupAt: savedAt });
    await deleteOldRevisions(database, accountId);
    await assertWithinStorageLimit(database, accountId);
    return toSavedResponse(revision);
  });
}
