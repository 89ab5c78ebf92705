import type { UseQueryResult } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenBoundary } from '../../components/layout/ScreenBoundary';
import { LoadFailure } from '../../components/states/LoadFailure';
import { useAppLock } from '../../hooks/accountQueries';
import { useBusiness } from '../../hooks/ledgerQueries';
import type { AppLock } from '../../services/account/appLockService';
import { resetLockState, unlockApp, useLockStore } from '../../stores/lockStore';
import { LaunchScreen } from '../startup/LaunchScreen';
import { LockScreen } from './LockScreen';
import { useBackgroundLock } from './useBackgroundLock';

/** Unreadable secure storage may hold a password, so it gives a retry and never unlocks. */
function LockedState({ query }: { query: UseQueryResult<AppLock | null> }): ReactNode {
  if (query.data) {
    return <LockScreen owner={query.data.owner} />;
  }
  if (query.error) {
    return (
      <Screen>
        <LoadFailure error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }
  return <LaunchScreen />;
}

/** Covers the ledger in the app switcher, and so that no frame of it precedes the lock screen. */
function BackgroundLock(): ReactNode {
  const { isInactive } = useBackgroundLock();
  if (!isInactive) {
    return null;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <LaunchScreen />
    </View>
  );
}

/**
 * Draws `children` only while the app is unlocked. When it locks again they stay mounted, so that
 * a half-filled form is still there afterwards.
 */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  // Opening a new database clears secure storage, so that has to succeed or fail first.
  const lockQuery = useAppLock({ isEnabled: useBusiness().isFetched });
  const { isLocked, hasBeenUnlocked } = useLockStore();
  const hasNoPassword = lockQuery.data === null;

  useLayoutEffect(() => {
    if (hasNoPassword) {
      unlockApp();
    }
  }, [hasNoPassword]);
  // Android can start the app again in a JavaScript runtime that is still alive.
  useLayoutEffect(() => resetLockState, []);

  return (
    <>
      {hasBeenUnlocked && (
        <View
          aria-hidden={isLocked}
          collapsable={false}
          style={isLocked ? styles.hidden : styles.visible}
        >
          {children}
        </View>
      )}
      {isLocked && (
        <ScreenBoundary>
          <LockedState query={lockQuery} />
        </ScreenBoundary>
      )}
      {lockQuery.data && <BackgroundLock />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // With `display: 'none'`, iOS destroys the native views and lists measure their rows as 0.
  hidden: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});
