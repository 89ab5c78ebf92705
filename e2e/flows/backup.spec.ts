import { expect, type Page } from '@playwright/test';

import { createAccount, type TestAccount } from '../support/api';
import { findTestId, findText, openApp, test } from '../support/app';
import { confirmPhoneCheck, openBackupScreen, signInByPassword } from '../support/backup';

// Each test is another phone, and the later ones use the backup that the first one makes.
test.describe.configure({ mode: 'serial' });

let account: TestAccount;
let expectedBalances: [string, number][];

function readBalances(page: Page) {
  return page.evaluate(async () => {
    const services = await window.preview.openServices();
    const customers = await services.customers.listCustomers();
    return customers.map(
      ({ name, receivablePaise }) => [name, receivablePaise] as [string, number],
    );
  });
}

function requestAs(page: Page, { token }: TestAccount, path: string) {
  return page.request.get(`/api${path}`, { headers: { Authorization: `Bearer ${token}` } });
}

test('a ledger backs up in parts', async ({ page }) => {
  account = await createAccount(page, { isPremium: true });
  await openApp(page);
  await openBackupScreen(page);
  await signInByPassword(page, account);
  await confirmPhoneCheck(page, account);

  await findTestId(page, 'cloud-back-up').click();

  await expect(findText(page, 'Backed up to the cloud')).toBeVisible();
  const { backup } = await (await requestAs(page, account, '/backup')).json();
  expect(backup.partIds).not.toHaveLength(0);
  expectedBalances = await readBalances(page);
});

test('an empty phone cannot overwrite the backup unasked', async ({ page }) => {
  await openApp(page, { sample: 'empty' });
  await openBackupScreen(page);
  await signInByPassword(page, account);
  await confirmPhoneCheck(page, account);

  await findTestId(page, 'cloud-back-up').click();

  await expect(findText(page, 'Which one do you keep?')).toBeVisible();
  const { backup } = await (await requestAs(page, account, '/backup')).json();
  expect(backup.summary.customerCount).toBe(expectedBalances.length);
});

test('a new phone restores the same balances after a password and a code', async ({ page }) => {
  await openApp(page, { sample: null });
  await findTestId(page, 'onboarding-restore').click();
  await signInByPassword(page, account);
  await confirmPhoneCheck(page, account);

  await findTestId(page, 'cloud-restore').click();
  await findTestId(page, 'confirm-restore').click();

  await expect(findText(page, 'Your register is restored')).toBeVisible();
  expect(await readBalances(page)).toEqual(expectedBalances);
});

test('another account reads neither the backup nor its parts', async ({ page }) => {
  const { revisionId, backup } = await (await requestAs(page, account, '/backup')).json();
  const otherAccount = await createAccount(page, { isPremium: true });
  const paths = [
    '/backup',
    `/backup/revisions/${revisionId}`,
    `/backup/parts/${backup.partIds[0]}`,
  ];

  const responses = await Promise.all(paths.map(path => requestAs(page, otherAccount, path)));

  expect(responses.map(response => response.status())).toEqual([404, 404, 404]);
});
