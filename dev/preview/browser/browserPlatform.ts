import type { PdfRenderer } from '../../../src/platform/files';
import type { AppPlatform, SecureStorage } from '../../../src/platform/platform';
import { createBlobFileStore } from '../../standIns/blobFileStore';
import { createPhoneFetch } from '../../standIns/phoneFetch';
import { createSwitchableNetwork } from '../../standIns/switchableNetwork';
import { indexedDbStorage } from './indexedDbStorage';
import { offsetClock } from './offsetClock';
import { createStoreOptions } from './storeMode';
import { browserDocumentPicker, browserLinkOpener, browserShareSheet } from './systemSheets';
import { wasmDatabaseDriver } from './wasmDatabaseDriver';

const chromiumPdfRenderer: PdfRenderer = {
  async renderPdf(html, outputPath) {
    const response = await fetch('/pdf', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ html }),
    });
    if (!response.ok) {
      throw new Error(`POST /pdf returned ${response.status}: ${await response.text()}`);
    }
    await indexedDbStorage.setBlob(outputPath, await response.blob());
  },
};

const localSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  clearItems: async () => localStorage.clear(),
};

export const browserNetwork = createSwitchableNetwork();
window.addEventListener('online', () => browserNetwork.setOnline(true));
window.addEventListener('offline', () => browserNetwork.setOnline(false));

export const browserPlatform: AppPlatform = {
  database: wasmDatabaseDriver,
  files: createBlobFileStore(indexedDbStorage),
  pdf: chromiumPdfRenderer,
  share: browserShareSheet,
  documents: browserDocumentPicker,
  links: browserLinkOpener,
  secureStorage: localSecureStorage,
  network: browserNetwork,
  fetch: createPhoneFetch(browserNetwork),
  locale: { getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]) },
  appearance: {
    setTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? '' : theme;
    },
  },
  clock: offsetClock,
  ...createStoreOptions(),
  apiUrl: `${window.location.origin}/api`,
};
