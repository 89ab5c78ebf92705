import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { MoneyFigure } from '../../components/Figure';
import type { MilkEntry } from '../../domain/records';
import { formatShortDate, joinDetails } from '../../i18n/formatters';
import { describeMilkType, describeReadings, describeRecord } from '../../i18n/recordText';
import { GAP, TOUCH_TARGET_SIZE } from '../../styles/metrics';

/** One line of a bill's milk. A tap opens the entry for editing. */
export function BillEntryRow({ entry }: { entry: MilkEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: entryId, customerId } = entry;
  const { summary } = describeRecord(t, { ...entry, recordType: 'milkEntry' });
  const lines = [
    joinDetails(t(`ledger.shifts.${entry.shift}`), summary),
    joinDetails(describeMilkType(t, entry.milkType), describeReadings(t, entry)),
  ];
  return (
    <Touchable
      onPress={() => navigation.navigate('MilkEntry', { customerId, entryId })}
      style={styles.row}
      testID={`bill-entry-${entry.date}-${entry.shift}`}
    >
      <AppText style={styles.date}>{formatShortDate(t, entry.date)}</AppText>
      <AppText variant="caption" color="muted" style={styles.details}>
        {lines.filter(Boolean).join('\n')}
      </AppText>
      <MoneyFigure paise={entry.amountPaise} isExact />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 6,
  },
  date: { minWidth: 56 },
  details: { flex: 1 },
});
