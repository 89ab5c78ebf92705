import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';

import { useBusiness } from '../../hooks/ledgerQueries';
import { usePlatform } from '../../hooks/useServices';
import { findPreferredLanguage } from '../../i18n/languages';
import { applyPreferences } from '../../stores/preferencesStore';
import { DatabaseFailureScreen } from './DatabaseFailureScreen';
import { LaunchScreen } from './LaunchScreen';

/** Opens the ledger and applies its language and theme, before anything else is drawn. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { locale } = usePlatform();
  const { data: business, error, refetch } = useBusiness();
  const language = business?.language ?? findPreferredLanguage(locale.getLanguageCodes());
  const theme = business?.theme ?? 'system';

  useLayoutEffect(() => applyPreferences({ language, theme }), [language, theme]);

  if (business !== undefined) {
    return children;
  }
  return error ? <DatabaseFailureScreen error={error} onRetry={refetch} /> : <LaunchScreen />;
}
