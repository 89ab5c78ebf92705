import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { Screen } from '../../components/layout/Screen';
import { StatusPage } from '../../components/states/StatusMessage';
import { StorageError } from '../../domain/errors';
import { describeError } from '../../i18n/errorMessages';

type Props = { error: unknown; onRetry: () => void; onRestore: () => void };

export function DatabaseFailureScreen({ error, onRetry, onRestore }: Props): ReactNode {
  const { t } = useTranslation();
  const errorCode = error instanceof StorageError ? error.code : null;
  // A database of a newer version is intact, so nothing may replace it.
  const isTooNew = errorCode === 'schemaTooNew';
  return (
    <Screen>
      <StatusPage
        icon={isTooNew ? 'cellphone-arrow-down' : 'notebook-remove-outline'}
        tone={isTooNew ? 'primary' : 'moneyOut'}
        title={t('backup.failure.title')}
        message={errorCode === 'openFailed' ? t('backup.failure.message') : describeError(t, error)}
        testID="database-failure"
      >
        <AppButton icon="refresh" label={t('common.retry')} onPress={onRetry} testID="retry" />
        {!isTooNew && (
          <AppButton
            icon="backup-restore"
            label={t('backup.restore.title')}
            onPress={onRestore}
            testID="restore-backup"
            variant="secondary"
          />
        )}
      </StatusPage>
    </Screen>
  );
}
