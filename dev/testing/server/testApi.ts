import { buildServer } from '../../../server/buildServer';
import { connectToDatabase } from '../../../server/database/connection';
import type { ServerContext } from '../../../server/serverContext';
import { addDuration } from '../../../server/time';
import { createFakeReceiptVerifier } from '../../server/fakeReceiptVerifier';
import { createSmsOutbox } from '../../server/smsOutbox';
import { FAKE_RECEIPT_PREFIX } from '../../testLogins';
import { registerTeardown } from './teardown';
import { getTestDatabaseUrl } from './testDatabase';

export const PHONE = '9876543210';
export const OTHER_PHONE = '9123456780';
export const PASSWORD = 'gaay-bhains-42';
export const JWT_SECRET = 'test-secret-with-at-least-32-characters';

// In the future, because the JWT library compares `exp` with the system clock.
const START_TIME = new Date('2100-01-01T00:00:00Z');

type ApiOptions = Partial<ServerContext> & { databaseUrl?: string; trustedProxies?: string[] };

type RequestOptions = {
  token?: string;
  /** A string or a Buffer is sent as it is. */
  body?: object | string;
  headers?: Record<string, string>;
  remoteAddress?: string;
};

function createTestClock() {
  let currentTime = START_TIME;
  return {
    getCurrentTime: () => currentTime,
    advanceTime(durationMs: number) {
      currentTime = addDuration(currentTime, durationMs);
    },
  };
}

/** One server instance on the test file's database, with stand-ins for the gateway and the store. */
export async function startTestApi({ databaseUrl, trustedProxies, ...overrides }: ApiOptions = {}) {
  const clock = createTestClock();
  const smsOutbox = createSmsOutbox();
  const logLines: string[] = [];
  const context = {
    database: await connectToDatabase(databaseUrl ?? getTestDatabaseUrl()),
    clock,
    jwtSecret: JWT_SECRET,
    smsGateway: smsOutbox,
    receiptVerifier: createFakeReceiptVerifier(clock),
    adBanner: null,
    ...overrides,
  };
  const server = buildServer(context, {
    log: { level: 'info', stream: { write: line => logLines.push(line) } },
    trustedProxies,
  });
  registerTeardown(() => server.close());

  /** `route` is a method and a path, such as `GET /account`. */
  async function sendRequest(route: string, { token, headers, ...options }: RequestOptions = {}) {
    const [method, url] = route.split(' ');
    const response = await server.inject({
      ...options,
      method,
      url,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(options.body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson =
      response.headers['content-type']?.startsWith('application/json') &&
      !response.headers['content-encoding'];
    const body = isJson ? response.json() : response.body;
    return {
      statusCode: response.statusCode,
      errorCode: body.code,
      headers: response.headers,
      body,
      bodyBytes: response.rawPayload,
    };
  }

  return { server, context, clock, smsOutbox, logLines, sendRequest };
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

/** Resolves the code that the server sent. */
export async function requestOtpCode(api: TestApi, phone = PHONE) {
  const response = await api.sendRequest('POST /auth/otp/request', { body: { phone } });
  expect(response.statusCode).toBe(204);
  return api.smsOutbox.findLatestMessage(phone).otpCode;
}

export function createWrongOtpCode(otpCode: string) {
  return otpCode === '000000' ? '000001' : '000000';
}

export function verifyOtpCode(api: TestApi, otpCode: string, { phone = PHONE, token } = {}) {
  return api.sendRequest('POST /auth/otp/verify', { token, body: { phone, otpCode } });
}

export function sendLogin(api: TestApi, password: string, phone = PHONE) {
  return api.sendRequest('POST /auth/login', { body: { phone, password } });
}

export function setPassword(api: TestApi, token: string, password = PASSWORD) {
  return api.sendRequest('PUT /account/password', { token, body: { password } });
}

export function getAccount(api: TestApi, token: string) {
  return api.sendRequest('GET /account', { token });
}

// Each function below resolves the token of a new session.

export async function signInWithCode(api: TestApi, phone = PHONE) {
  const response = await verifyOtpCode(api, await requestOtpCode(api, phone), { phone });
  expect(response.statusCode).toBe(200);
  return response.body.token;
}

/** The account must have `PASSWORD`. */
export async function signInWithPassword(api: TestApi) {
  const response = await sendLogin(api, PASSWORD);
  expect(response.statusCode).toBe(200);
  return response.body.token;
}

/** Premium lasts until 1 January 2101. */
export async function signInWithPremium(api: TestApi, phone = PHONE) {
  const response = await api.sendRequest('POST /premium/purchase', {
    token: await signInWithCode(api, phone),
    body: { receipt: FAKE_RECEIPT_PREFIX + phone },
  });
  expect(response.statusCode).toBe(200);
  return response.body.token;
}
