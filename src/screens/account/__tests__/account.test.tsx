import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createErrorResponse, STAND_IN_LOGIN } from '../../../../dev/standIns/apiStandIn';
import { FakeAdSlot } from '../../../../dev/standIns/FakeAdSlot';
import { createFakeBilling } from '../../../../dev/standIns/fakeBilling';
import { enterText, launchApp, pressTestId } from '../../../../dev/testing/appDriver';
import { openSetting, setOnline } from '../../../../dev/testing/appSteps';
import { createLedgerWithApi, createSignedInLedger } from '../../../../dev/testing/testAccount';
import { OperatorAdSlot } from '../../../components/ads/OperatorAdSlot';

const { phone, otpCode, password } = STAND_IN_LOGIN;

describe('signing in', () => {
  async function openSignIn() {
    const ledger = await createLedgerWithApi();
    await openSetting(ledger, 'account');
    await pressTestId('sign-in');
    await enterText('phone', '+91 90000 00001');
    return ledger;
  }

  it('accepts a whole pasted SMS as the code', async () => {
    await openSignIn();
    await pressTestId('send-code');

    await enterText('otp-code', `Valid for 5 minutes: ${otpCode} is your code.`);

    expect(await screen.findByTestId('sign-out')).toBeOnTheScreen();
  });

  it('shows a refused code inline and clears it', async () => {
    await openSignIn();
    await pressTestId('send-code');

    await enterText('otp-code', '000000');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
    expect(screen.getByTestId('otp-code')).toHaveDisplayValue('');
  });

  it('enables resending after 30 seconds', async () => {
    const { platform } = await openSignIn();
    await pressTestId('send-code');
    expect(await screen.findByText('Send again in 0:30')).toBeOnTheScreen();

    platform.clock.advanceTime(30_000);

    expect(await screen.findByTestId('resend-code')).toBeEnabled();
  });

  it('shows how long a 429 blocks the phone', async () => {
    const { api } = await openSignIn();
    api.setRoute('POST /auth/otp/request', () =>
      createErrorResponse('tooManyAttempts', { 'Retry-After': '900' }),
    );

    await pressTestId('send-code');

    expect(await screen.findByText('Try again in 15:00')).toBeOnTheScreen();
  });

  it('retries the code request on reconnection', async () => {
    const { platform } = await openSignIn();
    await setOnline(platform, false);
    await pressTestId('send-code');
    await screen.findByText('Send code');

    await setOnline(platform, true);

    expect(await screen.findByText('Sent by SMS to 90000 00001')).toBeOnTheScreen();
  });

  it('shows a refused password inline', async () => {
    await openSignIn();
    await pressTestId('use-password');

    await enterText('password', 'wrong-password');
    await pressTestId('submit-password');

    expect(await screen.findByText('The phone number or password is wrong.')).toBeOnTheScreen();
  });
});

describe('the Account screen', () => {
  it.each([
    [403, 'Your account is not allowed to do this.'],
    [500, 'Our server has a problem. Your register is safe. Try again later.'],
  ])('has its own message for a %i', async (status, expectedMessage) => {
    const { platform, api } = await createSignedInLedger();
    api.setFault(status);

    await openSetting({ platform }, 'account');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says that a 401 has signed the owner out', async () => {
    const { platform, api } = await createSignedInLedger();
    await launchApp(platform);
    await pressTestId('tab-settings');
    api.setFault(401);

    await pressTestId('open-account');

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
    expect(await screen.findByTestId('sign-in')).toBeOnTheScreen();
  });

  it('shows "Needs internet" ahead of the sign-in prompt', async () => {
    const { platform } = await createLedgerWithApi();
    platform.network.setOnline(false);

    await openSetting({ platform }, 'account');

    expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
    expect(screen.queryByTestId('sign-in')).toBeNull();
  });

  it('loads on reconnection after an unreachable server', async () => {
    const { platform, api } = await createSignedInLedger();
    api.setRoute('GET /account', () => Promise.reject(new TypeError('Network request failed')));
    await openSetting({ platform }, 'account');
    await screen.findByText('Needs internet');
    api.setRoute('GET /account', () => Response.json(api.account));

    await setOnline(platform, false);
    await setOnline(platform, true);

    expect(await screen.findByText('Set a sign-in password')).toBeOnTheScreen();
  });

  it('saves a new password once a password session has passed the phone check', async () => {
    const { platform, services, api } = await createLedgerWithApi();
    await services.session.signInWithPassword({ phone, password });
    await openSetting({ platform }, 'account');
    await pressTestId('open-account-password');
    await enterText('password', 'another-password');
    await pressTestId('save');

    await pressTestId('send-code');
    await enterText('otp-code', otpCode);

    expect(await screen.findByText('Change sign-in password')).toBeOnTheScreen();
    expect(api.account.hasPassword).toBe(true);
  });
});

describe('the Premium screen', () => {
  it('shows the expiry date after a purchase', async () => {
    const { platform } = await createSignedInLedger();
    platform.billing = createFakeBilling();
    await openSetting({ platform }, 'premium');

    await pressTestId('buy-premium');

    expect(await screen.findByText('Until 8 Jan 2028')).toBeOnTheScreen();
  });

  it('refers to the operator in a build without billing', async () => {
    const { platform } = await createSignedInLedger();

    await openSetting({ platform }, 'premium');

    expect(await screen.findByText(/provider your number, 90000 00001/)).toBeOnTheScreen();
    expect(screen.queryByTestId('buy-premium')).toBeNull();
  });
});

describe('the ad banner', () => {
  async function launchWithAds({ isPremium = false } = {}) {
    const { platform, services, morningRoute } = await createSignedInLedger({ isPremium });
    await services.customers.addCustomer({ name: 'Ramesh', morningRouteId: morningRoute.id });
    platform.AdSlot = FakeAdSlot;
    await launchApp(platform);
    await screen.findByTestId('visit-1');
  }

  /** Includes covered screens, which stay visible behind a sheet. */
  function countBanners() {
    return screen.queryAllByTestId('ad-banner', { includeHiddenElements: true }).length;
  }

  it('is on Today', async () => {
    await launchWithAds();

    expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
  });

  it('is on History', async () => {
    await launchWithAds();

    await pressTestId('open-history');

    expect(screen.queryByTestId('tab-today')).toBeNull();
    expect(await screen.findByTestId('ad-banner')).toBeOnTheScreen();
  });

  it('is absent for premium', async () => {
    await launchWithAds({ isPremium: true });

    expect(countBanners()).toBe(0);
  });

  it.each([
    ['the entry sheet and its keypad', 'visit-1'],
    ['the bulk entry form', 'open-bulk-entry'],
  ])('is absent with %s', async (_description, testId) => {
    await launchWithAds();

    await pressTestId(testId);

    await waitFor(() => expect(countBanners()).toBe(0));
  });

  it('is absent only while the system keyboard is open', async () => {
    await launchWithAds();

    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
    );
    expect(countBanners()).toBe(0);
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(countBanners()).toBe(1);
  });

  it('replaces "Needs internet" with the operator\'s banner on reconnection', async () => {
    const { platform, api } = await createLedgerWithApi();
    const banner = { title: 'Gokul cattle feed', text: null, linkUrl: null };
    api.setRoute('GET /ads/config', () => Response.json({ banner }));
    platform.AdSlot = OperatorAdSlot;
    platform.network.setOnline(false);
    await launchApp(platform);
    expect(await screen.findByText('Needs internet')).toBeOnTheScreen();

    await setOnline(platform, true);

    expect(await screen.findByText('Gokul cattle feed')).toBeOnTheScreen();
  });
});
