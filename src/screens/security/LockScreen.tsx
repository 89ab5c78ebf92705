import { type ReactNode, useState } from 'react';
import { BackHandler } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import type { AppLockOwner } from '../../services/account/appLockService';
import { unlockApp } from '../../stores/lockStore';
import { CurrentPasswordEntry } from './CurrentPasswordEntry';
import { PasswordResetFlow } from './PasswordResetFlow';

export function LockScreen({ owner }: { owner: AppLockOwner }): ReactNode {
  const [isResetting, setIsResetting] = useState(false);
  // Otherwise the back button would close the screens behind the lock.
  useAndroidBackButton(isResetting ? null : BackHandler.exitApp);

  if (isResetting) {
    return (
      <PasswordResetFlow owner={owner} onReset={unlockApp} onClose={() => setIsResetting(false)} />
    );
  }
  return (
    <Screen>
      <CurrentPasswordEntry onAccepted={unlockApp} onForgotten={() => setIsResetting(true)} />
    </Screen>
  );
}
