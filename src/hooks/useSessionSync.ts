import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '../components/toasts/showToast';
import { useAccount, useReloadSecureStorage } from './accountQueries';
import { useServices } from './useServices';

/**
 * Keeps the session current for the whole app. Fetching the account refreshes the token and the
 * premium status, at launch, on reconnection and on return to the foreground.
 */
export function useSessionSync(): void {
  const services = useServices();
  const reloadSecureStorage = useReloadSecureStorage();
  useAccount();

  useEffect(
    () =>
      services.session.addListener(signOutError => {
        if (signOutError) {
          showErrorToast(signOutError);
        }
        return reloadSecureStorage();
      }),
    [services, reloadSecureStorage],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
