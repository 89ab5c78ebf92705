import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths, type LedgerMonth } from '../domain/dates';
import { formatMonth } from '../i18n/formatters';
import { AppText } from './AppText';
import { IconAction } from './buttons/IconAction';

type Props = { month: LedgerMonth; maxMonth: LedgerMonth; onChange: (month: LedgerMonth) => void };

export function MonthSwitcher({ month, maxMonth, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconAction
        icon="chevron-left"
        label={t('calendar.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
        testID="previous-month"
      />
      <AppText aria-live="polite" variant="subheading" align="center" style={styles.label}>
        {formatMonth(t, month)}
      </AppText>
      <IconAction
        icon="chevron-right"
        label={t('calendar.nextMonth')}
        isDisabled={month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
        testID="next-month"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  label: { flexShrink: 1 },
});
