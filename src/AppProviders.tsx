import { ThemeProvider } from '@rneui/themed';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DependenciesContext, usePlatform } from './hooks/useServices';
import { i18n } from './i18n';
import type { AppPlatform } from './platform/platform';
import { createServices } from './services/createServices';
import { createServiceContext } from './services/serviceContext';
import { usePreferencesStore } from './stores/preferencesStore';
import { DARK_THEME, LIGHT_THEME } from './styles/theme';

function PreferredThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = usePlatform();
  const preference = usePreferencesStore(preferences => preferences.theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => appearance.setTheme(preference), [appearance, preference]);

  return (
    <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}

export function AppProviders({
  platform,
  children,
}: PropsWithChildren<{ platform: AppPlatform }>): ReactNode {
  const [queryClient] = useState(() => new QueryClient());
  const [dependencies] = useState(() => ({
    platform,
    services: createServices(createServiceContext(platform)),
  }));

  useEffect(
    () => platform.network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [platform],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DependenciesContext value={dependencies}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <PreferredThemeProvider>{children}</PreferredThemeProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </DependenciesContext>
    </SafeAreaProvider>
  );
}
