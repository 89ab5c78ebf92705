import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { createAccount } from '../support/api';
import { findTestId, findText, openApp, test } from '../support/app';
import {
  confirmPhoneCheck,
  openBackupScreen,
  pickBackupFile,
  signInByPassword,
} from '../support/backup';
import { captureScreen } from '../support/screenshots';

const BACKUP_BYTES = readFileSync('dev/testing/__fixtures__/backup-v1.json');

async function captureState(page: Page, visibleTestId: string, name: string) {
  await expect(findTestId(page, visibleTestId)).toBeVisible();
  await captureScreen(page, `backup/${name}`);
}

function setStorageFault(page: Page, fault: Parameters<Window['preview']['setStorageFault']>[0]) {
  return page.evaluate(storageFault => window.preview.setStorageFault(storageFault), fault);
}

function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(value => window.preview.setOnline(value), isOnline);
}

test('file backup and restore', async ({ page }) => {
  await openApp(page, { sample: 'centre' });
  await captureState(page, 'backup-reminder', 'reminder');
  await findTestId(page, 'backup-reminder').click();
  await captureState(page, 'cloud-open-SignIn', 'signed-out');

  await setOnline(page, false);
  await findTestId(page, 'export-save').click();
  await expect(findText(page, 'Backup file saved')).toBeVisible();
  await captureState(page, 'cloud-failure', 'exported-offline');

  await pickBackupFile(page, BACKUP_BYTES.subarray(0, 3000));
  await captureState(page, 'restore-failure', 'restore-truncated');
  await findTestId(page, 'restore-close').click();

  await pickBackupFile(page, BACKUP_BYTES);
  await captureState(page, 'confirm-restore', 'restore-preview');
  await findTestId(page, 'confirm-restore').click();
  await expect(findText(page, 'Your register is restored')).toBeVisible();
  await openBackupScreen(page);
  await captureState(page, 'restore-safety-copy', 'safety-copy');

  await findTestId(page, 'restore-safety-copy').click();
  await setStorageFault(page, { sqlPattern: '^INSERT INTO payments', effect: 'stall' });
  await findTestId(page, 'confirm-restore').click();
  await captureState(page, 'restore-progress', 'restore-progress');
});

test('failed load and export progress', async ({ page }) => {
  await openApp(page, {
    sample: 'empty',
    prepare: () =>
      window.preview.setStorageFault({ sqlPattern: 'ledger_changes', effect: 'error' }),
  });
  await openBackupScreen(page);
  await captureState(page, 'retry', 'failed');

  await setStorageFault(page, { sqlPattern: '^SELECT \\* FROM payments', effect: 'stall' });
  await findTestId(page, 'retry').click();
  await findTestId(page, 'export-share').click();
  await captureState(page, 'backup-progress', 'export-progress');
});

test('cloud backup', async ({ page }) => {
  const account = await createAccount(page, { isPremium: true });
  await openApp(page, { sample: null });
  await findTestId(page, 'onboarding-restore').click();
  await captureState(page, 'cloud-open-SignIn', 'source-signed-out');
  await findTestId(page, 'back').click();
  await findTestId(page, 'onboarding-skip').click();

  await openBackupScreen(page);
  await signInByPassword(page, account);
  await captureState(page, 'cloud-open-PhoneCheck', 'phone-check');
  await confirmPhoneCheck(page, account);
  await captureState(page, 'cloud-back-up', 'cloud-empty');
  await pickBackupFile(page, BACKUP_BYTES);
  await findTestId(page, 'confirm-restore').click();
  await openBackupScreen(page);
  await findTestId(page, 'cloud-back-up').click();
  await captureState(page, 'cloud-restore', 'cloud-saved');

  await openApp(page, { sample: 'empty', time: '2027-01-09T18:10' });
  await findTestId(page, 'today-restore').click();
  await signInByPassword(page, account);
  await confirmPhoneCheck(page, account);
  await captureState(page, 'cloud-restore', 'source-cloud');
  await findTestId(page, 'back').click();

  await openBackupScreen(page);
  await captureState(page, 'cloud-back-up', 'cloud-differs');
  await findTestId(page, 'cloud-back-up').click();
  await captureState(page, 'conflict-replace', 'conflict');
  await findTestId(page, 'conflict-replace').click();
  await findTestId(page, 'open-cloud-revisions').click();
  await captureState(page, 'revision-1', 'revisions');
});

test('delete my data', async ({ page }) => {
  const account = await createAccount(page);
  await openApp(page);
  await openBackupScreen(page);
  await signInByPassword(page, account);
  await captureState(page, 'cloud-open-Premium', 'not-premium');

  await findTestId(page, 'back').click();
  await findTestId(page, 'open-delete-data').click();
  await captureState(page, 'delete-data', 'delete');
  await setOnline(page, false);
  await findTestId(page, 'delete-data').click();
  await captureState(page, 'dialog-confirm', 'delete-dialog');
  await findTestId(page, 'dialog-confirm').click();
  await captureState(page, 'account-deletion-ready', 'deletion-pending');
  await setOnline(page, true);
  await captureState(page, 'account-deletion-needsCode', 'deletion-needs-code');
});

test('database failure', async ({ page }) => {
  await openApp(page, {
    sample: 'empty',
    prepare: () => window.preview.setStorageFault({ sqlPattern: 'user_version', effect: 'error' }),
  });
  await captureState(page, 'database-failure', 'database-failure');

  await findTestId(page, 'restore-backup').click();
  await pickBackupFile(page, BACKUP_BYTES);
  await captureState(page, 'confirm-restore', 'restore-over-damaged');
});

test('small phone in Hindi', async ({ page }) => {
  const longNameBackup = BACKUP_BYTES.toString().replaceAll(
    'Shree Ganesh Dairy',
    'श्री गणेश दूध संकलन और वितरण केंद्र वडगाँव',
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { language: 'hi' });
  await openBackupScreen(page);
  await captureState(page, 'export-save', 'small-backup');

  await pickBackupFile(page, Buffer.from(longNameBackup));
  await captureState(page, 'confirm-restore', 'small-restore');
  await findTestId(page, 'back').click();
  await findTestId(page, 'back').click();
  await findTestId(page, 'open-delete-data').click();
  await captureState(page, 'delete-data', 'small-delete');
});
