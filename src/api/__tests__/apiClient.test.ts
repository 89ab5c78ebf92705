import { createApiStandIn, createErrorResponse } from '../../../dev/standIns/apiStandIn';
import { createTestPlatform } from '../../../dev/testing/testPlatform';
import { sendApiRequest } from '../apiClient';
import { accountResponseSchema } from '../contract';

function createClient() {
  const platform = createTestPlatform();
  const api = createApiStandIn(platform);
  platform.fetch = api.fetch;
  const fetchAccount = () =>
    sendApiRequest(platform, {
      method: 'GET',
      path: '/account',
      token: 'secret-token',
      responseSchema: accountResponseSchema,
    });
  return { platform, api, fetchAccount };
}

afterEach(() => jest.useRealTimers());

it('resolves the body of a successful response', async () => {
  const { fetchAccount } = createClient();

  expect((await fetchAccount()).data).toMatchObject({ phone: '9000000001', isPremium: false });
});

it('sends the token as a bearer header', async () => {
  const { api, fetchAccount } = createClient();

  await fetchAccount();

  expect(api.requests[0].headers.get('Authorization')).toBe('Bearer secret-token');
});

it('rejects with needsInternet while offline', async () => {
  const { platform, fetchAccount } = createClient();
  platform.network.setOnline(false);

  await expect(fetchAccount()).rejects.toMatchObject({ code: 'needsInternet' });
});

it('times out with needsInternet after exactly 15 seconds', async () => {
  jest.useFakeTimers();
  const { api, fetchAccount } = createClient();
  api.setFault('timeout');
  const handleError = jest.fn();

  fetchAccount().catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'needsInternet' }));
});

it.each([
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [500, 'serverError'],
])('maps a %i without an error body to %s', async (status, expectedCode) => {
  const { api, fetchAccount } = createClient();
  api.setFault(status);

  await expect(fetchAccount()).rejects.toMatchObject({ code: expectedCode });
});

it('prefers the code of an error body to its status', async () => {
  const { api, fetchAccount } = createClient();
  api.setRoute('GET /account', () => createErrorResponse('premiumRequired'));

  await expect(fetchAccount()).rejects.toMatchObject({ code: 'premiumRequired' });
});

it('converts Retry-After to a monotonic deadline', async () => {
  const { platform, api, fetchAccount } = createClient();
  platform.clock.advanceTime(5000);
  api.setRoute('GET /account', () =>
    createErrorResponse('tooManyAttempts', { 'Retry-After': '900' }),
  );

  await expect(fetchAccount()).rejects.toMatchObject({ retryDeadlineMs: 905_000 });
});

it.each([
  ['HTML', '<h1>Wi-Fi sign-in</h1>'],
  ['JSON of another shape', '{"phone":1}'],
  ['empty', ''],
])('rejects a 200 whose body is %s', async (_description, bodyText) => {
  const { api, fetchAccount } = createClient();
  api.setRoute('GET /account', () => new Response(bodyText));

  await expect(fetchAccount()).rejects.toMatchObject({ code: 'serverError' });
});
