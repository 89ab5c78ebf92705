import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ALL_DATES, getDayOfMonth, getMonth, type LedgerDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { formatWeekdayDate } from '../../i18n/formatters';
import { CONTROL_RADIUS } from '../../styles/metrics';
import { AppButton } from '../buttons/AppButton';
import { ButtonRow } from '../buttons/ButtonRow';
import { Touchable } from '../buttons/Touchable';
import { Figure } from '../Figure';
import { MonthGrid } from '../MonthGrid';
import { MonthSwitcher } from '../MonthSwitcher';
import { AppDialog } from './AppDialog';

export type DateLimits = {
  minDate?: LedgerDate;
  /** Defaults to today. Pass `ALL_DATES.toDate` to allow future dates. */
  maxDate?: LedgerDate;
};

type Props = DateLimits & {
  value: LedgerDate;
  onChange: (date: LedgerDate) => void;
  onClose: () => void;
};

export function DatePickerDialog({
  value,
  minDate = ALL_DATES.fromDate,
  maxDate,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(value));
  const lastDate = maxDate ?? today;

  function isOutOfRange(date: LedgerDate): boolean {
    return date < minDate || date > lastDate;
  }

  function selectDate(date: LedgerDate): void {
    onClose();
    onChange(date);
  }

  function renderDay(date: LedgerDate): ReactNode {
    const isSelected = date === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={formatWeekdayDate(t, date)}
        disabled={isOutOfRange(date)}
        onPress={() => selectDate(date)}
        style={[
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
          isOutOfRange(date) && styles.disabled,
        ]}
        testID={`date-${date}`}
      >
        <Figure value={getDayOfMonth(date)} color={isSelected ? 'onPrimary' : 'text'} />
      </Touchable>
    );
  }

  return (
    <AppDialog title={t('calendar.chooseDate')} onClose={onClose}>
      <MonthSwitcher month={month} maxMonth={getMonth(lastDate)} onChange={setMonth} />
      <MonthGrid month={month} renderDay={renderDay} />
      <ButtonRow>
        <AppButton label={t('common.cancel')} onPress={onClose} variant="text" />
        {!isOutOfRange(today) && (
          <AppButton
            label={t('calendar.today')}
            onPress={() => selectDate(today)}
            variant="secondary"
          />
        )}
      </ButtonRow>
    </AppDialog>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 44,
    borderRadius: CONTROL_RADIUS,
  },
  today: { backgroundColor: colors.primarySoft },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
