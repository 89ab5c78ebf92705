import {
  createWrongOtpCode,
  getAccount,
  OTHER_PHONE,
  PHONE,
  requestOtpCode,
  signInWithCode,
  startTestApi,
  verifyOtpCode,
} from '../../../dev/testing/server/testApi';
import { HOUR_MS, MINUTE_MS } from '../../time';

const INVALID_CODE_RESPONSE = { statusCode: 400, errorCode: 'invalidOtpCode' };
const BLOCKED_RESPONSE = { statusCode: 429, errorCode: 'tooManyAttempts' };
const SEND_LIMIT_RESPONSE = { statusCode: 429, errorCode: 'tooManyOtpRequests' };

function sendCodeRequest(api, { phone = PHONE, ...options } = {}) {
  return api.sendRequest('POST /auth/otp/request', { body: { phone }, ...options });
}

async function sendWrongCodes(api, otpCode, attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await verifyOtpCode(api, createWrongOtpCode(otpCode));
  }
}

function requestCodesForHundredPhones(api, options) {
  const phones = Array.from({ length: 100 }, (_, index) => String(8_000_000_000 + index));
  return Promise.all(phones.map(phone => sendCodeRequest(api, { phone, ...options })));
}

describe('requesting a code', () => {
  it('sends six digits in an SMS that is valid for five minutes', async () => {
    const api = await startTestApi();

    await sendCodeRequest(api);

    expect(api.smsOutbox.findLatestMessage()).toMatchObject({
      phone: '9876543210',
      text: expect.stringMatching(/^\d{6} is your Doodh Bahi verification code\./),
      validityMinutes: 5,
    });
  });

  it('answers alike for a phone with an account and one without', async () => {
    const api = await startTestApi();
    await signInWithCode(api);

    const knownPhoneResponse = await sendCodeRequest(api);
    const unknownPhoneResponse = await sendCodeRequest(api, { phone: OTHER_PHONE });

    expect(knownPhoneResponse).toMatchObject({ statusCode: 204, body: '' });
    expect(unknownPhoneResponse).toMatchObject({ statusCode: 204, body: '' });
  });

  it('stores a hash that cannot be checked without the secret', async () => {
    const otpCode = await requestOtpCode(await startTestApi());

    const otherApi = await startTestApi({ jwtSecret: 'another-secret-with-32-characters' });

    expect(await verifyOtpCode(otherApi, otpCode)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it('refuses the sixth code for a phone within an hour', async () => {
    const api = await startTestApi();
    await Promise.all(Array.from({ length: 5 }, () => requestOtpCode(api)));

    expect(await sendCodeRequest(api)).toMatchObject({
      ...SEND_LIMIT_RESPONSE,
      headers: { 'retry-after': '3600' },
    });
  });

  it('sends again an hour after the fifth code', async () => {
    const api = await startTestApi();
    await Promise.all(Array.from({ length: 5 }, () => requestOtpCode(api)));

    api.clock.advanceTime(HOUR_MS);

    expect((await sendCodeRequest(api)).statusCode).toBe(204);
  });
});

describe('the limit of 100 codes for one address', () => {
  it('ignores X-Forwarded-For from an untrusted address', async () => {
    const api = await startTestApi();
    await requestCodesForHundredPhones(api);

    const response = await sendCodeRequest(api, { headers: { 'x-forwarded-for': '192.0.2.2' } });

    expect(response).toMatchObject(SEND_LIMIT_RESPONSE);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const api = await startTestApi({ trustedProxies: ['127.0.0.1'] });
    await requestCodesForHundredPhones(api, { headers: { 'x-forwarded-for': '192.0.2.1' } });

    const response = await sendCodeRequest(api, { headers: { 'x-forwarded-for': '192.0.2.2' } });

    expect(response.statusCode).toBe(204);
  });

  it('counts an IPv6 /64 network as one address', async () => {
    const api = await startTestApi();
    await requestCodesForHundredPhones(api, { remoteAddress: '2001:db8::1' });

    const response = await sendCodeRequest(api, { remoteAddress: '2001:db8::2' });

    expect(response).toMatchObject(SEND_LIMIT_RESPONSE);
  });
});

describe('a failed send', () => {
  function failSends(api) {
    return jest.spyOn(api.smsOutbox, 'sendMessage').mockRejectedValue(new Error('Gateway is down'));
  }

  it('is reported to the client', async () => {
    const api = await startTestApi();
    failSends(api);

    expect(await sendCodeRequest(api)).toMatchObject({ statusCode: 502, errorCode: 'smsFailed' });
  });

  it('does not count towards the limit of the phone', async () => {
    const api = await startTestApi();
    const sendSpy = failSends(api);
    await Promise.all(Array.from({ length: 5 }, () => sendCodeRequest(api)));

    sendSpy.mockRestore();

    expect((await sendCodeRequest(api)).statusCode).toBe(204);
  });

  it('leaves the previous code valid', async () => {
    const api = await startTestApi();
    const otpCode = await requestOtpCode(api);
    failSends(api);

    await sendCodeRequest(api);

    expect((await verifyOtpCode(api, otpCode)).statusCode).toBe(200);
  });
});

describe('verifying a code', () => {
  it('opens the same account at each sign-in', async () => {
    const api = await startTestApi();

    const firstAccount = await getAccount(api, await signInWithCode(api));
    const secondAccount = await getAccount(api, await signInWithCode(api));

    expect(secondAccount.body).toMatchObject({ phone: PHONE, userId: firstAccount.body.userId });
  });

  it('accepts a code that another instance sent', async () => {
    const otpCode = await requestOtpCode(await startTestApi());

    expect((await verifyOtpCode(await startTestApi(), otpCode)).statusCode).toBe(200);
  });

  it('refuses a code that was used on another instance', async () => {
    const api = await startTestApi();
    const otpCode = await requestOtpCode(api);

    await verifyOtpCode(await startTestApi(), otpCode);

    expect(await verifyOtpCode(api, otpCode)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it('accepts a code once when two instances receive it in parallel', async () => {
    const apis = [await startTestApi(), await startTestApi()];
    const otpCode = await requestOtpCode(apis[0]);

    const responses = await Promise.all(apis.map(api => verifyOtpCode(api, otpCode)));

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 400]);
  });

  it.each([
    { ageMs: 5 * MINUTE_MS - 1, expectedStatusCode: 200 },
    { ageMs: 5 * MINUTE_MS, expectedStatusCode: 400 },
  ])('answers $expectedStatusCode for a code that is $ageMs ms old', async testCase => {
    const api = await startTestApi();
    const otpCode = await requestOtpCode(api);

    api.clock.advanceTime(testCase.ageMs);

    expect((await verifyOtpCode(api, otpCode)).statusCode).toBe(testCase.expectedStatusCode);
  });

  it('refuses the code of another phone', async () => {
    const api = await startTestApi();

    const otpCode = await requestOtpCode(api, OTHER_PHONE);

    expect(await verifyOtpCode(api, otpCode)).toMatchObject(INVALID_CODE_RESPONSE);
  });
});

describe('wrong codes', () => {
  it('get five attempts in all when two instances receive 50 in parallel', async () => {
    const apis = [await startTestApi(), await startTestApi()];
    const wrongCode = createWrongOtpCode(await requestOtpCode(apis[0]));

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) => verifyOtpCode(apis[index % 2], wrongCode)),
    );

    const errorCodes = responses.map(response => response.errorCode);
    expect(errorCodes.filter(code => code === 'invalidOtpCode')).toHaveLength(5);
    expect(errorCodes.filter(code => code === 'tooManyAttempts')).toHaveLength(45);
  });

  it('block the correct code for 15 minutes from the fifth', async () => {
    const api = await startTestApi();
    const otpCode = await requestOtpCode(api);
    await sendWrongCodes(api, otpCode, 4);
    api.clock.advanceTime(MINUTE_MS);

    await sendWrongCodes(api, otpCode, 1);

    expect(await verifyOtpCode(api, otpCode)).toMatchObject({
      ...BLOCKED_RESPONSE,
      headers: { 'retry-after': '900' },
    });
  });

  it('block the sending of a new code', async () => {
    const api = await startTestApi();

    await sendWrongCodes(api, await requestOtpCode(api), 5);

    expect(await sendCodeRequest(api)).toMatchObject(BLOCKED_RESPONSE);
  });

  it('stay counted after a new code', async () => {
    const api = await startTestApi();
    await sendWrongCodes(api, await requestOtpCode(api), 4);

    const newCode = await requestOtpCode(api);
    await sendWrongCodes(api, newCode, 1);

    expect(await verifyOtpCode(api, newCode)).toMatchObject(BLOCKED_RESPONSE);
  });

  it('are no longer counted after a correct code', async () => {
    const api = await startTestApi();
    await sendWrongCodes(api, await requestOtpCode(api), 4);
    await signInWithCode(api);

    const otpCode = await requestOtpCode(api);
    await sendWrongCodes(api, otpCode, 4);

    expect((await verifyOtpCode(api, otpCode)).statusCode).toBe(200);
  });

  it('no longer block the phone after 15 minutes', async () => {
    const api = await startTestApi();
    await sendWrongCodes(api, await requestOtpCode(api), 5);

    api.clock.advanceTime(15 * MINUTE_MS);

    expect((await verifyOtpCode(api, await requestOtpCode(api))).statusCode).toBe(200);
  });

  it('do not block another phone', async () => {
    const api = await startTestApi();
    await sendWrongCodes(api, await requestOtpCode(api), 5);

    const otpCode = await requestOtpCode(api, OTHER_PHONE);

    expect((await verifyOtpCode(api, otpCode, { phone: OTHER_PHONE })).statusCode).toBe(200);
  });
});
