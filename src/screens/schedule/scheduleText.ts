import type { TFunction } from 'i18next';

import { countDaysBetween, type DateRange, type LedgerDate } from '../../domain/dates';
import { type AwayPeriod, hasWeekday, type UsualQuantity } from '../../domain/rounds/schedule';
import { formatLitres, formatShortDate, joinDetails, WEEKDAY_KEYS } from '../../i18n/formatters';
import { describeMilkType } from '../../i18n/recordText';
import type { ScheduleSlot } from '../../services/rounds/scheduleService';

/** "Every day", or "Mon, Thu". */
function describeFrequency(t: TFunction, { frequency, weekdayMask }: UsualQuantity): string {
  if (frequency !== 'weekdays') {
    return t(`schedule.usual.frequencies.${frequency}`);
  }
  return WEEKDAY_KEYS.filter((_, weekdayIndex) => hasWeekday(weekdayMask, weekdayIndex))
    .map(weekdayKey => t(`calendar.shortWeekdays.${weekdayKey}`))
    .join(', ');
}

/** "Morning · Cow" */
export function getSlotLabel(t: TFunction, slot: ScheduleSlot): string {
  return joinDetails(t(`ledger.shifts.${slot.shift}`), describeMilkType(t, slot.milkType));
}

/** One line for each usual quantity: "Morning · 1.5 L · Every day". */
export function describeSlots(t: TFunction, slots: ScheduleSlot[]): string {
  const lines = slots.map(
    slot =>
      slot.usualQuantity &&
      joinDetails(
        getSlotLabel(t, slot),
        formatLitres(t, slot.usualQuantity.quantityCentilitres),
        describeFrequency(t, slot.usualQuantity),
      ),
  );
  return lines.filter(Boolean).join('\n') || t('schedule.notSet');
}

export function describeAwayPeriod(t: TFunction, period: AwayPeriod, today: LedgerDate): string {
  return period.fromDate <= today
    ? t('today.status.away', { date: formatShortDate(t, period.toDate) })
    : t('schedule.away.upcoming', { date: formatShortDate(t, period.fromDate) });
}

export function describeAwayDuration(t: TFunction, { fromDate, toDate }: DateRange): string {
  return t('schedule.away.dayCount', { count: countDaysBetween(fromDate, toDate) + 1 });
}
