import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badges';
import { AppButton } from '../../components/buttons/AppButton';
import { IconAction } from '../../components/buttons/IconAction';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusTag } from '../../components/StatusTag';
import { showUndoToast } from '../../components/toasts/showToast';
import type { AwayPeriod } from '../../domain/rounds/schedule';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../i18n/formatters';
import type { CustomerSchedule } from '../../services/rounds/scheduleService';
import { describeAwayDuration } from './scheduleText';

type RowProps = { period: AwayPeriod; onRemove: (period: AwayPeriod) => void };

function AwayPeriodRow({ period, onRemove }: RowProps): ReactNode {
  const { t } = useTranslation();
  const isCurrent = period.fromDate <= useToday();
  const dates = formatDateRange(t, period);
  return (
    <ListRow
      title={dates}
      subtitle={describeAwayDuration(t, period)}
      tag={isCurrent && <StatusTag label={t('schedule.away.current')} tone="warning" />}
      leading={<IconBadge icon="bag-suitcase-outline" tone="warning" />}
      trailing={
        <IconAction
          icon="trash-can-outline"
          color="muted"
          label={t('schedule.away.remove', { dates })}
          onPress={() => onRemove(period)}
          testID={`remove-away-${period.fromDate}`}
        />
      }
    />
  );
}

export function AwayPeriodList({ schedule }: { schedule: CustomerSchedule }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customerId = schedule.customer.id;
  const restoreMutation = useLedgerMutation((services, period: AwayPeriod) =>
    services.schedules.addAwayPeriod(customerId, period),
  );
  const removeMutation = useLedgerMutation(
    (services, period: AwayPeriod) => services.schedules.removeAwayPeriod(period.id),
    {
      onSuccess: (_, period) =>
        showUndoToast(t('schedule.away.removed'), () => restoreMutation.mutate(period)),
    },
  );
  return (
    <>
      <SectionTitle title={t('schedule.away.title')} />
      {schedule.awayPeriods.length > 0 ? (
        <RowCard>
          {schedule.awayPeriods.map(period => (
            <AwayPeriodRow key={period.id} period={period} onRemove={removeMutation.mutate} />
          ))}
        </RowCard>
      ) : (
        <AppText variant="caption" color="muted">
          {t('schedule.away.hint')}
        </AppText>
      )}
      <AppButton
        variant="secondary"
        icon="calendar-plus"
        label={t('schedule.away.add')}
        onPress={() => navigation.navigate('AwayPeriod', { customerId })}
        testID="add-away"
      />
    </>
  );
}
