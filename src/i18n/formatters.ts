import type { TFunction } from 'i18next';

import {
  addDays,
  type DateRange,
  getDayOfMonth,
  getMonth,
  getMonthIndex,
  getWeekdayIndex,
  getYear,
  type LedgerDate,
  type LedgerMonth,
  type Timestamp,
  toLedgerDate,
} from '../domain/dates';
import { formatQuantity, formatRupees } from '../domain/numberFormat';

// prettier-ignore
const MONTH_KEYS = [
  'jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec',
] as const;

/** Indexed by `getWeekdayIndex`. */
export const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

/** Joins the parts of a caption, leaving out the absent ones: "No. 8 · Shivaji Nagar". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "2.5 L" */
export function formatLitres(t: TFunction, centilitres: number): string {
  return t('common.litresValue', { quantity: formatQuantity(centilitres) });
}

/** "₹60/L" */
export function formatRatePerLitre(t: TFunction, ratePaise: number): string {
  return t('common.ratePerLitre', { rate: formatRupees(ratePaise) });
}

/** "December" */
export function formatMonthName(t: TFunction, month: LedgerMonth): string {
  return t(`calendar.months.${MONTH_KEYS[getMonthIndex(month)]}`);
}

/** "Dec" */
export function formatShortMonthName(t: TFunction, month: LedgerMonth): string {
  return t(`calendar.shortMonths.${MONTH_KEYS[getMonthIndex(month)]}`);
}

/** "December 2026" */
export function formatMonth(t: TFunction, month: LedgerMonth): string {
  return `${formatMonthName(t, month)} ${getYear(month)}`;
}

/** "8 Jan" */
export function formatShortDate(t: TFunction, date: LedgerDate): string {
  return `${getDayOfMonth(date)} ${formatShortMonthName(t, getMonth(date))}`;
}

/** "8 Jan 2027" */
export function formatFullDate(t: TFunction, date: LedgerDate): string {
  return `${formatShortDate(t, date)} ${getYear(date)}`;
}

/** "Friday, 8 January" */
export function formatWeekdayDate(t: TFunction, date: LedgerDate): string {
  const weekday = t(`calendar.weekdays.${WEEKDAY_KEYS[getWeekdayIndex(date)]}`);
  return `${weekday}, ${getDayOfMonth(date)} ${formatMonthName(t, getMonth(date))}`;
}

/** "Today", "Yesterday", "3 Jan", or "30 Dec 2026" in another year. */
export function formatRelativeDate(t: TFunction, date: LedgerDate, today: LedgerDate): string {
  if (date === today) {
    return t('calendar.today');
  }
  if (date === addDays(today, -1)) {
    return t('calendar.yesterday');
  }
  return getYear(date) === getYear(today) ? formatShortDate(t, date) : formatFullDate(t, date);
}

/** "1 – 31 December 2026", or "4 Dec 2026 – 8 Jan 2027" across months. */
export function formatDateRange(t: TFunction, { fromDate, toDate }: DateRange): string {
  if (fromDate === toDate) {
    return formatFullDate(t, fromDate);
  }
  const month = getMonth(toDate);
  if (getMonth(fromDate) === month) {
    return `${getDayOfMonth(fromDate)} – ${getDayOfMonth(toDate)} ${formatMonth(t, month)}`;
  }
  return `${formatFullDate(t, fromDate)} – ${formatFullDate(t, toDate)}`;
}

/** "Yesterday, 7:40 pm", in the phone's time zone. */
export function formatDateTime(t: TFunction, timestamp: Timestamp, today: LedgerDate): string {
  const instant = new Date(timestamp);
  const hour = instant.getHours();
  const time = `${hour % 12 || 12}:${String(instant.getMinutes()).padStart(2, '0')}`;
  const date = formatRelativeDate(t, toLedgerDate(instant), today);
  return t(hour < 12 ? 'calendar.dateTimeAm' : 'calendar.dateTimePm', { date, time });
}
