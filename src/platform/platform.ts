import type { ComponentType } from 'react';

import type { DatabaseDriver } from './database';
import type { DocumentPicker, FileStore, PdfRenderer, ShareSheet } from './files';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** A missing key is no error. */
  removeItem(key: string): Promise<void>;
  clearItems(): Promise<void>;
}

export interface NetworkStatus {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LinkOpener {
  /** Opens a `tel:`, `sms:` or `https:` URL in another app. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
}

export interface DeviceLocale {
  /** The phone's preferred ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
}

export interface NativeAppearance {
  /** Sets the theme of native controls, such as the keyboard, the caret and the picker. */
  setTheme(theme: 'light' | 'dark' | 'system'): void;
}

export interface Clock {
  getCurrentTime(): Date;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the phone's clock. */
  getMonotonicMs(): number;
}

export type BillingResult =
  | { status: 'purchased'; receipt: string }
  | { status: 'cancelled' }
  | { status: 'failed' }
  | { status: 'unavailable' };

export type PremiumOffer = { pricePaise: number; durationMonths: number };

/** The app store's billing. */
export interface Billing {
  /** Resolves null when the store cannot sell premium on this phone. */
  getOffer(): Promise<PremiumOffer | null>;
  purchasePremium(): Promise<BillingResult>;
  /** Resolves the receipt of an earlier purchase, or null if there is none. */
  findReceipt(): Promise<string | null>;
}

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export interface AppPlatform {
  database: DatabaseDriver;
  files: FileStore;
  pdf: PdfRenderer;
  share: ShareSheet;
  documents: DocumentPicker;
  links: LinkOpener;
  secureStorage: SecureStorage;
  network: NetworkStatus;
  /** As on a phone, a string body with `Content-Encoding: gzip` is compressed by this function. */
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  locale: DeviceLocale;
  appearance: NativeAppearance;
  clock: Clock;
  /** Null in a build without store billing. */
  billing: Billing | null;
  AdSlot: ComponentType;
  apiUrl: string;
}
