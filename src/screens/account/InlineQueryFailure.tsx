import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ServerQuery } from '../../hooks/useServerQuery';

/** For a screen whose other content works without the server. */
export function InlineQueryFailure({ query }: { query: ServerQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.error) {
    return null;
  }
  return (
    <>
      <ServerErrorNotice error={query.error} />
      {isOnline && (
        <AppButton
          variant="text"
          icon="refresh"
          label={t('common.retry')}
          onPress={query.refetch}
          testID="retry"
        />
      )}
    </>
  );
}
