import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { InlineNotice } from '../../components/InlineNotice';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryFallback } from '../../components/states/QueryContent';
import { showSuccessToast } from '../../components/toasts/showToast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/screenParams';
import type { CustomerSchedule } from '../../services/rounds/scheduleService';
import { AwayPeriodList } from './AwayPeriodList';
import {
  type ScheduleFormOutput,
  scheduleFormSchema,
  toScheduleFormInput,
  toUsualQuantities,
} from './scheduleForm';
import { useSchedule } from './useSchedule';
import { UsualQuantityCard } from './UsualQuantityCard';

const SKELETON_CARD_HEIGHTS = [160, 60];

function ScheduleForm({ schedule }: { schedule: CustomerSchedule }): ReactNode {
  const { customer, slots } = schedule;
  const { t } = useTranslation();
  const today = useToday();
  const { control, formState, handleSubmit } = useSchemaForm(
    scheduleFormSchema,
    toScheduleFormInput(slots, today),
  );
  const closeScreen = useDiscardGuard(formState.isDirty);
  const saveMutation = useLedgerMutation(
    (services, values: ScheduleFormOutput) =>
      services.schedules.saveUsualQuantities(customer.id, toUsualQuantities(values)),
    {
      onSuccess: () => {
        showSuccessToast(t('schedule.saved'));
        closeScreen();
      },
    },
  );
  const saveAction = {
    label: t('common.save'),
    onPress: handleSubmit(saveMutation.mutate),
    isDisabled: !formState.isValid,
    isLoading: saveMutation.isPending,
    testID: 'save-schedule',
  };

  return (
    <Screen primaryAction={saveAction}>
      <StackHeader title={t('schedule.title')} subtitle={customer.name} />
      <ScrollContent>
        <AwayPeriodList schedule={schedule} />
        <SectionTitle title={t('schedule.usual.title')} />
        {slots.map((slot, slotIndex) => (
          <UsualQuantityCard key={slotIndex} slot={slot} slotIndex={slotIndex} control={control} />
        ))}
        <InlineNotice message={t('schedule.usual.hint')} />
      </ScrollContent>
    </Screen>
  );
}

export function DeliveryScheduleScreen({ route }: ScreenProps<'DeliverySchedule'>): ReactNode {
  const { t } = useTranslation();
  const query = useSchedule(route.params.customerId);
  if (query.data) {
    return <ScheduleForm schedule={query.data} />;
  }
  return (
    <Screen>
      <StackHeader title={t('schedule.title')} />
      <QueryFallback
        query={query}
        skeleton={<LoadingSkeleton cardHeights={SKELETON_CARD_HEIGHTS} rowCount={2} />}
      />
    </Screen>
  );
}
