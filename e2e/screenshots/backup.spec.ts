import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { submitOtpCode } from '../support/account';
import { createAccount } from '../support/api';
import { findTestId, findText, openApp, test } from '../support/app';
import {
  confirmPhoneCheck,
  openBackupScreen,
  pickBackupFile,
  signInByPassword,
} from '../support/backup';
import { setOnline, setStorageFault, SMALL_VIEWPORT } from '../support/device';
import { captureWhenVisible } from '../support/screenshots';
import { captureLoadStates } from '../support/settings';

const BACKUP_BYTES = readFileSync('dev/testing/__fixtures__/backup-v1.json');

test('file backup and restore', async ({ page }) => {
  await openApp(page, { sample: 'centre' });
  await captureWhenVisible(page, 'backup-reminder', 'backup/reminder');
  await findTestId(page, 'backup-reminder').click();
  await captureWhenVisible(page, 'cloud-open-SignIn', 'backup/signed-out');

  await setOnline(page, false);
  await findTestId(page, 'export-save').click();
  await expect(findText(page, 'Backup file saved')).toBeVisible();
  await captureWhenVisible(page, 'cloud-failure', 'backup/exported-offline');

  await pickBackupFile(page, BACKUP_BYTES.subarray(0, 3000));
  await captureWhenVisible(page, 'restore-failure', 'backup/restore-truncated');
  await findTestId(page, 'restore-close').click();

  await pickBackupFile(page, BACKUP_BYTES);
  await captureWhenVisible(page, 'confirm-restore', 'backup/restore-preview');
  await findTestId(page, 'confirm-restore').click();
  await expect(findText(page, 'Your register is restored')).toBeVisible();
  await openBackupScreen(page);
  await captureWhenVisible(page, 'restore-safety-copy', 'backup/safety-copy');

  await findTestId(page, 'restore-safety-copy').click();
  await setStorageFault(page, { sqlPattern: '^INSERT INTO payments', effect: 'stall' });
  await findTestId(page, 'confirm-restore').click();
  await captureWhenVisible(page, 'restore-progress', 'backup/restore-progress');
});

test('loading and failed', async ({ page }) => {
  await captureLoadStates(page, {
    name: 'backup/status',
    sqlPattern: 'ledger_changes',
    rowTestId: 'open-backup',
  });
});

test('export progress', async ({ page }) => {
  await openApp(page);
  await openBackupScreen(page);

  await setStorageFault(page, { sqlPattern: '^SELECT \\* FROM payments', effect: 'stall' });
  await findTestId(page, 'export-share').click();
  await captureWhenVisible(page, 'backup-progress', 'backup/export-progress');
});

test('cloud backup', async ({ page }) => {
  const account = await createAccount(page, { isPremium: true });
  await openApp(page, { sample: null });
  await findTestId(page, 'onboarding-restore').click();
  await captureWhenVisible(page, 'cloud-open-SignIn', 'backup/source-signed-out');
  await findTestId(page, 'back').click();
  await findTestId(page, 'onboarding-skip').click();

  await openBackupScreen(page);
  await signInByPassword(page, account);
  await captureWhenVisible(page, 'cloud-open-PhoneCheck', 'backup/phone-check');
  await confirmPhoneCheck(page, account);
  await captureWhenVisible(page, 'cloud-back-up', 'backup/cloud-empty');
  await pickBackupFile(page, BACKUP_BYTES);
  await findTestId(page, 'confirm-restore').click();
  await openBackupScreen(page);
  await findTestId(page, 'cloud-back-up').click();
  await captureWhenVisible(page, 'cloud-restore', 'backup/cloud-saved');

  await openApp(page, { sample: 'empty', time: '2027-01-09T18:10' });
  await findTestId(page, 'today-restore').click();
  await signInByPassword(page, account);
  await confirmPhoneCheck(page, account);
  await captureWhenVisible(page, 'cloud-restore', 'backup/source-cloud');
  await findTestId(page, 'back').click();

  await openBackupScreen(page);
  await captureWhenVisible(page, 'cloud-back-up', 'backup/cloud-differs');
  await findTestId(page, 'cloud-back-up').click();
  await captureWhenVisible(page, 'conflict-replace', 'backup/conflict');
  await findTestId(page, 'conflict-replace').click();
  await captureWhenVisible(page, 'dialog-confirm', 'backup/conflict-dialog');
  await findTestId(page, 'dialog-confirm').click();
  await findTestId(page, 'open-cloud-revisions').click();
  await captureWhenVisible(page, 'revision-1', 'backup/revisions');
});

test('delete my data', async ({ page }) => {
  const account = await createAccount(page);
  await openApp(page);
  await openBackupScreen(page);
  await signInByPassword(page, account);
  await captureWhenVisible(page, 'cloud-open-Premium', 'backup/not-premium');

  await findTestId(page, 'back').click();
  await findTestId(page, 'open-delete-data').click();
  await captureWhenVisible(page, 'delete-data', 'backup/delete');
  await setOnline(page, false);
  await findTestId(page, 'delete-data').click();
  await captureWhenVisible(page, 'dialog-confirm', 'backup/delete-dialog');
  await findTestId(page, 'dialog-confirm').click();
  await captureWhenVisible(page, 'account-deletion-ready', 'backup/deletion-pending');
  await setOnline(page, true);
  await captureWhenVisible(page, 'account-deletion-needsCode', 'backup/deletion-needs-code');

  await findTestId(page, 'close-account-deletion').click();
  await findTestId(page, 'onboarding-restore').click();
  await pickBackupFile(page, BACKUP_BYTES);
  await findTestId(page, 'confirm-restore').click();
  await captureWhenVisible(page, 'account-deletion-suspended', 'backup/deletion-suspended');

  await findTestId(page, 'continue-account-deletion').click();
  await expect(findTestId(page, 'account-deletion-needsCode')).toBeVisible();
  await findTestId(page, 'continue-account-deletion').click();
  await submitOtpCode(page, account.phone);
  await expect(findText(page, 'Your account and cloud backups are deleted')).toBeVisible();
});

test('database failure', async ({ page }) => {
  await openApp(page, {
    sample: 'empty',
    prepare: () => window.preview.setStorageFault({ sqlPattern: 'user_version', effect: 'error' }),
  });
  await captureWhenVisible(page, 'database-failure', 'backup/database-failure');

  await findTestId(page, 'restore-backup').click();
  await pickBackupFile(page, BACKUP_BYTES);
  await captureWhenVisible(page, 'confirm-restore', 'backup/restore-over-damaged');
});

test('database of a newer version', async ({ page }) => {
  // Byte 63 of the header is the low byte of user_version.
  const body = readFileSync('dev/testing/__fixtures__/ledger-v1.db').fill(2, 63, 64);
  await page.route('/samples/**', route => route.fulfill({ body }));
  await page.goto('/controls');
  await page.evaluate(() => window.preview.loadSample('empty'));
  await page.goto('/app');
  await captureWhenVisible(page, 'database-failure', 'backup/database-too-new');
});

test('small phone in Hindi', async ({ page }) => {
  const longNameBackup = BACKUP_BYTES.toString().replaceAll(
    'Shree Ganesh Dairy',
    'श्री गणेश दूध संकलन और वितरण केंद्र वडगाँव',
  );
  await page.setViewportSize(SMALL_VIEWPORT);
  await openApp(page, { language: 'hi' });
  await openBackupScreen(page);
  await captureWhenVisible(page, 'export-save', 'backup/small-backup');

  await pickBackupFile(page, Buffer.from(longNameBackup));
  await captureWhenVisible(page, 'confirm-restore', 'backup/small-restore');
  await findTestId(page, 'back').click();
  await findTestId(page, 'back').click();
  await findTestId(page, 'open-delete-data').click();
  await captureWhenVisible(page, 'delete-data', 'backup/small-delete');
});
