import { screen } from '@testing-library/react-native';

import { STAND_IN_LOGIN } from '../../../../dev/standIns/apiStandIn';
import {
  enterText,
  launchApp,
  pressTestId,
  setAppState,
  waitUntilRemoved,
} from '../../../../dev/testing/appDriver';
import {
  APP_PASSWORD,
  createLockedLedger,
  createSignedInLedger,
} from '../../../../dev/testing/testAccount';
import { createId } from '../../../domain/ids';

const MINUTE_MS = 60_000;

async function submitPassword(digits) {
  for (const digit of digits) {
    await pressTestId(`pin-${digit}`);
  }
  await pressTestId('pin-submit');
}

async function submitWrongPasswords(attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await submitPassword('0000');
    await screen.findByTestId('pin-error');
  }
}

async function launchLockedApp() {
  const ledger = await createLockedLedger();
  await launchApp(ledger.platform);
  return ledger;
}

async function openSecurity() {
  await pressTestId('tab-settings');
  await pressTestId('open-security');
}

async function submitResetCode() {
  await pressTestId('forgot-password');
  await pressTestId('send-code');
  await enterText('otp-code', STAND_IN_LOGIN.otpCode);
}

describe('the lock screen', () => {
  it('acceptance check 11: five wrong passwords after a relaunch lock the input for 60 seconds', async () => {
    const { platform } = await createSignedInLedger({ isPremium: true });
    await launchApp(platform);
    await openSecurity();
    await pressTestId('set-app-password');
    await submitPassword('2580');
    await submitPassword('2580');
    await screen.findByTestId('change-app-password');
    screen.unmount();
    await launchApp(platform);

    await submitWrongPasswords(5);

    expect(screen.getByText('Try again in 60 seconds')).toBeOnTheScreen();
    expect(screen.getByTestId('pin-2')).toBeDisabled();
    platform.clock.advanceTime(60_000);
    await submitPassword('2580');
    expect(await screen.findByTestId('tab-today')).toBeOnTheScreen();
  });

  it('continues the countdown after a relaunch', async () => {
    const { platform } = await launchLockedApp();
    await submitWrongPasswords(5);
    screen.unmount();
    platform.clock.advanceTime(20_000);

    await launchApp(platform);

    expect(screen.getByText('Try again in 40 seconds')).toBeOnTheScreen();
  });

  it('continues the failure count after a relaunch', async () => {
    const { platform } = await launchLockedApp();
    await submitWrongPasswords(1);
    screen.unmount();
    await launchApp(platform);

    await submitWrongPasswords(1);

    expect(screen.getByText('Wrong password. Tries left: 3')).toBeOnTheScreen();
  });

  it('renders no ledger data until it is unlocked', async () => {
    await launchLockedApp();

    expect(screen.queryByText(/Ramesh|Shree Ganesh/, { includeHiddenElements: true })).toBeNull();
    await submitPassword(APP_PASSWORD);
    expect(await screen.findByText(/Ramesh/)).toBeOnTheScreen();
  });

  it('offers a retry instead of unlocking when secure storage is unreadable', async () => {
    const { platform } = await createLockedLedger();
    jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keystore'));
    await launchApp(platform);

    await pressTestId('retry');

    expect(await screen.findByText('Enter app password')).toBeOnTheScreen();
  });
});

describe('the background', () => {
  async function suspendApp(platform, durationMs) {
    await setAppState('background');
    platform.clock.advanceTime(durationMs);
    await setAppState('active');
  }

  async function launchUnlockedApp() {
    const ledger = await launchLockedApp();
    await submitPassword(APP_PASSWORD);
    await screen.findByText(/Ramesh/);
    return ledger;
  }

  it('covers the ledger in the iOS app switcher', async () => {
    await launchUnlockedApp();

    await setAppState('inactive');

    expect(screen.getByTestId('launch-screen')).toBeOnTheScreen();
  });

  it('does not lock the app after four minutes', async () => {
    const { platform } = await launchUnlockedApp();

    await suspendApp(platform, 4 * MINUTE_MS);

    expect(screen.getByText(/Ramesh/)).toBeOnTheScreen();
  });

  it('locks the app and hides the ledger after five minutes', async () => {
    const { platform } = await launchUnlockedApp();

    await suspendApp(platform, 5 * MINUTE_MS);

    expect(screen.getByText('Enter app password')).toBeOnTheScreen();
    expect(screen.queryByText(/Ramesh/)).toBeNull();
  });

  it('keeps an unsaved form across the lock', async () => {
    const { platform } = await launchUnlockedApp();
    await pressTestId('tab-settings');
    await pressTestId('open-business-details');
    await enterText('name', 'Gokul Dairy');

    await suspendApp(platform, 5 * MINUTE_MS);
    await submitPassword(APP_PASSWORD);

    expect(await screen.findByTestId('name')).toHaveDisplayValue('Gokul Dairy');
  });
});

describe('a forgotten password', () => {
  it('can be turned off after a code for the bound account', async () => {
    const { services } = await launchLockedApp();

    await submitResetCode();
    await pressTestId('turn-off-password');

    expect(await screen.findByText(/Ramesh/)).toBeOnTheScreen();
    expect(await services.appLock.findLock()).toBeNull();
  });

  it('is not reset by a code for another account', async () => {
    const { api } = await launchLockedApp();
    api.account.userId = createId();

    await submitResetCode();

    expect(await screen.findByText(/did not set the app password/)).toBeOnTheScreen();
    expect(screen.queryByTestId('pin-submit')).toBeNull();
  });
});

describe('the Security screen', () => {
  it('offers premium to a free account', async () => {
    await launchApp((await createSignedInLedger()).platform);

    await openSecurity();

    expect(await screen.findByText('Security comes with Premium')).toBeOnTheScreen();
  });

  it('sets no password when the two entries differ', async () => {
    const { platform, services } = await createSignedInLedger({ isPremium: true });
    await launchApp(platform);
    await openSecurity();
    await pressTestId('set-app-password');

    await submitPassword('2580');
    await submitPassword('2581');

    expect(screen.getByText('The two did not match. Start again.')).toBeOnTheScreen();
    expect(await services.appLock.findLock()).toBeNull();
  });

  it('removes the password while signed out and offline', async () => {
    const { platform, services } = await createLockedLedger();
    await services.session.endSession();
    platform.network.setOnline(false);
    await launchApp(platform);
    await submitPassword(APP_PASSWORD);
    await openSecurity();

    await pressTestId('remove-app-password');
    await submitPassword(APP_PASSWORD);
    await waitUntilRemoved('pin-submit');

    expect(await services.appLock.findLock()).toBeNull();
  });
});
