import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/Badges';
import { BalanceSummary } from '../../components/BalanceSummary';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StatusTag } from '../../components/StatusTag';
import { formatRupees } from '../../domain/numberFormat';
import type { DatedShift, RoundRowStatus } from '../../domain/rounds/round';
import type { RoundVisit } from '../../domain/rounds/roundProgress';
import { formatLitres, joinDetails } from '../../i18n/formatters';
import { describeNoMilk } from '../../i18n/roundText';
import type { Tone } from '../../styles/colors';

const STATUS_BADGES: Record<RoundRowStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'plus', tone: 'primary' },
  saved: { icon: 'check', tone: 'moneyIn' },
  skipped: { icon: 'minus', tone: 'neutral' },
  away: { icon: 'bag-suitcase-outline', tone: 'neutral' },
  notScheduled: { icon: 'calendar-remove-outline', tone: 'neutral' },
};

/** A buyer's row names the litres to pour. A seller's are unknown until they are measured. */
function describePendingMilk(t: TFunction, { customer, pendingCentilitres }: RoundVisit): string {
  return customer.type === 'buyer' && pendingCentilitres > 0
    ? t('today.litresRemaining', { litres: formatLitres(t, pendingCentilitres) })
    : t('today.status.pending');
}

function describeVisit(t: TFunction, visit: RoundVisit): string {
  if (visit.entries.length > 0) {
    return joinDetails(formatLitres(t, visit.savedCentilitres), formatRupees(visit.savedPaise));
  }
  return visit.status === 'pending' ? describePendingMilk(t, visit) : describeNoMilk(t, visit);
}

type Props = { visit: RoundVisit; round: DatedShift };

export const VisitRow = memo(function VisitRowContent({ visit, round }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customer, status, entries, nextRow } = visit;

  function openEntry(): void {
    const { date, shift } = round;
    const customerId = customer.id;
    if (status !== 'saved') {
      navigation.navigate('MilkEntry', { customerId, date, shift, milkType: nextRow.milkType });
    } else if (entries.length === 1) {
      navigation.navigate('MilkEntry', { customerId, entryId: entries[0].id });
    } else {
      navigation.navigate('CustomerDay', { customerId, date });
    }
  }

  return (
    <ListRow
      title={customer.name}
      subtitle={describeVisit(t, visit)}
      tag={visit.hasDraft && <StatusTag label={t('today.unsaved')} tone="warning" />}
      leading={<IconBadge {...STATUS_BADGES[status]} size={44} />}
      trailing={<BalanceSummary customer={customer} />}
      onPress={openEntry}
      testID={`visit-${customer.number}`}
    />
  );
});
