import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitIntoChunks } from '../domain/collections';
import {
  getMonthRange,
  getWeekdayIndex,
  type LedgerDate,
  type LedgerMonth,
  listDates,
} from '../domain/dates';
import { WEEKDAY_KEYS } from '../i18n/formatters';
import { AppText } from './AppText';

const CELL_GAP = 3;

type Props = { month: LedgerMonth; renderDay: (date: LedgerDate) => ReactNode };

function listWeeks(month: LedgerMonth): (LedgerDate | null)[][] {
  const dates = listDates(getMonthRange(month));
  const leadingBlanks = Array<null>(getWeekdayIndex(dates[0])).fill(null);
  return splitIntoChunks([...leadingBlanks, ...dates], WEEKDAY_KEYS.length);
}

/** A month in rows of Monday to Sunday, under the weekdays' names. */
export function MonthGrid({ month, renderDay }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays} testID="weekdays">
        {WEEKDAY_KEYS.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="muted"
            align="center"
            adjustsFontSizeToFit
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.cell}
          >
            {t(`calendar.shortWeekdays.${weekday}`)}
          </AppText>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {WEEKDAY_KEYS.map((weekday, weekdayIndex) => (
            <View key={weekday} style={styles.cell}>
              {week[weekdayIndex] ? renderDay(week[weekdayIndex]) : null}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  // The names also take the gaps between their columns, which the longest ones need.
  weekdays: { flexDirection: 'row' },
  week: { flexDirection: 'row', gap: CELL_GAP, paddingHorizontal: CELL_GAP / 2 },
  cell: { flex: 1 },
});
