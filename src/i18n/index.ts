// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { LanguageCode } from '../domain/business';
import { memoizeTranslator } from './memoizeTranslator';
import { loadTranslation, type Translation } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: loadTranslation('en') } },
  // React Native renders no markup. The PDF templates escape the translated text themselves.
  interpolation: { escapeValue: false },
});

function registerLanguage(language: LanguageCode): void {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', loadTranslation(language));
  }
}

export function activateLanguage(language: LanguageCode): void {
  registerLanguage(language);
  i18n.changeLanguage(language);
}

/** For a bill or message in a language other than the app's. */
export function getTranslator(language: LanguageCode): TFunction {
  registerLanguage(language);
  return memoizeTranslator(i18n.getFixedT(language));
}
