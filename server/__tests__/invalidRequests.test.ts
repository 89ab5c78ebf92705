import { gzipSync } from 'node:zlib';

import { PHONE, signInWithPremium, startTestApi } from '../../dev/testing/server/testApi';
import { buildBackupFile, PART_ID } from '../../dev/testing/server/testBackups';

const BYTES_PER_MEBIBYTE = 1024 * 1024;
const GZIP_HEADERS = { 'content-encoding': 'gzip' };

const SMALL_BODY_ROUTES = [
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/login',
  'PUT /account/password',
  'PUT /account/security',
  'POST /account/delete',
  'POST /premium/purchase',
];
const BACKUP_ROUTES = ['PUT /backup', 'POST /backup/parts/missing', `PUT /backup/parts/${PART_ID}`];
const BODY_ROUTES = [...SMALL_BODY_ROUTES, ...BACKUP_ROUTES];

/** Valid on each of `BACKUP_ROUTES`. */
const BACKUP_JSON = JSON.stringify({ ...buildBackupFile({ partIds: [] }), tables: { rows: [0] } });
const NESTED_JSON = '['.repeat(30_000) + ']'.repeat(30_000);

/** Sends one request to each route with a premium token, and groups the routes by status code. */
async function groupRoutesByStatus(routes, requestOptions) {
  const api = await startTestApi();
  const token = await signInWithPremium(api);
  const routesByStatus = {};
  for (const route of routes) {
    const { statusCode } = await api.sendRequest(route, { token, ...requestOptions });
    routesByStatus[statusCode] = [...(routesByStatus[statusCode] ?? []), route];
  }
  return routesByStatus;
}

function padBackupJson(byteCount) {
  const bytes = Buffer.alloc(byteCount, ' ');
  bytes.write(BACKUP_JSON);
  return bytes;
}

describe('a malformed request', () => {
  it.each([
    ['no body', {}],
    ['an empty body', { body: '' }],
    ['truncated JSON', { body: '{"phone":"98765' }],
    ['null', { body: 'null' }],
    ['an empty object', { body: '{}' }],
    ['30,000 nested arrays', { body: NESTED_JSON }],
    ['a __proto__ key', { body: '{"__proto__":{"phone":"9876543210"}}' }],
    ['invalid UTF-8', { body: Buffer.from([0xff, 0xfe, 0x00]) }],
    ['an unsupported content type', { body: '<a/>', headers: { 'content-type': 'text/xml' } }],
    ['an unsupported encoding', { body: BACKUP_JSON, headers: { 'content-encoding': 'br' } }],
    ['plain text declared as gzip', { body: BACKUP_JSON, headers: GZIP_HEADERS }],
    ['truncated gzip', { body: gzipSync(BACKUP_JSON).subarray(0, -4), headers: GZIP_HEADERS }],
    [
      'fields of the wrong type',
      { body: { phone: 1, password: [], receipt: {}, isPhoneCheckEnabled: 0, tables: 1 } },
    ],
  ])('with %s gets 400 on every route', async (_description, requestOptions) => {
    expect(await groupRoutesByStatus(BODY_ROUTES, requestOptions)).toEqual({ 400: BODY_ROUTES });
  });

  it.each([
    ['POST /auth/otp/request', { phone: '987654321\u0000' }],
    ['POST /auth/otp/request', { phone: '9876543210 9123456780' }],
    ['POST /auth/otp/request', { phone: '9876543210\n' }],
    ['POST /auth/otp/verify', { phone: PHONE, otpCode: '12345\u0000' }],
    ['POST /auth/login', { phone: PHONE, password: '\u0000' }],
    ['POST /account/delete', { phone: PHONE, otpCode: '\u0000' }],
    ['POST /premium/purchase', { receipt: '\u0000' }],
    ['POST /backup/parts/missing', { partIds: ['\u0000'] }],
  ])('%s with %j gets 400', async (route, body) => {
    expect(await groupRoutesByStatus([route], { body })).toEqual({ 400: [route] });
  });

  it('with an invalid path parameter gets 400', async () => {
    const routes = [
      'GET /backup/parts/%00',
      'GET /backup/parts/%E0%A4',
      `GET /backup/parts/${'a'.repeat(500)}`,
      'GET /backup/revisions/%00',
      'GET /backup/revisions/1',
    ];

    expect(await groupRoutesByStatus(routes)).toEqual({ 400: routes });
  });

  it('gets an error that names the field without its value', async () => {
    const api = await startTestApi();

    const body = { phone: PHONE, otpCode: '1234567' };
    const response = await api.sendRequest('POST /auth/otp/verify', { body });

    expect(response.body).toEqual({
      code: 'invalidRequest',
      message: 'otpCode fails the length check',
    });
  });

  it('for an unknown route gets the error code notFound', async () => {
    const api = await startTestApi();

    const response = await api.sendRequest('GET /unknown');

    expect(response).toMatchObject({ statusCode: 404, errorCode: 'notFound' });
  });
});

describe('the body limit', () => {
  it('is 64 KiB outside the backup routes', async () => {
    const body = padBackupJson(64 * 1024 + 1);

    const routesByStatus = await groupRoutesByStatus(SMALL_BODY_ROUTES, { body });

    expect(routesByStatus).toEqual({ 413: SMALL_BODY_ROUTES });
  });

  it('admits a backup of 8 MiB', async () => {
    const body = padBackupJson(8 * BYTES_PER_MEBIBYTE);

    expect(await groupRoutesByStatus(['PUT /backup'], { body })).toEqual({ 200: ['PUT /backup'] });
  });

  it('refuses a backup of 8 MiB and one byte', async () => {
    const body = padBackupJson(8 * BYTES_PER_MEBIBYTE + 1);

    expect(await groupRoutesByStatus(BACKUP_ROUTES, { body })).toEqual({ 413: BACKUP_ROUTES });
  });

  it('refuses a gzip bomb of 16 KB that expands to 16 MiB', async () => {
    const body = gzipSync(padBackupJson(16 * BYTES_PER_MEBIBYTE));

    const routesByStatus = await groupRoutesByStatus(BACKUP_ROUTES, {
      body,
      headers: GZIP_HEADERS,
    });

    expect(routesByStatus).toEqual({ 413: BACKUP_ROUTES });
  });
});

it('returns a backup whose row is nested too deeply for JSON.stringify', async () => {
  const api = await startTestApi();
  const token = await signInWithPremium(api);

  await api.sendRequest('PUT /backup', { token, body: BACKUP_JSON.replace('[0]', NESTED_JSON) });

  expect((await api.sendRequest('GET /backup', { token })).statusCode).toBe(200);
});
