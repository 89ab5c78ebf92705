import path from 'node:path';

import type { Page } from '@playwright/test';

import { BUNDLE_URL } from '../../dev/preview/server/pages';

const SOURCE_MAP_URL = `${BUNDLE_URL.replace('.bundle', '.map')}&excludeSource=true`;
/** Metro wraps each module as `__d(function …)`, in the order of the source map's `sources`. */
const MODULE_FACTORY_PATTERN = /(?<=^__d\()function/gm;

/** Returns the paths of the modules that the bundle evaluates while `loadPage` runs. */
export async function listEvaluatedModules(page: Page, loadPage: () => Promise<void>) {
  await page.coverage.startJSCoverage();
  await loadPage();
  const scripts = await page.coverage.stopJSCoverage();
  const { source, functions } = scripts.findLast(script => script.url.includes('main.bundle'));
  const { sources } = await (await page.request.get(SOURCE_MAP_URL, { timeout: 0 })).json();

  const calledOffsets = new Set(
    functions
      .filter(({ ranges }) => ranges[0].count > 0)
      .map(({ ranges }) => ranges[0].startOffset),
  );
  const factoryOffsets = [...source.matchAll(MODULE_FACTORY_PATTERN)].map(match => match.index);
  // The first sources are Metro's runtime, which has no factory.
  const modulePaths: string[] = sources.slice(-factoryOffsets.length);
  return modulePaths
    .filter((_, moduleIndex) => calledOffsets.has(factoryOffsets[moduleIndex]))
    .map(modulePath => path.relative(process.cwd(), modulePath));
}
