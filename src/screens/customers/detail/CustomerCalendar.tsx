import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MonthGrid } from '../../../components/MonthGrid';
import type { Customer } from '../../../domain/customer';
import type { CustomerMonth } from '../../../domain/customers/customerMonth';
import { buildMilkCalendar } from '../../../domain/customers/milkCalendar';
import type { LedgerDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/formatters';
import { CalendarDayCell, CalendarLegend, FutureDayCell, hasLongQuantity } from './CalendarCells';

type Props = { customer: Customer; customerMonth: CustomerMonth };

export function CustomerCalendar({ customer, customerMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { daysByDate, milkDayCount, noMilkDayCount } = buildMilkCalendar(customerMonth, today);
  const days = [...daysByDate.values()];
  const hasSmallFont = days.some(hasLongQuantity);

  function openDay(date: LedgerDate): void {
    const hasRecords = customerMonth.lines.some(line => line.record.date === date);
    const screenName = hasRecords || customer.status === 'archived' ? 'CustomerDay' : 'MilkEntry';
    navigation.navigate(screenName, { customerId: customer.id, date });
  }

  function renderDay(date: LedgerDate): ReactNode {
    const day = daysByDate.get(date);
    if (!day) {
      return <FutureDayCell date={date} />;
    }
    return (
      <CalendarDayCell
        date={date}
        day={day}
        isToday={date === today}
        hasSmallFont={hasSmallFont}
        onPress={openDay}
      />
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <MonthGrid month={customerMonth.month} renderDay={renderDay} />
      </Card>
      <View style={styles.captions}>
        <AppText variant="caption" color="muted" align="center">
          {joinDetails(
            t('customers.calendar.milkDayCount', { count: milkDayCount }),
            noMilkDayCount > 0 && t('customers.calendar.noMilkDayCount', { count: noMilkDayCount }),
          )}
        </AppText>
        <CalendarLegend days={days} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: 10 }, captions: { gap: 4 } });
