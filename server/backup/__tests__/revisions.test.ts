import { gunzipSync, gzipSync } from 'node:zlib';

import { OTHER_PHONE, startTestApi } from '../../../dev/testing/server/testApi';
import { buildBackupFile, createBackupClient } from '../../../dev/testing/server/testBackups';
import { DAY_MS } from '../../time';

const CONFLICT_RESPONSE = { statusCode: 409, errorCode: 'backupConflict' };
const NOT_FOUND_RESPONSE = { statusCode: 404, errorCode: 'backupNotFound' };

/** The revisions have an `entryCount` of 1, 2, 3 and so on. Resolves the responses. */
async function uploadRevisions(client, revisionCount) {
  const responses = [];
  for (let entryCount = 1; entryCount <= revisionCount; entryCount += 1) {
    const entityTag = responses.at(-1)?.headers.etag;
    responses.push(await client.uploadBackup(buildBackupFile({ entryCount }), entityTag));
  }
  return responses;
}

async function listEntryCounts(client) {
  const { body } = await client.sendRequest('GET /backup/revisions');
  return body.revisions.map(revision => revision.summary.entryCount);
}

describe('a backup', () => {
  it('is not found before the first upload', async () => {
    const client = await createBackupClient(await startTestApi());

    expect(await client.sendRequest('GET /backup')).toMatchObject(NOT_FOUND_RESPONSE);
  });

  it('is returned with its time and revision by another instance', async () => {
    const client = await createBackupClient(await startTestApi());
    const otherClient = await createBackupClient(await startTestApi());

    const { revisionId } = (await client.uploadBackup(buildBackupFile())).body;

    const response = await otherClient.sendRequest('GET /backup');
    expect(response.headers.etag).toBe(`"${revisionId}"`);
    expect(response.body).toEqual({
      revisionId,
      lastCloudBackupAt: '2100-01-01T00:00:00.000Z',
      backup: buildBackupFile(),
    });
  });

  it('sets lastCloudBackupAt of the account', async () => {
    const client = await createBackupClient(await startTestApi());

    await client.uploadBackup(buildBackupFile());

    const { body } = await client.sendRequest('GET /account');
    expect(body.lastCloudBackupAt).toBe('2100-01-01T00:00:00.000Z');
  });

  it('can be uploaded and downloaded with gzip', async () => {
    const client = await createBackupClient(await startTestApi());
    const backupFile = { ...buildBackupFile(), tables: { customers: Array(9000).fill('रमेश') } };

    await client.sendRequest('PUT /backup', {
      headers: { 'content-encoding': 'gzip' },
      body: gzipSync(JSON.stringify(backupFile)),
    });

    const headers = { 'accept-encoding': 'gzip' };
    const { bodyBytes } = await client.sendRequest('GET /backup', { headers });
    expect(JSON.parse(gunzipSync(bodyBytes)).backup).toEqual(backupFile);
  });

  it.each([
    { description: 'a NUL character', businessName: 'Shyam\u0000Dairy' },
    { description: 'an unpaired surrogate', businessName: 'Shyam \uD83D' },
    { description: 'quotes and a backslash', businessName: `Shyam's "Dairy" \\` },
  ])('keeps a business name with $description', async ({ businessName }) => {
    const client = await createBackupClient(await startTestApi());

    await client.uploadBackup(buildBackupFile({ businessName }));

    const { revisions } = (await client.sendRequest('GET /backup/revisions')).body;
    const { backup } = (await client.sendRequest('GET /backup')).body;
    expect(revisions[0].summary.businessName).toBe(businessName);
    expect(backup.summary.businessName).toBe(businessName);
  });
});

describe('replacing a backup', () => {
  it('is refused without If-Match', async () => {
    const client = await createBackupClient(await startTestApi());
    await uploadRevisions(client, 1);

    const response = await client.uploadBackup(buildBackupFile({ entryCount: 0 }));

    expect(response).toMatchObject(CONFLICT_RESPONSE);
    expect(await listEntryCounts(client)).toEqual([1]);
  });

  it('is refused with a stale If-Match', async () => {
    const client = await createBackupClient(await startTestApi());
    const [{ headers }] = await uploadRevisions(client, 2);

    const response = await client.uploadBackup(buildBackupFile({ entryCount: 0 }), headers.etag);

    expect(response).toMatchObject(CONFLICT_RESPONSE);
    expect(await listEntryCounts(client)).toEqual([2, 1]);
  });

  it('succeeds once when two instances receive the same If-Match in parallel', async () => {
    const client = await createBackupClient(await startTestApi());
    const otherClient = await createBackupClient(await startTestApi());
    const [{ headers }] = await uploadRevisions(client, 1);

    const responses = await Promise.all([
      client.uploadBackup(buildBackupFile({ entryCount: 2 }), headers.etag),
      otherClient.uploadBackup(buildBackupFile({ entryCount: 3 }), headers.etag),
    ]);

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('returns the same revision when the request is repeated after a lost response', async () => {
    const client = await createBackupClient(await startTestApi());
    const [{ headers }, lostResponse] = await uploadRevisions(client, 2);

    const response = await client.uploadBackup(buildBackupFile({ entryCount: 2 }), headers.etag);

    expect(response).toMatchObject({ statusCode: 200, body: lostResponse.body });
  });
});

describe('revisions', () => {
  it('are the latest seven, newest first', async () => {
    const client = await createBackupClient(await startTestApi());

    await uploadRevisions(client, 9);

    expect(await listEntryCounts(client)).toEqual([9, 8, 7, 6, 5, 4, 3]);
  });

  it('stay in upload order when the clock goes back', async () => {
    const api = await startTestApi();
    const client = await createBackupClient(api);
    const [{ headers }] = await uploadRevisions(client, 1);

    api.clock.advanceTime(-DAY_MS);
    await client.uploadBackup(buildBackupFile({ entryCount: 2 }), headers.etag);

    expect(await listEntryCounts(client)).toEqual([2, 1]);
  });

  it('can be downloaded after they are replaced', async () => {
    const client = await createBackupClient(await startTestApi());
    const [{ body }] = await uploadRevisions(client, 2);

    const response = await client.sendRequest(`GET /backup/revisions/${body.revisionId}`);

    expect(response.body.backup.summary.entryCount).toBe(1);
  });
});

describe('another account', () => {
  async function createClientsWithOneBackup() {
    const api = await startTestApi();
    const ownerClient = await createBackupClient(api);
    const { revisionId } = (await ownerClient.uploadBackup(buildBackupFile())).body;
    return { ownerClient, revisionId, otherClient: await createBackupClient(api, OTHER_PHONE) };
  }

  it('does not get the backup as its latest', async () => {
    const { otherClient } = await createClientsWithOneBackup();

    expect(await otherClient.sendRequest('GET /backup')).toMatchObject(NOT_FOUND_RESPONSE);
  });

  it('does not list the revision', async () => {
    const { otherClient } = await createClientsWithOneBackup();

    expect(await listEntryCounts(otherClient)).toEqual([]);
  });

  it('cannot download the revision by its id', async () => {
    const { otherClient, revisionId } = await createClientsWithOneBackup();

    const response = await otherClient.sendRequest(`GET /backup/revisions/${revisionId}`);

    expect(response).toMatchObject(NOT_FOUND_RESPONSE);
  });

  it('does not evict the revision with its own uploads', async () => {
    const { ownerClient, otherClient } = await createClientsWithOneBackup();

    await uploadRevisions(otherClient, 8);

    expect(await listEntryCounts(ownerClient)).toEqual([1]);
  });
});
