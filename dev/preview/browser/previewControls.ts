import { clear as clearIndexedDb } from 'idb-keyval';

import { DATABASE_FILE_NAME } from '../../../src/database/ledgerDatabase';
import { toLedgerDate } from '../../../src/domain/dates';
import { createServices, type Services } from '../../../src/services/createServices';
import { createServiceContext } from '../../../src/services/serviceContext';
import { applyPreferences } from '../../../src/stores/preferencesStore';
import type { SampleName } from '../../samples/sampleContext';
import { browserNetwork, browserPlatform } from './browserPlatform';
import { setReportedFontScale } from './fontScale';
import { setClockTime } from './offsetClock';
import { setStorageFault } from './storageFault';
import { setStoreMode } from './storeMode';
import { disablePersistence, saveDatabaseFile } from './wasmDatabaseDriver';

async function resetStorage(): Promise<void> {
  await clearIndexedDb();
  await browserPlatform.secureStorage.clearItems();
}

async function loadDatabaseFile(url: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned ${response.status}: ${await response.text()}`);
  }
  await resetStorage();
  await saveDatabaseFile(DATABASE_FILE_NAME, await response.blob());
}

function loadSample(sampleName: SampleName): Promise<void> {
  const today = toLedgerDate(browserPlatform.clock.getCurrentTime());
  return loadDatabaseFile(`/samples/${sampleName}/${today}`);
}

async function openServices(): Promise<Services> {
  const services = createServices(createServiceContext(browserPlatform));
  await services.business.openLedger();
  return services;
}

/**
 * For the workbench and for browser tests, as `window.preview`. The app sees the effect of
 * `resetStorage`, the two loaders, `openServices` and `setStoreMode` after a reload.
 */
export const previewControls = {
  resetStorage,
  loadDatabaseFile,
  loadSample,
  disablePersistence,
  openServices,
  applyPreferences,
  setClockTime,
  setReportedFontScale,
  setStorageFault,
  setStoreMode,
  setOnline: browserNetwork.setOnline,
};

declare global {
  interface Window {
    preview: typeof previewControls;
  }
}
