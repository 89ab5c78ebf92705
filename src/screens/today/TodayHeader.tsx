import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/buttons/IconAction';
import { Touchable } from '../../components/buttons/Touchable';
import { DatePickerDialog } from '../../components/dialogs/DatePickerDialog';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import type { LedgerDate } from '../../domain/dates';
import { useBusiness } from '../../hooks/ledgerQueries';
import { formatRelativeDate, formatWeekdayDate } from '../../i18n/formatters';
import {
  CONTROL_RADIUS,
  GAP,
  ROW_HEIGHT,
  SCREEN_MARGIN,
  TOUCH_TARGET_SIZE,
} from '../../styles/metrics';

type DateProps = { date: LedgerDate; today: LedgerDate; onDateChange: (date: LedgerDate) => void };

/** Stays in view above the list, so that today's milk is not entered under an earlier date. */
function EarlierDateBanner({ date, today, onDateChange }: DateProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onDateChange(today)} style={styles.banner} testID="return-to-today">
      <Icon name="calendar-arrow-left" size={20} color="warning" />
      <AppText color="warning" style={styles.bannerDate}>
        {formatRelativeDate(t, date, today)}
      </AppText>
      <AppText variant="label" color="warning" align="right" style={styles.bannerAction}>
        {t('today.returnToToday')}
      </AppText>
    </Touchable>
  );
}

export function TodayHeader({
  hasActions,
  ...dateProps
}: DateProps & { hasActions: boolean }): ReactNode {
  const { date, today, onDateChange } = dateProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const businessName = useBusiness().data?.name ?? t('common.appName');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <View style={styles.header}>
        <Logo size={40} />
        <Touchable
          accessibilityHint={t('calendar.chooseDate')}
          disabled={!hasActions}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
          testID="today-date"
        >
          <AppText variant="heading" color="primary" numberOfLines={2}>
            {businessName}
          </AppText>
          <View style={styles.date}>
            <AppText variant="caption" color="muted" style={styles.shrinking}>
              {formatWeekdayDate(t, date)}
            </AppText>
            {hasActions && <Icon name="menu-down" size={20} color="muted" />}
          </View>
        </Touchable>
        {hasActions && (
          <IconAction
            icon="history"
            label={t('history.title')}
            onPress={() => navigation.navigate('History', {})}
            testID="open-history"
          />
        )}
      </View>
      {date !== today && <EarlierDateBanner {...dateProps} />}
      {isPickerOpen && (
        <DatePickerDialog
          value={date}
          onChange={onDateChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: ROW_HEIGHT,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    paddingVertical: 8,
  },
  title: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  date: { flexDirection: 'row', alignItems: 'center' },
  shrinking: { flexShrink: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: GAP,
    paddingHorizontal: GAP,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.warningSoft,
  },
  bannerDate: { maxWidth: '40%' },
  bannerAction: { flex: 1 },
}));
