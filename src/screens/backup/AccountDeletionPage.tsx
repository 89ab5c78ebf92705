import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { Screen } from '../../components/layout/Screen';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { StatusPage } from '../../components/states/StatusMessage';
import { showErrorToast } from '../../components/toasts/showToast';
import { formatPhoneNumber } from '../../domain/numberFormat';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import type { ServerMutation } from '../../hooks/useServerMutation';
import { useServices } from '../../hooks/useServices';
import type { PendingDeletion } from '../../services/backup/pendingDeletion';
import { OtpFlow } from '../account/OtpFlow';
import { useReloadPendingDeletion } from './usePendingDeletion';

type Props = { deletion: PendingDeletion; sendMutation: ServerMutation<void>; onClose: () => void };

export function AccountDeletionPage({ deletion, sendMutation, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { deletion: deletionService } = useServices();
  const reloadPendingDeletion = useReloadPendingDeletion();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const { status, phone } = deletion;
  const message = t(`backup.accountDeletion.${status}`, { phone: formatPhoneNumber(phone) });

  useAndroidBackButton(isEnteringCode ? null : onClose);

  function resumeDeletion(): void {
    deletionService.resumeAccountDeletion(deletion).then(reloadPendingDeletion, showErrorToast);
  }

  function cancelDeletion(): void {
    deletionService.cancelAccountDeletion(deletion).then(reloadPendingDeletion, showErrorToast);
  }

  if (isEnteringCode && status === 'needsCode') {
    return (
      <OtpFlow
        title={t('backup.accountDeletion.resume')}
        message={message}
        initialPhone={phone}
        isPhoneFixed
        verifyCode={(services, credentials) =>
          services.deletion.confirmAccountDeletion(credentials)
        }
        onVerified={reloadPendingDeletion}
        onClose={() => setIsEnteringCode(false)}
      />
    );
  }

  const nextSteps = {
    ready: sendMutation.mutate,
    needsCode: () => setIsEnteringCode(true),
    suspended: resumeDeletion,
  };

  return (
    <Screen>
      <StatusPage
        icon="account-remove-outline"
        tone="moneyOut"
        title={t(
          sendMutation.isPending
            ? 'backup.accountDeletion.sending'
            : 'backup.accountDeletion.title',
        )}
        message={message}
        testID={`account-deletion-${status}`}
      >
        {status === 'ready' && <ServerErrorNotice error={sendMutation.error} />}
        <AppButton
          label={t(status === 'ready' ? 'common.retry' : 'backup.accountDeletion.resume')}
          onPress={nextSteps[status]}
          isLoading={sendMutation.isPending}
          testID="continue-account-deletion"
          variant="destructive"
        />
        <AppButton
          label={t('backup.accountDeletion.cancel')}
          onPress={cancelDeletion}
          isDisabled={sendMutation.isPending}
          testID="keep-account"
          variant="secondary"
        />
        <AppButton
          label={t('backup.accountDeletion.later')}
          onPress={onClose}
          testID="close-account-deletion"
          variant="text"
        />
      </StatusPage>
    </Screen>
  );
}
