import { useLayoutEffect } from 'react';

import { findPreferredLanguage } from '../i18n/languages';
import { applyPreferences } from '../stores/preferencesStore';
import { useBusiness } from './ledgerQueries';
import { usePlatform } from './useServices';

/** Applies the business's language and theme, or the phone's until there is a business. */
export function useStoredPreferences(): void {
  const { locale } = usePlatform();
  const { data: business } = useBusiness();
  const language = business?.language ?? findPreferredLanguage(locale.getLanguageCodes());
  const theme = business?.theme ?? 'system';

  // Onboarding changes the language by itself, so a restored business applies its own again.
  useLayoutEffect(() => applyPreferences({ language, theme }), [language, theme, business?.id]);
}
