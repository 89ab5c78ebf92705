import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/accountQueries';
import { InlineQueryFailure } from '../account/InlineQueryFailure';
import { PendingRow } from '../account/PendingRow';
import { usePhoneCheckedMutation } from '../account/usePhoneCheckedMutation';

/** The server stores and enforces this setting, so the switch shows only what it has confirmed. */
export function PhoneCheckSetting(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  const saveMutation = usePhoneCheckedMutation(async (services, isEnabled: boolean) => {
    await services.account.savePhoneCheck(isEnabled);
    await accountQuery.refetch();
  });
  const text = { title: t('security.phoneCheck'), subtitle: t('security.phoneCheckHint') };
  const hasQueryFailed = Boolean(accountQuery.error);
  const account = hasQueryFailed || saveMutation.isPending ? undefined : accountQuery.data;

  return (
    <>
      <RowCard>
        {account ? (
          <SwitchRow
            {...text}
            icon="cellphone-check"
            value={account.isPhoneCheckEnabled}
            onChange={saveMutation.mutate}
            testID="phone-check"
          />
        ) : (
          <PendingRow {...text} icon="cellphone-check" isLoading={!hasQueryFailed} />
        )}
      </RowCard>
      {hasQueryFailed ? (
        <InlineQueryFailure query={accountQuery} />
      ) : (
        <ServerErrorNotice error={saveMutation.error} />
      )}
    </>
  );
}
