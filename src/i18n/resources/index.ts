import type { LanguageCode } from '../../domain/business';
import { en } from './en';
import { hi } from './hi';

export type Translation = typeof en;

// Metro inlines each import where it is used, so a language is evaluated on its first use.
const TRANSLATION_LOADERS: Partial<Record<LanguageCode, () => Translation>> = {
  en: () => en,
  hi: () => hi,
};

export function loadTranslation(language: LanguageCode): Translation {
  return TRANSLATION_LOADERS[language]?.() ?? en;
}
