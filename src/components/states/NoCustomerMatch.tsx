import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from './StatusMessage';

/** The empty result of a customer search. `children` are its next steps. */
export function NoCustomerMatch({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="account-search-outline"
      title={t('ledger.noCustomerMatch')}
      message={t('ledger.noCustomerMatchHint')}
    >
      {children}
    </StatusMessage>
  );
}
