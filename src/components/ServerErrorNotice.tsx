import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasApiErrorCode } from '../api/apiError';
import { formatCountdown } from '../domain/numberFormat';
import { useIsOnline } from '../hooks/useIsOnline';
import { describeError } from '../i18n/errorMessages';
import { AppText } from './AppText';
import { InlineNotice } from './InlineNotice';

type Props = { error: unknown; blockedSeconds?: number };

/** "Needs internet" while offline, or else the failure of a server call, if there is one. */
export function ServerErrorNotice({ error, blockedSeconds = 0 }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || hasApiErrorCode(error, 'needsInternet')) {
    const message = t('common.needsInternet');
    return <InlineNotice icon="wifi-off" tone="warning" message={message} testID="offline" />;
  }
  if (!error) {
    return null;
  }
  const message = describeError(t, error);
  if (blockedSeconds > 0) {
    // The countdown is outside the notice's live region, which would announce every second.
    return (
      <>
        <InlineNotice icon="timer-sand" tone="moneyOut" message={message} testID="blocked" />
        <AppText variant="bodyStrong" align="center">
          {t('account.retryIn', { time: formatCountdown(blockedSeconds) })}
        </AppText>
      </>
    );
  }
  return (
    <InlineNotice
      icon="alert-circle-outline"
      tone="moneyOut"
      message={message}
      testID="server-error"
    />
  );
}
