import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LitreFigure, MoneyFigure } from '../../../components/Figure';
import { MOVEMENT_BADGES } from '../../../components/ledgerIcons';
import { MonthSwitcher } from '../../../components/MonthSwitcher';
import { SegmentedControl, type SelectOption } from '../../../components/SegmentedControl';
import { Stat, StatStrip } from '../../../components/StatStrip';
import type { CustomerMonth } from '../../../domain/customers/customerMonth';
import { getMonth, type LedgerMonth } from '../../../domain/dates';
import { useToday } from '../../../hooks/useToday';
import { MILK_LABEL_KEYS } from '../../../i18n/recordText';
import { TONES } from '../../../styles/colors';
import { GAP } from '../../../styles/metrics';

export type MonthView = 'ledger' | 'calendar';

type Props = {
  customerMonth: CustomerMonth;
  view: MonthView;
  onMonthChange: (month: LedgerMonth) => void;
  onViewChange: (view: MonthView) => void;
};

export function MonthSummary({
  customerMonth: { month, totals },
  view,
  onMonthChange,
  onViewChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const viewOptions: SelectOption<MonthView>[] = [
    { value: 'ledger', label: t('customers.detail.ledger'), icon: 'format-list-bulleted' },
    { value: 'calendar', label: t('customers.detail.calendar'), icon: 'calendar-month-outline' },
  ];
  const milkLabelKey = totals.hasBothEntryKinds ? MILK_LABEL_KEYS[totals.entryKind] : 'ledger.milk';
  const paymentColor = TONES[MOVEMENT_BADGES[totals.paymentDirection].tone].foreground;
  return (
    <>
      <View style={styles.controls}>
        <MonthSwitcher month={month} maxMonth={getMonth(today)} onChange={onMonthChange} />
        <SegmentedControl
          isIconOnly
          label={t('customers.detail.view')}
          options={viewOptions}
          value={view}
          onChange={onViewChange}
          testID="view"
        />
      </View>
      <StatStrip>
        <Stat label={t(milkLabelKey)}>
          <LitreFigure centilitres={totals.quantityCentilitres} />
        </Stat>
        <Stat label={t('ledger.amount')}>
          <MoneyFigure paise={totals.milkPaise} />
        </Stat>
        <Stat label={t(`ledger.paymentDirections.${totals.paymentDirection}`)}>
          <MoneyFigure
            paise={totals.paymentsPaise}
            color={totals.paymentsPaise > 0 ? paymentColor : 'text'}
          />
        </Stat>
      </StatStrip>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the first arrow, inside its touch target, with the cards' edge.
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: -GAP,
  },
});
