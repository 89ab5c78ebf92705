import { act } from '@testing-library/react-native';

import { launchApp, pressTestId, waitUntilRemoved } from './appDriver';

// Steps that the screen tests of several features share.

export async function openTab({ platform }, tabName) {
  await launchApp(platform);
  await pressTestId(`tab-${tabName}`);
}

/** Resolves `ledger`. */
export async function openSetting(ledger, settingName) {
  await openTab(ledger, 'settings');
  await pressTestId(`open-${settingName}`);
  return ledger;
}

export async function openFirstCustomer(ledger) {
  await openTab(ledger, 'customers');
  await pressTestId('customer-1');
}

/** Presses the button, and waits until its screen or sheet has closed. */
export async function submitForm(buttonTestId = 'save') {
  await pressTestId(buttonTestId);
  await waitUntilRemoved(buttonTestId);
}

export function setOnline(platform, isOnline) {
  return act(async () => platform.network.setOnline(isOnline));
}
