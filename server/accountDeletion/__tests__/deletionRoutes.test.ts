import {
  createWrongOtpCode,
  getAccount,
  PHONE,
  requestOtpCode,
  signInWithCode,
  startTestApi,
  verifyOtpCode,
} from '../../../dev/testing/server/testApi';

function submitForm(api, fields) {
  return api.sendRequest('POST /account/delete', {
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  });
}

it.each([
  ['', 'Delete your account'],
  ['?language=hi', 'अपना अकाउंट मिटाएँ'],
  ['?language=unknown', 'Delete your account'],
])('serves /account/delete%s with the title "%s"', async (query, expectedTitle) => {
  const api = await startTestApi();

  const { body } = await api.sendRequest(`GET /account/delete${query}`);

  expect(body).toContain(`<h1>${expectedTitle}</h1>`);
});

it('forbids other sites to frame the page', async () => {
  const api = await startTestApi();

  const { headers } = await api.sendRequest('GET /account/delete');

  expect(headers['content-security-policy']).toContain("frame-ancestors 'self'");
});

describe('the phone form', () => {
  it.each(['+91 98765-43210', '९८७६५४३२१०'])('sends a code to %s', async phone => {
    const api = await startTestApi();

    await submitForm(api, { phone });

    expect(api.smsOutbox.findLatestMessage().phone).toBe('9876543210');
  });

  it('does not reveal whether the phone has an account', async () => {
    const api = await startTestApi();
    const responseWithoutAccount = await submitForm(api, { phone: PHONE });

    await signInWithCode(api);

    expect((await submitForm(api, { phone: PHONE })).body).toBe(responseWithoutAccount.body);
  });

  it('shows an error for an invalid phone', async () => {
    const response = await submitForm(await startTestApi(), { phone: '98765' });

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('Enter a 10-digit mobile number.');
  });

  it('escapes the typed text', async () => {
    const { body } = await submitForm(await startTestApi(), { phone: '"><b>' });

    expect(body).toContain('value="&#34;&#62;&#60;b&#62;"');
  });

  it('shows an error when the SMS fails', async () => {
    const smsGateway = { sendMessage: () => Promise.reject(new Error('Gateway is down')) };

    const { body } = await submitForm(await startTestApi({ smsGateway }), { phone: PHONE });

    expect(body).toContain('The SMS could not be sent.');
  });
});

describe('the code form', () => {
  async function startApiWithCode() {
    const api = await startTestApi();
    const token = await signInWithCode(api);
    return { api, token, otpCode: await requestOtpCode(api) };
  }

  it('deletes the account for the correct code', async () => {
    const { api, token, otpCode } = await startApiWithCode();

    const { body } = await submitForm(api, { phone: PHONE, otpCode });

    expect(body).toContain('Your account is deleted');
    expect((await getAccount(api, token)).statusCode).toBe(401);
  });

  it('accepts the code in Devanagari digits with spaces', async () => {
    const { api, otpCode } = await startApiWithCode();
    const typedCode = [...otpCode].map(digit => '०१२३४५६७८९'[digit]).join(' ');

    const { body } = await submitForm(api, { phone: PHONE, otpCode: typedCode });

    expect(body).toContain('Your account is deleted');
  });

  it('keeps the account for a wrong code', async () => {
    const { api, token, otpCode } = await startApiWithCode();

    const { body } = await submitForm(api, { phone: PHONE, otpCode: createWrongOtpCode(otpCode) });

    expect(body).toContain('This code is wrong or has expired.');
    expect((await getAccount(api, token)).statusCode).toBe(200);
  });

  it('shares its five attempts with the sign-in route', async () => {
    const { api, otpCode } = await startApiWithCode();
    const wrongCode = createWrongOtpCode(otpCode);
    await Promise.all(Array.from({ length: 4 }, () => verifyOtpCode(api, wrongCode)));
    await submitForm(api, { phone: PHONE, otpCode: wrongCode });

    const { body } = await submitForm(api, { phone: PHONE, otpCode });

    expect(body).toContain('Too many wrong codes.');
  });

  it('reports a phone without an account after the correct code', async () => {
    const api = await startTestApi();

    const { body } = await submitForm(api, { phone: PHONE, otpCode: await requestOtpCode(api) });

    expect(body).toContain('This number has no account');
  });
});
