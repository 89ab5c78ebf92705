import './polyfills';

import { Appearance, Linking } from 'react-native';
import { getLocales } from 'react-native-localize';

import { DeviceError } from '../../domain/errors';
import type { AppPlatform } from '../platform';
import { nativeDatabaseDriver } from './databaseDriver';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileStore } from './fileStore';
import { createNativeNetworkStatus } from './networkStatus';
import { nativePdfRenderer } from './pdfRenderer';
import { nativeSecureStorage } from './secureStorage';
import { nativeShareSheet } from './shareSheet';

// React Native provides this global, but its types omit it.
declare const performance: { now(): number };

async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    throw new DeviceError('linkUnsupported', `no app opens the scheme ${url.split(':')[0]}`);
  }
}

/** `buildOptions` is all that differs between a debug and a release build. */
export function createNativePlatform(
  buildOptions: Pick<AppPlatform, 'apiUrl' | 'billing' | 'AdSlot'>,
): AppPlatform {
  return {
    ...buildOptions,
    database: nativeDatabaseDriver,
    files: nativeFileStore,
    pdf: nativePdfRenderer,
    share: nativeShareSheet,
    documents: nativeDocumentPicker,
    links: { openUrl },
    secureStorage: nativeSecureStorage,
    network: createNativeNetworkStatus(),
    fetch: (url, init) => fetch(url, init),
    locale: { getLanguageCodes: () => getLocales().map(locale => locale.languageCode) },
    appearance: {
      setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    },
    clock: { getCurrentTime: () => new Date(), getMonotonicMs: () => performance.now() },
  };
}
