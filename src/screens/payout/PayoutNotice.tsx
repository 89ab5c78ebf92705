import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../i18n/formatters';

export function PayoutNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: cycle } = useLedgerQuery(['unpaidCycle', today], services =>
    services.payouts.findUnpaidCycle(today),
  );
  if (!cycle) {
    return null;
  }
  return (
    <RowCard>
      <LinkRow
        icon="hand-coin-outline"
        tone="warning"
        title={t('payout.title')}
        subtitle={formatDateRange(t, cycle)}
        onPress={() => navigation.navigate('Payout')}
        testID="payout-notice"
      />
    </RowCard>
  );
}
