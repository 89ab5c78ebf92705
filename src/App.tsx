import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { ScreenBoundary } from './components/layout/ScreenBoundary';
import { ToastHost } from './components/toasts/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppPlatform } from './platform/platform';
import { OnboardingGate } from './screens/onboarding/OnboardingGate';
import { StartupGate } from './screens/startup/StartupGate';

export function App({ platform }: { platform: AppPlatform }): ReactNode {
  return (
    <AppProviders platform={platform}>
      <ScreenBoundary>
        <StartupGate>
          <OnboardingGate>
            <RootNavigator />
          </OnboardingGate>
        </StartupGate>
      </ScreenBoundary>
      <ToastHost />
    </AppProviders>
  );
}
