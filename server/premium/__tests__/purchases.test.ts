import { jwtDecode } from 'jwt-decode';

import {
  getAccount,
  OTHER_PHONE,
  PHONE,
  signInWithCode,
  startTestApi,
} from '../../../dev/testing/server/testApi';
import { grantPremium } from '../../operatorCommands/commands';
import { DAY_MS } from '../../time';

const PURCHASES_BY_RECEIPT = {
  expired: { purchaseId: 'purchase-0', expiresAt: new Date('2099-12-31T00:00:00Z') },
  tenDays: { purchaseId: 'purchase-1', expiresAt: new Date('2100-01-11T00:00:00Z') },
  renewal: { purchaseId: 'purchase-1', expiresAt: new Date('2100-01-21T00:00:00Z') },
};

async function startSignedInApi() {
  const verifyReceipt = async receipt => PURCHASES_BY_RECEIPT[receipt] ?? null;
  const api = await startTestApi({ receiptVerifier: { verifyReceipt } });
  return { api, token: await signInWithCode(api) };
}

function sendReceipt(api, token, receipt) {
  return api.sendRequest('POST /premium/purchase', { token, body: { receipt } });
}

it('answers a valid receipt with a premium token', async () => {
  const { api, token } = await startSignedInApi();

  const { body } = await sendReceipt(api, token, 'tenDays');

  expect(jwtDecode(body.token).isPremium).toBe(true);
});

it.each(['unknown', 'expired'])('refuses an %s receipt', async receipt => {
  const { api, token } = await startSignedInApi();

  const response = await sendReceipt(api, token, receipt);

  expect(response).toMatchObject({ statusCode: 400, errorCode: 'invalidReceipt' });
});

it('extends premium with a renewal of the same purchase', async () => {
  const { api, token } = await startSignedInApi();
  await sendReceipt(api, token, 'tenDays');

  await sendReceipt(api, token, 'renewal');

  expect((await getAccount(api, token)).body.premiumExpiresAt).toBe('2100-01-21T00:00:00.000Z');
});

it('does not shorten premium that the operator granted', async () => {
  const { api, token } = await startSignedInApi();
  await grantPremium(api.context, PHONE, '2100-06-30');

  await sendReceipt(api, token, 'tenDays');

  expect((await getAccount(api, token)).body.premiumExpiresAt).toBe('2100-06-30T18:29:59.999Z');
});

it('serves one of two accounts that send the same receipt in parallel', async () => {
  const { api, token } = await startSignedInApi();
  const otherToken = await signInWithCode(api, OTHER_PHONE);

  const responses = await Promise.all([
    sendReceipt(api, token, 'tenDays'),
    sendReceipt(api, otherToken, 'tenDays'),
  ]);

  expect(responses.map(response => response.statusCode).sort()).toEqual([200, 409]);
});

describe('after premium expires', () => {
  async function startApiWithExpiredPremium() {
    const { api, token } = await startSignedInApi();
    const { body } = await sendReceipt(api, token, 'tenDays');
    api.clock.advanceTime(10 * DAY_MS);
    return { api, token: body.token };
  }

  it('refuses a backup call with the premium token', async () => {
    const { api, token } = await startApiWithExpiredPremium();

    expect((await api.sendRequest('GET /backup', { token })).errorCode).toBe('premiumRequired');
  });

  it('refreshes the token without premium', async () => {
    const { api, token } = await startApiWithExpiredPremium();

    const { body } = await api.sendRequest('POST /auth/refresh', { token });

    expect(jwtDecode(body.token).isPremium).toBe(false);
  });
});
