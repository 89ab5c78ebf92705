import { create } from 'zustand';

import type { BusinessSettings } from '../domain/business';
import { activateLanguage } from '../i18n';

type Preferences = Pick<BusinessSettings, 'language' | 'theme'>;

/** What is on screen now. It follows the stored business, and the phone until there is one. */
export const usePreferencesStore = create<Preferences>(() => ({ language: 'en', theme: 'system' }));

export function applyPreferences(preferences: Partial<Preferences>): void {
  usePreferencesStore.setState(preferences);
  activateLanguage(usePreferencesStore.getState().language);
}
