import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showSuccessToast } from '../../components/toasts/showToast';
import { useServerMutation } from '../../hooks/useServerMutation';
import type { PendingDeletion } from '../../services/backup/pendingDeletion';
import { AccountDeletionPage } from './AccountDeletionPage';
import { usePendingDeletion, useReloadPendingDeletion } from './usePendingDeletion';

/**
 * Sends a pending account deletion at once and on each reconnection. Its page covers `children`
 * on launch and whenever the deletion changes, without unmounting a form that is open below.
 */
export function AccountDeletionGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const deletion = usePendingDeletion();
  const reloadPendingDeletion = useReloadPendingDeletion();
  const [dismissedDeletion, setDismissedDeletion] = useState<PendingDeletion | null>(null);
  const isPageShown = deletion !== null && deletion !== dismissedDeletion;
  const isReady = deletion?.status === 'ready';

  const sendMutation = useServerMutation(async services => {
    if (await services.deletion.sendAccountDeletion()) {
      showSuccessToast(t('backup.accountDeletion.done'));
    }
    await reloadPendingDeletion();
  });
  const sendDeletion = useEffectEvent(() => sendMutation.mutate());

  useEffect(() => {
    if (isReady) {
      sendDeletion();
    }
  }, [isReady]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isPageShown} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isPageShown && (
        <View style={StyleSheet.absoluteFill}>
          <AccountDeletionPage
            deletion={deletion}
            sendMutation={sendMutation}
            onClose={() => setDismissedDeletion(deletion)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
