import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/buttons/Touchable';
import type { MilkCalendarDay } from '../../../domain/customers/milkCalendar';
import { getDayOfMonth, type LedgerDate } from '../../../domain/dates';
import { formatQuantity } from '../../../domain/numberFormat';
import { formatLitres, formatWeekdayDate, joinDetails } from '../../../i18n/formatters';
import { PILL_RADIUS, SCREEN_MARGIN } from '../../../styles/metrics';

/** A longer quantity, such as "12.75", fits a seventh of a small screen only in the smallest font. */
const MAX_LARGE_QUANTITY_LENGTH = 3;

export function hasLongQuantity({ quantityCentilitres }: MilkCalendarDay): boolean {
  return formatQuantity(quantityCentilitres).length > MAX_LARGE_QUANTITY_LENGTH;
}

function DayNumber({ date }: { date: LedgerDate }): ReactNode {
  return (
    <AppText variant="caption" color="muted" allowFontScaling={false}>
      {getDayOfMonth(date)}
    </AppText>
  );
}

export function FutureDayCell({ date }: { date: LedgerDate }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cell, styles.futureCell]}>
      <DayNumber date={date} />
    </View>
  );
}

type Props = {
  date: LedgerDate;
  day: MilkCalendarDay;
  isToday: boolean;
  hasSmallFont: boolean;
  onPress: (date: LedgerDate) => void;
};

export function CalendarDayCell({ date, day, isToday, hasSmallFont, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quantityCentilitres, isUnusual, hasOtherRecords } = day;
  const hasMilk = quantityCentilitres > 0;
  const quantityText = hasMilk ? formatQuantity(quantityCentilitres) : '–';
  return (
    <Touchable
      aria-label={joinDetails(
        formatWeekdayDate(t, date),
        formatLitres(t, quantityCentilitres),
        isUnusual && t('customers.calendar.unusual'),
        hasOtherRecords && t('customers.calendar.otherRecords'),
      )}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        hasMilk && styles.milkCell,
        isToday && styles.todayCell,
        isUnusual && styles.unusualCell,
      ]}
      testID={`calendar-day-${date}`}
    >
      <DayNumber date={date} />
      <AppText
        variant={hasSmallFont ? 'tag' : 'label'}
        color={isUnusual ? 'warning' : 'primary'}
        adjustsFontSizeToFit
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.quantity}
      >
        {quantityText}
      </AppText>
      {hasOtherRecords && <View style={[styles.dot, styles.cellDot]} />}
    </Touchable>
  );
}

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.legendItem}>
      {children}
      <AppText variant="caption" color="muted" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** Explains only the marks that `days` use. */
export function CalendarLegend({ days }: { days: MilkCalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {days.some(day => day.isUnusual) && (
        <LegendItem label={t('customers.calendar.unusual')}>
          <View style={[styles.swatch, styles.unusualCell]} />
        </LegendItem>
      )}
      {days.some(day => day.hasOtherRecords) && (
        <LegendItem label={t('customers.calendar.otherRecords')}>
          <View style={styles.dot} />
        </LegendItem>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    minHeight: 44,
    paddingTop: 2,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.border,
  },
  futureCell: { borderColor: colors.surface },
  milkCell: { borderColor: colors.primarySoft, backgroundColor: colors.primarySoft },
  todayCell: { borderColor: colors.primary },
  unusualCell: {
    borderStyle: 'dashed',
    borderColor: colors.chartSecondary,
    backgroundColor: colors.warningSoft,
  },
  quantity: { lineHeight: 20 },
  dot: { width: 6, height: 6, borderRadius: PILL_RADIUS, backgroundColor: colors.moneyIn },
  cellDot: { position: 'absolute', top: 3, right: 2 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SCREEN_MARGIN,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1 },
}));
