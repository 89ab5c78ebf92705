import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/buttons/IconAction';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  CYCLE_LENGTHS,
  type CycleLength,
  getCycle,
  getLastCompleteCycle,
} from '../../domain/bills/billPeriods';
import { addDays, type DateRange, type LedgerDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../i18n/formatters';
import { SCREEN_MARGIN } from '../../styles/metrics';

export type CycleSelection = { cycleLength: CycleLength; cycle: DateRange };

export function getDefaultSelection(cycleLength: CycleLength, today: LedgerDate): CycleSelection {
  return { cycleLength, cycle: getLastCompleteCycle(cycleLength, today) };
}

type Props = CycleSelection & { onChange: (selection: CycleSelection) => void };

export function CycleSelector({ cycleLength, cycle, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  function selectCycleAt(date: LedgerDate): void {
    onChange({ cycleLength, cycle: getCycle(cycleLength, date, today) });
  }

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('payout.cycle')}
        options={CYCLE_LENGTHS.map(value => ({ value, label: t(`payout.cycleLengths.${value}`) }))}
        value={cycleLength}
        onChange={newLength => onChange(getDefaultSelection(newLength, today))}
        testID="cycle-length"
      />
      <View style={styles.switcher}>
        <IconAction
          icon="chevron-left"
          label={t('payout.previousCycle')}
          onPress={() => selectCycleAt(addDays(cycle.fromDate, -1))}
          testID="previous-cycle"
        />
        <AppText aria-live="polite" variant="subheading" align="center" style={styles.dates}>
          {formatDateRange(t, cycle)}
        </AppText>
        <IconAction
          icon="chevron-right"
          label={t('payout.nextCycle')}
          isDisabled={cycle.toDate >= today}
          onPress={() => selectCycleAt(addDays(cycle.toDate, 1))}
          testID="next-cycle"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN },
  switcher: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1 },
});
