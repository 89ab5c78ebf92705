import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../components/ListRow';
import { StatusTag } from '../../components/StatusTag';
import { useToday } from '../../hooks/useToday';
import { describeAwayPeriod, describeSlots } from './scheduleText';
import { useSchedule } from './useSchedule';

/** Summarizes a customer's usual quantities and next away period, and opens them. */
export function ScheduleRow({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const schedule = useSchedule(customerId).data;
  const awayPeriod = schedule?.awayPeriods[0];
  return (
    <LinkRow
      icon="calendar-sync-outline"
      title={t('schedule.title')}
      subtitle={schedule && describeSlots(t, schedule.slots)}
      tag={
        awayPeriod && <StatusTag label={describeAwayPeriod(t, awayPeriod, today)} tone="warning" />
      }
      onPress={() => navigation.navigate('DeliverySchedule', { customerId })}
      testID="open-schedule"
    />
  );
}
