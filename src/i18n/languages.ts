import { LANGUAGE_CODES, type LanguageCode } from '../domain/business';

/** Never translated, so that an owner finds their language from any other. */
export const LANGUAGE_NAMES: Record<LanguageCode, { nativeName: string; englishName: string }> = {
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi' },
  mr: { nativeName: 'मराठी', englishName: 'Marathi' },
  gu: { nativeName: 'ગુજરાતી', englishName: 'Gujarati' },
  pa: { nativeName: 'ਪੰਜਾਬੀ', englishName: 'Punjabi' },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali' },
  ta: { nativeName: 'தமிழ்', englishName: 'Tamil' },
  te: { nativeName: 'తెలుగు', englishName: 'Telugu' },
  en: { nativeName: 'English', englishName: 'English' },
};

function isLanguageCode(code: string): code is LanguageCode {
  return LANGUAGE_CODES.some(languageCode => languageCode === code);
}

export function findPreferredLanguage(deviceLanguageCodes: string[]): LanguageCode {
  return deviceLanguageCodes.find(isLanguageCode) ?? 'en';
}
