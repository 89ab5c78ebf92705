import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import type { AppLockOwner } from '../../services/account/appLockService';
import { OtpFlow } from '../account/OtpFlow';
import { NewPasswordEntry } from './NewPasswordEntry';

type Props = { owner: AppLockOwner; onReset: () => void; onClose: () => void };

/** Replaces or removes a forgotten app password, after a code for the account that set it. */
export function PasswordResetFlow({ owner, onReset, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [verifiedPhone, setVerifiedPhone] = useState<string | null>(null);
  useAndroidBackButton(verifiedPhone === null ? null : onClose);

  if (verifiedPhone === null) {
    // The phone stays editable: after a lost SIM, the operator moves the account to a new number.
    return (
      <OtpFlow
        title={t('security.resetTitle')}
        message={t('security.resetMessage')}
        initialPhone={owner.phone}
        verifyCode={(services, credentials) => services.appLock.checkOwnerCode(owner, credentials)}
        onVerified={setVerifiedPhone}
        onClose={onClose}
      />
    );
  }
  return (
    <Screen>
      <BackHeader title={t('security.resetTitle')} onBack={onClose} />
      <NewPasswordEntry owner={{ ...owner, phone: verifiedPhone }} canRemove onFinished={onReset} />
    </Screen>
  );
}
