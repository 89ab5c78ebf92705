import {
  getAccount,
  OTHER_PHONE,
  PASSWORD,
  PHONE,
  requestOtpCode,
  sendLogin,
  setPassword,
  signInWithCode,
  signInWithPassword,
  startTestApi,
  verifyOtpCode,
} from '../../../dev/testing/server/testApi';
import { dumpDatabase } from '../../../dev/testing/server/testDatabase';
import { MINUTE_MS } from '../../time';

const WRONG_PASSWORD = 'wrong-password';
const NEW_PASSWORD = 'subah-shaam-77';

async function startApiWithPassword(password = PASSWORD) {
  const api = await startTestApi();
  const token = await signInWithCode(api);
  expect((await setPassword(api, token, password)).statusCode).toBe(204);
  return { api, token };
}

function sendWrongPasswords(api, attemptCount, phone = PHONE) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => sendLogin(api, WRONG_PASSWORD, phone)),
  );
}

describe('setting a password', () => {
  it('stores an Argon2id hash', async () => {
    await startApiWithPassword();

    const [{ passwordHash }] = (await dumpDatabase()).accounts;

    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it.each([7, 129])('refuses one of %i characters', async characterCount => {
    const api = await startTestApi();
    const password = ''.padEnd(characterCount, PASSWORD);

    const response = await setPassword(api, await signInWithCode(api), password);

    expect(response).toMatchObject({ statusCode: 400, errorCode: 'invalidRequest' });
  });

  it.each(['Password1', '12345678', '87654321', '11111111', 'abababab', 'DoodhBahi', '9123456780'])(
    'refuses %s as too common for the phone 9123456780',
    async password => {
      const api = await startTestApi();

      const response = await setPassword(api, await signInWithCode(api, '9123456780'), password);

      expect(response).toMatchObject({ statusCode: 400, errorCode: 'passwordTooCommon' });
    },
  );

  it('invalidates the previous password', async () => {
    const { api, token } = await startApiWithPassword();

    await setPassword(api, token, NEW_PASSWORD);

    expect((await sendLogin(api, PASSWORD)).errorCode).toBe('invalidCredentials');
  });

  it('ends only the other sessions of the same account', async () => {
    const { api, token } = await startApiWithPassword();
    const otherSessionToken = await signInWithCode(api);
    const otherAccountToken = await signInWithCode(api, OTHER_PHONE);

    await setPassword(api, token, NEW_PASSWORD);

    expect((await getAccount(api, otherSessionToken)).statusCode).toBe(401);
    expect((await getAccount(api, token)).statusCode).toBe(200);
    expect((await getAccount(api, otherAccountToken)).statusCode).toBe(200);
  });
});

describe('signing in with a password', () => {
  it('opens the account', async () => {
    const { api } = await startApiWithPassword();

    const response = await getAccount(api, await signInWithPassword(api));

    expect(response.body).toMatchObject({ phone: '9876543210', hasPassword: true });
  });

  it('accepts either Unicode form of a letter with a nukta', async () => {
    const { api } = await startApiWithPassword('ता\u095Bा दूध 2027');

    expect((await sendLogin(api, 'ता\u091C\u093Cा दूध 2027')).statusCode).toBe(200);
  });

  it.each([
    { description: 'the last of 128 characters', prefix: ''.padEnd(127, PASSWORD) },
    { description: 'the character after a NUL', prefix: `${PASSWORD}\u0000` },
  ])('compares $description', async ({ prefix }) => {
    const { api } = await startApiWithPassword(`${prefix}a`);

    expect((await sendLogin(api, `${prefix}b`)).errorCode).toBe('invalidCredentials');
    expect((await sendLogin(api, `${prefix}a`)).statusCode).toBe(200);
  });

  it.each([
    { description: 'a wrong password', phone: PHONE },
    { description: 'an account without a password', phone: OTHER_PHONE },
    { description: 'an unknown phone', phone: '9000011111' },
  ])('gives the same answer for $description', async ({ phone }) => {
    const { api } = await startApiWithPassword();
    await signInWithCode(api, OTHER_PHONE);

    expect(await sendLogin(api, WRONG_PASSWORD, phone)).toMatchObject({
      statusCode: 400,
      body: { code: 'invalidCredentials', message: 'phone or password is incorrect' },
    });
  });
});

describe('wrong passwords', () => {
  it('get five attempts in all when two instances receive 50 in parallel', async () => {
    const { api } = await startApiWithPassword();
    const otherApi = await startTestApi();

    const responses = await Promise.all([
      sendWrongPasswords(api, 25),
      sendWrongPasswords(otherApi, 25),
    ]);

    const errorCodes = responses.flat().map(response => response.errorCode);
    expect(errorCodes.filter(code => code === 'invalidCredentials')).toHaveLength(5);
    expect(errorCodes.filter(code => code === 'tooManyAttempts')).toHaveLength(45);
  });

  it('block the correct password after the fifth', async () => {
    const { api } = await startApiWithPassword();

    await sendWrongPasswords(api, 5);

    expect(await sendLogin(api, PASSWORD)).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '900' },
    });
  });

  it('no longer block the phone after 15 minutes', async () => {
    const { api } = await startApiWithPassword();
    await sendWrongPasswords(api, 5);

    api.clock.advanceTime(15 * MINUTE_MS);

    expect((await sendLogin(api, PASSWORD)).statusCode).toBe(200);
  });

  it('do not block signing in with a code', async () => {
    const { api } = await startApiWithPassword();

    await sendWrongPasswords(api, 5);

    expect((await verifyOtpCode(api, await requestOtpCode(api))).statusCode).toBe(200);
  });

  it('block the address after 100 attempts', async () => {
    const { api } = await startApiWithPassword();

    await sendWrongPasswords(api, 100, OTHER_PHONE);

    expect((await sendLogin(api, PASSWORD)).errorCode).toBe('tooManyAttempts');
  });
});
