import { createErrorResponse } from '../../../../dev/standIns/apiStandIn';
import { createFakeBilling } from '../../../../dev/standIns/fakeBilling';
import { createSignedInLedger } from '../../../../dev/testing/testAccount';

async function createLedgerWithBilling() {
  const billing = createFakeBilling();
  jest.spyOn(billing, 'purchasePremium');
  return { ...(await createSignedInLedger()), billing };
}

it('grants premium once the server accepts the receipt', async () => {
  const { services, billing } = await createLedgerWithBilling();

  await services.premium.purchasePremium(billing);

  expect(await services.session.findSession()).toMatchObject({ isPremium: true });
});

it.each(['cancelled', 'failed', 'unavailable'])('rejects a purchase that is %s', async status => {
  const { services, billing } = await createLedgerWithBilling();
  billing.setPurchaseStatus(status);

  await expect(services.premium.purchasePremium(billing)).rejects.toMatchObject({ code: status });
});

it('grants no premium when the server refuses the receipt', async () => {
  const { services, api, billing } = await createLedgerWithBilling();
  api.setRoute('POST /premium/purchase', () => createErrorResponse('invalidReceipt'));

  await expect(services.premium.purchasePremium(billing)).rejects.toThrow('returned 400');

  expect(await services.session.findSession()).toMatchObject({ isPremium: false });
});

it('charges once when a purchase is retried after a server failure', async () => {
  const { services, api, billing } = await createLedgerWithBilling();
  api.setFault(500);
  await expect(services.premium.purchasePremium(billing)).rejects.toThrow('returned 500');
  api.setFault(null);

  await services.premium.purchasePremium(billing);

  expect(billing.purchasePremium).toHaveBeenCalledTimes(1);
});

it('restores an earlier purchase', async () => {
  const { services, billing } = await createLedgerWithBilling();
  await billing.purchasePremium();

  await services.premium.restorePurchase(billing);

  expect(await services.session.findSession()).toMatchObject({ isPremium: true });
});

it('rejects a restore without an earlier purchase', async () => {
  const { services, billing } = await createLedgerWithBilling();

  await expect(services.premium.restorePurchase(billing)).rejects.toMatchObject({
    code: 'noPurchase',
  });
});

it('ends premium at its expiry without a connection', async () => {
  const { platform, services } = await createSignedInLedger({ isPremium: true });
  await services.account.fetchAccount();
  platform.network.setOnline(false);

  platform.clock.setTime('2027-03-04T06:30');

  expect(await services.session.findSession()).toMatchObject({ isPremium: false });
});
