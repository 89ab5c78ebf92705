import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnEntry } from '../../dev/server/entryProcess';
import { startDatabaseProxy } from '../../dev/testing/server/databaseProxy';
import { KANNEL_RESPONSES, startKannelStandIn } from '../../dev/testing/server/kannelStandIn';
import { registerTeardown } from '../../dev/testing/server/teardown';
import { JWT_SECRET, PHONE, signInWithCode, startTestApi } from '../../dev/testing/server/testApi';
import { getTestDatabaseUrl } from '../../dev/testing/server/testDatabase';
import { FAKE_RECEIPT_PREFIX, TEST_LOGINS } from '../../dev/testLogins';

function buildEnvironment(overrides) {
  return {
    DATABASE_URL: getTestDatabaseUrl(),
    JWT_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    SMS_GATEWAY_URL: 'http://kannel.test/cgi-bin/sendsms',
    SMS_GATEWAY_USERNAME: 'ledger',
    SMS_GATEWAY_PASSWORD: 'gateway-password',
    SMS_SENDER_ID: 'DOODHB',
    AD_BANNER_TITLE: 'पशु आहार',
    AD_BANNER_URL: 'tel:9123456780',
    ...overrides,
  };
}

async function runEntry(entryPath, options) {
  const entryProcess = spawnEntry(entryPath, options);
  registerTeardown(entryProcess.stopProcess);
  return { exitCode: await entryProcess.waitForExit(), output: entryProcess.getOutput() };
}

async function startProductionServer(getKannelResponse) {
  const kannel = await startKannelStandIn(getKannelResponse);
  const environment = buildEnvironment({ SMS_GATEWAY_URL: kannel.url });
  const serverProcess = spawnEntry('server/main.ts', { environment });
  return {
    ...serverProcess,
    kannel,
    url: await serverProcess.waitForServerUrl(),
    stopServers: () => Promise.all([serverProcess.stopProcess(), kannel.stopServer()]),
  };
}

function postJson(server, routePath, body, headers = {}) {
  return fetch(server.url + routePath, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Resolves the code that the gateway received. */
async function requestOtpCode(server) {
  await postJson(server, '/auth/otp/request', { phone: PHONE });
  return server.kannel.requests.at(-1).body.slice(0, 6);
}

describe('a running production entry', () => {
  let server;

  beforeAll(async () => {
    server = await startProductionServer();
  });

  afterAll(() => server.stopServers());

  it('has no fixed code', async () => {
    const { phone } = TEST_LOGINS[0];

    const otpCodes = [await requestOtpCode(server), await requestOtpCode(server)];
    const response = await postJson(server, '/auth/otp/verify', { phone, otpCode: '123456' });

    expect(otpCodes[0]).not.toBe(otpCodes[1]);
    expect(response.status).toBe(400);
  });

  it('refuses a fake receipt', async () => {
    const credentials = { phone: PHONE, otpCode: await requestOtpCode(server) };
    const { token } = await (await postJson(server, '/auth/otp/verify', credentials)).json();

    const body = { receipt: `${FAKE_RECEIPT_PREFIX}1` };
    const headers = { Authorization: `Bearer ${token}` };
    const response = await postJson(server, '/premium/purchase', body, headers);

    expect((await response.json()).code).toBe('purchaseUnavailable');
  });

  it('has no SMS outbox', async () => {
    expect((await fetch(`${server.url}/dev/sms/latest`)).status).toBe(404);
  });

  it('serves the configured ad banner', async () => {
    const response = await fetch(`${server.url}/ads/config`);

    expect(await response.json()).toEqual({
      banner: { title: 'पशु आहार', text: null, linkUrl: 'tel:9123456780' },
    });
  });
});

describe('the production entry', () => {
  it('creates no test login', async () => {
    const server = await startProductionServer();
    registerTeardown(server.stopServers);

    const responses = await Promise.all(
      TEST_LOGINS.map(login => postJson(server, '/auth/login', login)),
    );

    expect(responses.map(response => response.status)).toEqual([400, 400]);
  });

  it('logs a failed send without the message or a secret', async () => {
    const server = await startProductionServer(() => KANNEL_RESPONSES.wrongPassword);
    registerTeardown(server.stopServers);

    await requestOtpCode(server);
    await server.stopProcess();

    const secrets = ['verification code', 'gateway-password', JWT_SECRET, PHONE];
    expect(server.getOutput()).toContain('Kannel returned 403');
    expect(secrets.filter(secret => server.getOutput().includes(secret))).toEqual([]);
  });

  it('finishes an open request before it exits on SIGTERM', async () => {
    const server = await startProductionServer(async () => {
      server.stopProcess();
      await server.waitForOutput(/Server is shutting down/);
      return KANNEL_RESPONSES.accepted;
    });
    registerTeardown(server.stopServers);

    const response = await postJson(server, '/auth/otp/request', { phone: PHONE });

    expect(response.status).toBe(204);
    expect(await server.waitForExit()).toBe(0);
  });

  it('exits with the name of a missing setting', async () => {
    const environment = buildEnvironment({ JWT_SECRET: undefined });

    expect(await runEntry('server/main.ts', { environment })).toEqual({
      exitCode: 1,
      output: 'Invalid settings (see .env.example):\n  JWT_SECRET is not set\n',
    });
  });
});

describe('without PostgreSQL', () => {
  async function runEntryDuringOutage(entryPath) {
    const proxy = await startDatabaseProxy();
    proxy.startOutage();
    const environment = buildEnvironment({ DATABASE_URL: proxy.databaseUrl });
    return runEntry(entryPath, { environment });
  }

  it('the production entry fails with one line', async () => {
    expect(await runEntryDuringOutage('server/main.ts')).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+.*\n$/),
    });
  });

  it('the dev entry says in one line that the ledger still runs', async () => {
    expect(await runEntryDuringOutage('dev/server/main.ts')).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/^Cannot connect to PostgreSQL .* the ledger still runs\.\n$/),
    });
  });
});

it('runs an operator command on the database that .env names', async () => {
  await signInWithCode(await startTestApi());
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'doodh-bahi-operator-'));
  registerTeardown(() => rm(workingDirectory, { recursive: true }));
  await writeFile(path.join(workingDirectory, '.env'), `DATABASE_URL=${getTestDatabaseUrl()}\r\n`);

  const result = await runEntry('server/operator.ts', {
    environment: {},
    commandArguments: ['grant-premium', PHONE, '2100-03-31'],
    workingDirectory,
  });

  expect(result).toEqual({
    exitCode: 0,
    output: '9876543210 has premium until the end of 2100-03-31\n',
  });
});
