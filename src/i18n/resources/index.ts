import type { LanguageCode } from '../../domain/business';
import { bn } from './bn';
import { en } from './en';
import { gu } from './gu';
import { hi } from './hi';
import { mr } from './mr';
import { pa } from './pa';
import { ta } from './ta';
import { te } from './te';

export type Translation = typeof en;

// Metro inlines each import where it is used, so a language is evaluated on its first use.
const TRANSLATION_LOADERS: Record<LanguageCode, () => Translation> = {
  en: () => en,
  hi: () => hi,
  mr: () => mr,
  gu: () => gu,
  pa: () => pa,
  bn: () => bn,
  ta: () => ta,
  te: () => te,
};

export function loadTranslation(language: LanguageCode): Translation {
  return TRANSLATION_LOADERS[language]();
}
