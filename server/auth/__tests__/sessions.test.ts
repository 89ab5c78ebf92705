import { jwtDecode } from 'jwt-decode';

import {
  getAccount,
  OTHER_PHONE,
  requestOtpCode,
  setPassword,
  signInWithCode,
  signInWithPassword,
  signInWithPremium,
  startTestApi,
  verifyOtpCode,
} from '../../../dev/testing/server/testApi';
import { PART_ID } from '../../../dev/testing/server/testBackups';
import { DAY_MS } from '../../time';

const UNAUTHORIZED_RESPONSE = { statusCode: 401, errorCode: 'unauthorized' };
const PHONE_CHECK_RESPONSE = { statusCode: 403, errorCode: 'phoneCheckRequired' };

const PREMIUM_ROUTES = [
  'GET /backup',
  'PUT /backup',
  'GET /backup/revisions',
  'GET /backup/revisions/0b9f5c1e-7a52-4c0e-9d55-3f1a2b4c6d8e',
  'POST /backup/parts/missing',
  `GET /backup/parts/${PART_ID}`,
  `PUT /backup/parts/${PART_ID}`,
];
const PHONE_CHECK_ROUTES = [
  ...PREMIUM_ROUTES,
  'PUT /account/password',
  'PUT /account/security',
  'DELETE /account',
];
const SESSION_ROUTES = [
  ...PHONE_CHECK_ROUTES,
  'GET /account',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /premium/purchase',
];

function encodeTokenSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

describe('a token', () => {
  it('carries the account, the session, the premium status and an expiry in 30 days', async () => {
    const api = await startTestApi();

    const token = await signInWithCode(api);

    expect(jwtDecode(token)).toEqual({
      userId: (await getAccount(api, token)).body.userId,
      sessionId: expect.any(String),
      isPremium: false,
      iat: expect.any(Number),
      exp: Date.parse('2100-01-31T00:00:00Z') / 1000,
    });
  });

  it('is accepted by another instance', async () => {
    const token = await signInWithCode(await startTestApi());

    expect((await getAccount(await startTestApi(), token)).statusCode).toBe(200);
  });

  it('is refused with an altered claim, also after the original was accepted', async () => {
    const api = await startTestApi();
    const token = await signInWithCode(api);
    await getAccount(api, token);
    const [header, , signature] = token.split('.');

    const payload = encodeTokenSegment({ ...jwtDecode(token), isPremium: true });

    const response = await getAccount(api, `${header}.${payload}.${signature}`);
    expect(response).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  it('is refused with the algorithm "none"', async () => {
    const api = await startTestApi();
    const [, payload] = (await signInWithCode(api)).split('.');

    const header = encodeTokenSegment({ alg: 'none', typ: 'JWT' });

    expect(await getAccount(api, `${header}.${payload}.`)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  it('is refused when another secret signed it', async () => {
    const otherApi = await startTestApi({ jwtSecret: 'another-secret-with-32-characters' });

    const token = await signInWithCode(otherApi);

    expect(await getAccount(await startTestApi(), token)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  it('is refused after its exp while its session is valid', async () => {
    const api = await startTestApi();
    const claims = jwtDecode(await signInWithCode(api));

    const expiredToken = api.server.jwt.sign({ ...claims, exp: 1 });

    expect(await getAccount(api, expiredToken)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });
});

describe('a session', () => {
  it.each(SESSION_ROUTES)('is required for %s', async route => {
    const api = await startTestApi();

    expect(await api.sendRequest(route)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  it.each(['POST /auth/logout', 'DELETE /account'])(
    'ends on every instance after %s',
    async route => {
      const [api, otherApi] = [await startTestApi(), await startTestApi()];
      const token = await signInWithCode(api);
      await getAccount(otherApi, token);

      await api.sendRequest(route, { token });

      expect(await getAccount(otherApi, token)).toMatchObject(UNAUTHORIZED_RESPONSE);
    },
  );

  it('stays valid when another session of the account signs out', async () => {
    const api = await startTestApi();
    const token = await signInWithCode(api);

    await api.sendRequest('POST /auth/logout', { token: await signInWithCode(api) });

    expect((await getAccount(api, token)).statusCode).toBe(200);
  });

  it('cannot be refreshed after 30 days', async () => {
    const api = await startTestApi();
    const token = await signInWithCode(api);

    api.clock.advanceTime(30 * DAY_MS);

    const response = await api.sendRequest('POST /auth/refresh', { token });
    expect(response).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  it('lasts another 30 days after a refresh', async () => {
    const api = await startTestApi();
    const token = await signInWithCode(api);
    api.clock.advanceTime(29 * DAY_MS);

    const { body } = await api.sendRequest('POST /auth/refresh', { token });
    api.clock.advanceTime(29 * DAY_MS);

    expect((await getAccount(api, body.token)).statusCode).toBe(200);
  });

  it.each(PREMIUM_ROUTES)('needs premium for %s', async route => {
    const api = await startTestApi();

    const response = await api.sendRequest(route, { token: await signInWithCode(api) });

    expect(response).toMatchObject({ statusCode: 403, errorCode: 'premiumRequired' });
  });
});

describe('the phone check of a password session', () => {
  async function startPasswordSession() {
    const api = await startTestApi();
    const codeToken = await signInWithPremium(api);
    await setPassword(api, codeToken);
    return { api, codeToken, token: await signInWithPassword(api) };
  }

  function listRevisions(api, token) {
    return api.sendRequest('GET /backup/revisions', { token });
  }

  it.each(PHONE_CHECK_ROUTES)('is required for %s', async route => {
    const { api, token } = await startPasswordSession();

    expect(await api.sendRequest(route, { token })).toMatchObject(PHONE_CHECK_RESPONSE);
  });

  it('is reported by GET /account', async () => {
    const { api, token } = await startPasswordSession();

    expect((await getAccount(api, token)).body.isPhoneCheckRequired).toBe(true);
  });

  it('passes once the session confirms a code', async () => {
    const { api, token } = await startPasswordSession();

    await verifyOtpCode(api, await requestOtpCode(api), { token });

    expect((await listRevisions(api, token)).statusCode).toBe(200);
  });

  it('does not pass with the code of another phone', async () => {
    const { api, token } = await startPasswordSession();

    await verifyOtpCode(api, await requestOtpCode(api, OTHER_PHONE), { phone: OTHER_PHONE, token });

    expect(await listRevisions(api, token)).toMatchObject(PHONE_CHECK_RESPONSE);
  });

  it('does not pass with a refresh', async () => {
    const { api, token } = await startPasswordSession();

    const { body } = await api.sendRequest('POST /auth/refresh', { token });

    expect(await listRevisions(api, body.token)).toMatchObject(PHONE_CHECK_RESPONSE);
  });

  it('is not required after the owner disables it', async () => {
    const { api, codeToken, token } = await startPasswordSession();

    const body = { isPhoneCheckEnabled: false };
    await api.sendRequest('PUT /account/security', { token: codeToken, body });

    expect((await listRevisions(api, token)).statusCode).toBe(200);
  });
});
