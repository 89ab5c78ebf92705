import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { ScreenBoundary } from './components/layout/ScreenBoundary';
import { ToastHost } from './components/toasts/ToastHost';
import { useSessionSync } from './hooks/useSessionSync';
import { useStoredPreferences } from './hooks/useStoredPreferences';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppPlatform } from './platform/platform';
import { OnboardingGate } from './screens/onboarding/OnboardingGate';
import { LockGate } from './screens/security/LockGate';
import { StartupGate } from './screens/startup/StartupGate';

function UnlockedApp(): ReactNode {
  useSessionSync();
  return (
    <>
      <ScreenBoundary>
        <StartupGate>
          <OnboardingGate>
            <RootNavigator />
          </OnboardingGate>
        </StartupGate>
      </ScreenBoundary>
      <ToastHost />
    </>
  );
}

function GuardedApp(): ReactNode {
  useStoredPreferences();
  return (
    <LockGate>
      <UnlockedApp />
    </LockGate>
  );
}

export function App({ platform }: { platform: AppPlatform }): ReactNode {
  return (
    <AppProviders platform={platform}>
      <GuardedApp />
    </AppProviders>
  );
}
