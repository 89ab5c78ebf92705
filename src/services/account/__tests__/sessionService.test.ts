import { createErrorResponse, STAND_IN_LOGIN } from '../../../../dev/standIns/apiStandIn';
import { createLedgerWithApi, createSignedInLedger } from '../../../../dev/testing/testAccount';
import { decodeTokenClaims } from '../../../api/tokenClaims';
import { createAccountServices } from '..';

const { phone, otpCode, password } = STAND_IN_LOGIN;

async function getTokenClaims(services) {
  return decodeTokenClaims((await services.session.getSession()).token);
}

async function getTokenExpiry(services) {
  return new Date((await getTokenClaims(services)).exp * 1000);
}

describe('signing in', () => {
  it('keeps the session of a code after a relaunch', async () => {
    const { context, services, api } = await createLedgerWithApi();

    await services.session.signInWithCode({ phone, otpCode });

    expect(await createAccountServices(context).session.findSession()).toMatchObject({
      userId: api.account.userId,
      phone: '9000000001',
    });
  });

  it('opens a session with a password', async () => {
    const { services } = await createLedgerWithApi();

    await services.session.signInWithPassword({ phone, password });

    expect(await services.session.findSession()).toMatchObject({ phone: '9000000001' });
  });

  it('confirms a password session with a code instead of replacing it', async () => {
    const { services } = await createLedgerWithApi();
    await services.session.signInWithPassword({ phone, password });
    const { sessionId } = await services.session.getSession();

    await services.session.signInWithCode({ phone, otpCode });

    expect(await services.session.findSession()).toMatchObject({ sessionId });
  });

  it('keeps the current session after a refused code', async () => {
    const { services } = await createSignedInLedger();

    const signIn = services.session.signInWithCode({ phone, otpCode: '000000' });

    await expect(signIn).rejects.toMatchObject({ code: 'invalidOtpCode' });
    expect(await services.session.findSession()).not.toBeNull();
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const { services, api } = await createSignedInLedger();

    await services.session.endSession();

    expect(api.requests.at(-1).route).toBe('POST /auth/logout');
  });

  it('works offline', async () => {
    const { platform, services } = await createSignedInLedger();
    platform.network.setOnline(false);

    await services.session.endSession();

    expect(await services.session.findSession()).toBeNull();
  });

  it('is not reversed by a response that arrives afterwards', async () => {
    const { services, api } = await createSignedInLedger();
    api.setRoute('GET /account', async () => {
      await services.session.endSession();
      return Response.json(api.account);
    });

    await services.account.fetchAccount();

    expect(await services.session.findSession()).toBeNull();
  });
});

describe('a failed call', () => {
  it('ends the session on a 401', async () => {
    const { services, api } = await createSignedInLedger();
    api.setFault(401);

    await expect(services.account.fetchAccount()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(await services.session.findSession()).toBeNull();
  });

  it('keeps the ledger on a 401', async () => {
    const { services, api } = await createSignedInLedger();
    await services.customers.addCustomer({ name: 'Ramesh' });
    api.setFault(401);

    await expect(services.account.fetchAccount()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(await services.customers.listCustomers()).toMatchObject([{ name: 'Ramesh' }]);
  });

  it.each([403, 500])('keeps the session on a %i', async status => {
    const { services, api } = await createSignedInLedger();
    api.setFault(status);

    await expect(services.account.fetchAccount()).rejects.toThrow(`returned ${status}`);

    expect(await services.session.findSession()).not.toBeNull();
  });

  it('keeps a new session when the 401 is for the previous one', async () => {
    const { services, api } = await createSignedInLedger();
    api.setRoute('GET /account', async () => {
      await services.session.signInWithPassword({ phone, password });
      return createErrorResponse('unauthorized');
    });

    await expect(services.account.fetchAccount()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(await services.session.findSession()).not.toBeNull();
  });
});

describe('token refresh', () => {
  it('keeps a token that is four days old', async () => {
    const { platform, services } = await createSignedInLedger();
    platform.clock.setTime('2027-01-12T06:30');

    await services.account.fetchAccount();

    expect(await getTokenExpiry(services)).toEqual(new Date('2027-02-07T06:30'));
  });

  it('replaces a token that is six days old', async () => {
    const { platform, services } = await createSignedInLedger();
    platform.clock.setTime('2027-01-14T06:30');

    await services.account.fetchAccount();

    expect(await getTokenExpiry(services)).toEqual(new Date('2027-02-13T06:30'));
  });

  it('replaces a token whose premium claim is outdated', async () => {
    const { services, api } = await createSignedInLedger();
    api.account.isPremium = true;

    await services.account.fetchAccount();

    expect(await getTokenClaims(services)).toMatchObject({ isPremium: true });
  });
});
