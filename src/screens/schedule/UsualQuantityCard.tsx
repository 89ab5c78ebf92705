import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badges';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { QuantityStepper } from '../../components/keypad/QuantityStepper';
import { SHIFT_ICONS } from '../../components/ledgerIcons';
import { addDays } from '../../domain/dates';
import { parseQuantityCentilitres } from '../../domain/inputParsers';
import { DELIVERY_FREQUENCIES, hasWeekday, toggleWeekday } from '../../domain/rounds/schedule';
import { useToday } from '../../hooks/useToday';
import { describeInputError } from '../../i18n/errorMessages';
import { joinDetails, WEEKDAY_KEYS } from '../../i18n/formatters';
import { describeMilkType } from '../../i18n/recordText';
import type { ScheduleSlot } from '../../services/rounds/scheduleService';
import type { ScheduleControl } from './scheduleForm';
import { getSlotLabel } from './scheduleText';

type SlotProps = { control: ScheduleControl; slotIndex: number };

function WeekdayField({ control, slotIndex }: SlotProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `slots.${slotIndex}.weekdayMask` });
  return (
    <FieldFrame
      label={t('schedule.usual.weekdays')}
      errorText={field.value === 0 ? t('schedule.usual.weekdayRequired') : undefined}
    >
      <View style={styles.weekdays}>
        {WEEKDAY_KEYS.map((weekdayKey, weekdayIndex) => (
          <Chip
            key={weekdayKey}
            label={t(`calendar.shortWeekdays.${weekdayKey}`)}
            isSelected={hasWeekday(field.value, weekdayIndex)}
            onPress={() => field.onChange(toggleWeekday(field.value, weekdayIndex))}
            testID={`${field.name}-${weekdayKey}`}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function FrequencyFields({ control, slotIndex }: SlotProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const frequency = useWatch({ control, name: `slots.${slotIndex}.frequency` });
  return (
    <>
      <SegmentedField
        control={control}
        name={`slots.${slotIndex}.frequency`}
        label={t('schedule.usual.frequency')}
        options={DELIVERY_FREQUENCIES.map(value => ({
          value,
          label: t(`schedule.usual.frequencies.${value}`),
        }))}
      />
      {frequency === 'alternateDays' && (
        <SegmentedField
          control={control}
          name={`slots.${slotIndex}.startDate`}
          label={t('schedule.usual.nextDelivery')}
          options={[
            { value: today, label: t('calendar.today') },
            { value: addDays(today, 1), label: t('schedule.usual.tomorrow') },
          ]}
        />
      )}
      {frequency === 'weekdays' && <WeekdayField control={control} slotIndex={slotIndex} />}
    </>
  );
}

export function UsualQuantityCard({
  slot,
  control,
  slotIndex,
}: SlotProps & { slot: ScheduleSlot }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `slots.${slotIndex}.quantity` });
  const issueMessage = fieldState.error?.message;
  return (
    <Card>
      <View style={styles.quantity}>
        <IconBadge icon={SHIFT_ICONS[slot.shift]} />
        <View style={styles.label}>
          <AppText variant="bodyStrong">{t(`ledger.shifts.${slot.shift}`)}</AppText>
          <AppText variant="caption" color="muted">
            {describeMilkType(t, slot.milkType) ?? t('ledger.litres')}
          </AppText>
        </View>
        <QuantityStepper
          fieldId={field.name}
          label={joinDetails(getSlotLabel(t, slot), t('ledger.litres'))}
          placeholder="–"
          value={field.value}
          hasError={fieldState.invalid}
          onChangeText={field.onChange}
        />
      </View>
      {issueMessage ? (
        <AppText aria-live="polite" variant="caption" color="error" align="right">
          {describeInputError(t, issueMessage)}
        </AppText>
      ) : null}
      {parseQuantityCentilitres(field.value).success && (
        <FrequencyFields control={control} slotIndex={slotIndex} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  quantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
  label: { flexGrow: 1, flexBasis: 80 },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
