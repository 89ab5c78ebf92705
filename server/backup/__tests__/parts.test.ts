import { gunzipSync } from 'node:zlib';

import { OTHER_PHONE, startTestApi } from '../../../dev/testing/server/testApi';
import {
  buildBackupFile,
  createBackupClient,
  OTHER_PART_ID,
  PART,
  PART_ID,
} from '../../../dev/testing/server/testBackups';
import { deleteExpiredRows } from '../../cleanup';
import { DAY_MS } from '../../time';

const BYTES_PER_GIBIBYTE = 1024 ** 3;
const STORAGE_LIMIT_RESPONSE = { statusCode: 413, errorCode: 'storageLimitExceeded' };

async function startApiWithPart() {
  const api = await startTestApi();
  const client = await createBackupClient(api);
  expect((await client.uploadPart(PART_ID)).statusCode).toBe(204);
  return { api, client };
}

describe('an uploaded part', () => {
  it('keeps its content when its id is uploaded again', async () => {
    const { client } = await startApiWithPart();

    await client.uploadPart(PART_ID, { tables: {} });

    expect((await client.downloadPart(PART_ID)).body).toEqual(PART);
  });

  it.each([1, 2000])('of %i rows is sent with gzip to a client that accepts it', async rowCount => {
    const client = await createBackupClient(await startTestApi());
    const part = { tables: { milkEntries: Array.from({ length: rowCount }, (_, id) => ({ id })) } };
    await client.uploadPart(PART_ID, part);

    const response = await client.sendRequest(`GET /backup/parts/${PART_ID}`, {
      headers: { 'accept-encoding': 'gzip, deflate, br' },
    });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(gunzipSync(response.bodyBytes))).toEqual(part);
  });

  it('is not among the missing parts of a resumed upload', async () => {
    const { client } = await startApiWithPart();

    expect(await client.findMissingPartIds([PART_ID, OTHER_PART_ID])).toEqual([OTHER_PART_ID]);
  });

  it('does not create a backup', async () => {
    const { client } = await startApiWithPart();

    expect((await client.sendRequest('GET /backup')).statusCode).toBe(404);
  });

  it('cannot be downloaded by another account', async () => {
    const { api } = await startApiWithPart();
    const otherClient = await createBackupClient(api, OTHER_PHONE);

    const response = await otherClient.downloadPart(PART_ID);

    expect(response).toMatchObject({ statusCode: 404, errorCode: 'backupNotFound' });
  });

  it('is missing for another account', async () => {
    const { api } = await startApiWithPart();
    const otherClient = await createBackupClient(api, OTHER_PHONE);

    expect(await otherClient.findMissingPartIds([PART_ID])).toEqual([PART_ID]);
  });
});

it('keeps the previous backup when the new one lists a missing part', async () => {
  const { client } = await startApiWithPart();
  const { headers } = await client.uploadBackup(buildBackupFile({ partIds: [PART_ID] }));

  const incompleteFile = buildBackupFile({ partIds: [PART_ID, OTHER_PART_ID] });
  const response = await client.uploadBackup(incompleteFile, headers.etag);

  expect(response).toMatchObject({ statusCode: 422, errorCode: 'backupPartMissing' });
  expect((await client.sendRequest('GET /backup')).body.backup.partIds).toEqual([PART_ID]);
});

describe('an account that stores 1 GiB', () => {
  async function startApiWithFullAccount() {
    const { api, client } = await startApiWithPart();
    await api.context.database
      .updateTable('backupParts')
      .set({ storageByteCount: BYTES_PER_GIBIBYTE })
      .execute();
    return { api, client };
  }

  it('cannot add a part', async () => {
    const { client } = await startApiWithFullAccount();

    expect(await client.uploadPart(OTHER_PART_ID)).toMatchObject(STORAGE_LIMIT_RESPONSE);
    expect((await client.downloadPart(OTHER_PART_ID)).statusCode).toBe(404);
  });

  it('cannot add a revision', async () => {
    const { client } = await startApiWithFullAccount();

    expect(await client.uploadBackup(buildBackupFile())).toMatchObject(STORAGE_LIMIT_RESPONSE);
    expect((await client.sendRequest('GET /backup')).statusCode).toBe(404);
  });

  it('does not limit another account', async () => {
    const { api } = await startApiWithFullAccount();
    const otherClient = await createBackupClient(api, OTHER_PHONE);

    expect((await otherClient.uploadPart(PART_ID)).statusCode).toBe(204);
  });
});

describe('the cleanup', () => {
  async function runCleanupAfterDays(api, dayCount) {
    api.clock.advanceTime(dayCount * DAY_MS);
    await deleteExpiredRows(api.context);
  }

  it('keeps an unlisted part for seven days', async () => {
    const { api, client } = await startApiWithPart();

    await runCleanupAfterDays(api, 7);

    expect((await client.downloadPart(PART_ID)).statusCode).toBe(200);
  });

  it('deletes an unlisted part after eight days', async () => {
    const { api, client } = await startApiWithPart();
    await client.uploadBackup(buildBackupFile());

    await runCleanupAfterDays(api, 8);

    expect((await client.downloadPart(PART_ID)).statusCode).toBe(404);
  });

  it('keeps a part that a resumed upload skipped', async () => {
    const { api, client } = await startApiWithPart();
    api.clock.advanceTime(7 * DAY_MS);
    await client.findMissingPartIds([PART_ID]);

    await runCleanupAfterDays(api, 1);

    expect((await client.downloadPart(PART_ID)).statusCode).toBe(200);
  });

  it('keeps a part that only an earlier revision lists', async () => {
    const { api, client } = await startApiWithPart();
    const { headers } = await client.uploadBackup(buildBackupFile({ partIds: [PART_ID] }));
    await client.uploadBackup(buildBackupFile(), headers.etag);

    await runCleanupAfterDays(api, 8);

    expect((await client.downloadPart(PART_ID)).statusCode).toBe(200);
  });
});
