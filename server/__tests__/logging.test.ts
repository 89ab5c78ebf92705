import { sql } from 'kysely';

import { registerTeardown } from '../../dev/testing/server/teardown';
import {
  PASSWORD,
  PHONE,
  requestOtpCode,
  sendLogin,
  setPassword,
  signInWithCode,
  startTestApi,
  verifyOtpCode,
} from '../../dev/testing/server/testApi';

it('logs a request as one JSON line with its route pattern', async () => {
  const api = await startTestApi();

  await api.sendRequest('GET /backup/parts/1?key=value');

  expect(api.logLines.map(line => JSON.parse(line))).toMatchObject([
    { method: 'GET', route: '/backup/parts/:partId', statusCode: 401 },
  ]);
});

it('logs no phone, code, password or token', async () => {
  const api = await startTestApi();
  const otpCode = await requestOtpCode(api);
  const { token } = (await verifyOtpCode(api, otpCode)).body;
  await setPassword(api, token);
  await sendLogin(api, PASSWORD);
  await api.sendRequest('POST /auth/login', { body: `{"password":"${PASSWORD}"` });
  await api.sendRequest(`GET /unknown?token=${token}`);

  const logText = api.logLines.join('');

  expect(api.logLines).toHaveLength(6);
  expect(logText).not.toMatch(new RegExp(`\\b${otpCode}\\b`));
  expect([PHONE, PASSWORD, token].filter(secret => logText.includes(secret))).toEqual([]);
});

it('logs a PostgreSQL error without the row that it quotes', async () => {
  const api = await startTestApi();
  const { database } = api.context;
  await sql`ALTER TABLE accounts ADD CONSTRAINT test CHECK (password_hash IS NULL)`.execute(
    database,
  );
  registerTeardown(() => sql`ALTER TABLE accounts DROP CONSTRAINT test`.execute(database));

  await setPassword(api, await signInWithCode(api));

  expect(api.logLines.join('')).toContain('"code":"23514"');
  expect(api.logLines.join('')).not.toContain('argon2');
});
