import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconBadge } from '../../components/Badges';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/accountQueries';
import { useColors } from '../../styles/theme';
import { InlineQueryFailure } from '../account/InlineQueryFailure';
import { usePhoneCheckedMutation } from '../account/usePhoneCheckedMutation';

/** The server stores and enforces this setting, so the switch shows only what it has confirmed. */
export function PhoneCheckSetting(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const accountQuery = useAccount();
  const saveMutation = usePhoneCheckedMutation(async (services, isEnabled: boolean) => {
    await services.account.savePhoneCheck(isEnabled);
    await accountQuery.refetch();
  });
  const text = { title: t('security.phoneCheck'), subtitle: t('security.phoneCheckHint') };
  const hasQueryFailed = Boolean(accountQuery.error);
  const account = hasQueryFailed || saveMutation.isPending ? undefined : accountQuery.data;
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;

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
          <ListRow
            {...text}
            leading={<IconBadge icon="cellphone-check" />}
            trailing={!hasQueryFailed && spinner}
          />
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
