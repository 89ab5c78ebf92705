import type { Page } from '@playwright/test';

import { submitOtpCode } from './account';
import type { TestAccount } from './api';
import { findTestId } from './app';
import { pickFile } from './device';
import { openSetting } from './navigation';

export async function openBackupScreen(page: Page) {
  await openSetting(page, 'backup');
}

/** Starts on a screen that shows the signed-out cloud backup card. */
export async function signInByPassword(page: Page, { phone, password }: TestAccount) {
  await findTestId(page, 'cloud-open-SignIn').click();
  await findTestId(page, 'use-password').click();
  await findTestId(page, 'password').fill(password);
  await findTestId(page, 'phone').fill(phone);
  await findTestId(page, 'submit-password').click();
}

export async function confirmPhoneCheck(page: Page, { phone }: TestAccount) {
  await findTestId(page, 'cloud-open-PhoneCheck').click();
  await submitOtpCode(page, phone);
}

export async function pickBackupFile(page: Page, buffer: Buffer) {
  await pickFile(page, 'restore-file', 'backup.json', buffer);
}
