import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { sql } from 'kysely';

import { MAX_ACCOUNT_STORAGE_BYTE_COUNT } from '../../src/api/contract';
import type { Database } from '../database/connection';
import { RequestError } from '../http/errors';

/** A minimum for each row makes the storage limit bound the row count too. */
const MIN_STORAGE_BYTE_COUNT = 16 * 1024;

const compressBytes = promisify(gzip);
const decompressBytes = promisify(gunzip);

type StoredJson = { gzippedJson: Buffer; storageByteCount: number };

export async function compressJson(jsonBytes: Buffer): Promise<StoredJson> {
  const gzippedJson = await compressBytes(jsonBytes);
  return { gzippedJson, storageByteCount: Math.max(gzippedJson.length, MIN_STORAGE_BYTE_COUNT) };
}

export async function decompressJson(gzippedJson: Buffer): Promise<string> {
  return (await decompressBytes(gzippedJson)).toString();
}

/** Call it after the writes of a transaction that holds the account lock. */
export async function assertWithinStorageLimit(
  transaction: Database,
  accountId: string,
): Promise<void> {
  const { rows } = await sql<{ byteCount: string }>`
    SELECT sum(storage_byte_count) AS byte_count FROM (
      SELECT storage_byte_count FROM backup_parts WHERE account_id = ${accountId}
      UNION ALL
      SELECT storage_byte_count FROM backup_revisions WHERE account_id = ${accountId}
    ) AS stored
  `.execute(transaction);
  const byteCount = Number(rows[0].byteCount);
  if (byteCount > MAX_ACCOUNT_STORAGE_BYTE_COUNT) {
    throw new RequestError(
      'storageLimitExceeded',
      `${byteCount} bytes exceed the account's limit of ${MAX_ACCOUNT_STORAGE_BYTE_COUNT}`,
    );
  }
}
