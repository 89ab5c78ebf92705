import { expect } from '@playwright/test';

import { findTestId, openApp, test } from '../support/app';
import { listEvaluatedModules } from '../support/evaluatedModules';

// Metro evaluates a named import on first use, but a default or namespace import with its importer.
const DEFERRED_MODULE_PATTERNS = [
  /^src\/i18n\/resources\/(mr|gu|pa|bn|ta|te)\//,
  /^src\/services\/bills\/pdf\//,
  /^src\/services\/spreadsheets\//,
  /^src\/domain\/customerImport\//,
  /licenseNotices\.json$/,
  /gifted-charts/,
  /papaparse/,
  /read-excel-file/,
  /fflate/,
  /@streamparser/,
  /react-hook-form/,
  /react-native-(sortables|gesture-handler|reanimated)/,
];

test('start-up in Hindi evaluates no module that Today can do without', async ({ page }) => {
  const modulePaths = await listEvaluatedModules(page, async () => {
    await openApp(page, { language: 'hi' });
    await expect(findTestId(page, 'open-bulk-entry')).toBeVisible();
  });

  expect(modulePaths).toContain('src/i18n/resources/hi/today.ts');
  expect(
    modulePaths.filter(modulePath =>
      DEFERRED_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
    ),
  ).toEqual([]);
});
