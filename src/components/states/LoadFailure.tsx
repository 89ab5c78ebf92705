import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/errorMessages';
import { AppButton } from '../buttons/AppButton';
import { StatusPage } from './StatusMessage';

export function LoadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusPage
      icon="alert-circle-outline"
      tone="moneyOut"
      title={t('common.loadFailed')}
      message={describeError(t, error)}
    >
      <AppButton icon="refresh" label={t('common.retry')} onPress={onRetry} testID="retry" />
    </StatusPage>
  );
}
