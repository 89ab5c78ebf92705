import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasApiErrorCode } from '../../api/apiError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppButton } from '../buttons/AppButton';
import { LoadFailure } from './LoadFailure';
import { StatusPage } from './StatusMessage';

export function OfflinePage({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusPage
      icon="wifi-off"
      tone="warning"
      title={t('common.needsInternet')}
      message={t('account.retriesOnline')}
      testID="offline"
    >
      {children}
    </StatusPage>
  );
}

/** A failed server query as all of a screen's content. */
export function ServerFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!hasApiErrorCode(error, 'needsInternet')) {
    return <LoadFailure error={error} onRetry={onRetry} />;
  }
  return (
    <OfflinePage>
      {isOnline && (
        <AppButton icon="refresh" label={t('common.retry')} onPress={onRetry} testID="retry" />
      )}
    </OfflinePage>
  );
}
