import { setTimeout as waitForMs } from 'node:timers/promises';

import { sql } from 'kysely';

import { createTemporaryDatabase } from '../../dev/server/databases';
import { startDatabaseProxy } from '../../dev/testing/server/databaseProxy';
import { registerTeardown } from '../../dev/testing/server/teardown';
import {
  getAccount,
  requestOtpCode,
  signInWithCode,
  startTestApi,
} from '../../dev/testing/server/testApi';
import { buildBackupFile, createBackupClient } from '../../dev/testing/server/testBackups';
import { dumpDatabase, getTestDatabaseUrl } from '../../dev/testing/server/testDatabase';
import { deleteExpiredRows } from '../cleanup';
import { connectToDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrations';
import { DAY_MS } from '../time';

async function openDatabase(databaseUrl) {
  const database = await connectToDatabase(databaseUrl);
  registerTeardown(() => database.destroy());
  return database;
}

it('migrates once when two instances start on an empty database in parallel', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  registerTeardown(dropDatabase);
  const databases = [await openDatabase(databaseUrl), await openDatabase(databaseUrl)];

  await Promise.all(databases.map(migrateDatabase));

  const { rows } = await sql`SELECT name FROM kysely_migration`.execute(databases[0]);
  expect(rows).toEqual([{ name: '001_initial_schema' }]);
});

describe('a database outage', () => {
  it('makes GET /health answer 503', async () => {
    const proxy = await startDatabaseProxy();
    const api = await startTestApi({ databaseUrl: proxy.databaseUrl });

    proxy.startOutage();

    const response = await api.sendRequest('GET /health');
    expect(response).toMatchObject({ statusCode: 503, errorCode: 'databaseUnavailable' });
  });

  it('gives a signed-in call a 500 without details, not the 401 that signs the app out', async () => {
    const proxy = await startDatabaseProxy();
    const api = await startTestApi({ databaseUrl: proxy.databaseUrl });
    const token = await signInWithCode(api);

    proxy.startOutage();

    expect(await getAccount(api, token)).toMatchObject({
      statusCode: 500,
      body: { code: 'serverError', message: 'Internal server error' },
    });
  });

  it('needs no restart of either instance', async () => {
    const { databaseUrl, startOutage, endOutage } = await startDatabaseProxy();
    const apis = [await startTestApi({ databaseUrl }), await startTestApi({ databaseUrl })];
    const token = await signInWithCode(apis[0]);
    startOutage();
    await Promise.all(apis.map(api => getAccount(api, token)));

    endOutage();

    const responses = await Promise.all(apis.map(api => getAccount(api, token)));
    expect(responses.map(response => response.statusCode)).toEqual([200, 200]);
  });
});

describe('a connection that PostgreSQL terminates during an upload', () => {
  async function terminateBlockedConnection(database) {
    const statement = sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    while ((await statement.execute(database)).rows.length === 0) {
      await waitForMs(10);
    }
  }

  async function sendInterruptedUpload(client) {
    const database = await openDatabase(getTestDatabaseUrl());
    return database.transaction().execute(async transaction => {
      // Blocks the upload at its UPDATE of the account, after it has inserted the revision.
      await sql`LOCK TABLE accounts IN SHARE MODE`.execute(transaction);
      const responsePromise = client.uploadBackup(buildBackupFile());
      await terminateBlockedConnection(database);
      return responsePromise;
    });
  }

  it('stores no revision', async () => {
    const client = await createBackupClient(await startTestApi());

    const response = await sendInterruptedUpload(client);

    expect(response.statusCode).toBe(500);
    expect((await client.sendRequest('GET /backup')).statusCode).toBe(404);
  });

  it('does not affect the next upload', async () => {
    const client = await createBackupClient(await startTestApi());

    await sendInterruptedUpload(client);

    expect((await client.uploadBackup(buildBackupFile())).statusCode).toBe(200);
  });
});

describe('the cleanup', () => {
  async function startApiWithSessionAndCode() {
    const api = await startTestApi();
    await signInWithCode(api);
    await requestOtpCode(api);
    return api;
  }

  it('deletes expired codes, rate limits and sessions', async () => {
    const api = await startApiWithSessionAndCode();
    api.clock.advanceTime(30 * DAY_MS);

    await deleteExpiredRows(api.context);

    expect(Object.keys(await dumpDatabase())).toEqual(['accounts']);
  });

  it('keeps the rows that have not expired', async () => {
    const api = await startApiWithSessionAndCode();
    const rowsBeforeCleanup = await dumpDatabase();

    await deleteExpiredRows(api.context);

    expect(await dumpDatabase()).toEqual(rowsBeforeCleanup);
  });
});
