import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate, joinDetails } from '../../i18n/formatters';

export function UnsavedRoundNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: unsavedRound } = useLedgerQuery(['unsavedRound', today], services =>
    services.bulkEntry.findUnsavedRound(today),
  );
  if (!unsavedRound) {
    return null;
  }
  const { round, draftCount } = unsavedRound;
  return (
    <RowCard>
      <LinkRow
        icon="content-save-alert-outline"
        tone="warning"
        title={t('today.unsavedCount', { count: draftCount })}
        subtitle={joinDetails(
          formatRelativeDate(t, round.date, today),
          t(`ledger.shifts.${round.shift}`),
        )}
        onPress={() => navigation.navigate('BulkEntry', round)}
        testID="unsaved-round"
      />
    </RowCard>
  );
}
