import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdBanner } from '../components/ads/AdBanner';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/buttons/Touchable';
import { Icon } from '../components/Icon';
import { useIsShortWindow } from '../components/layout/ActionLayout';
import { MAX_CONTENT_WIDTH, PILL_RADIUS, TOUCH_TARGET_SIZE } from '../styles/metrics';

const TABS = [
  { routeName: 'Today', labelKey: 'today', icon: 'calendar-check-outline' },
  { routeName: 'Customers', labelKey: 'customers', icon: 'account-group-outline' },
  { routeName: 'Reports', labelKey: 'reports', icon: 'chart-box-outline' },
  { routeName: 'Settings', labelKey: 'settings', icon: 'cog-outline' },
] as const;

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <AdBanner />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ routeName, labelKey, icon }) => {
            const isSelected = state.routes[state.index].name === routeName;
            const color = isSelected ? 'primary' : 'muted';
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(routeName)}
                style={[styles.tab, isShortWindow && styles.inlineTab]}
                testID={`tab-${labelKey}`}
              >
                <View
                  style={[
                    styles.indicator,
                    isShortWindow && styles.inlineIndicator,
                    isSelected && styles.selectedIndicator,
                  ]}
                >
                  <Icon name={icon} size={24} color={color} />
                </View>
                <AppText
                  variant="tag"
                  color={color}
                  adjustsFontSizeToFit
                  numberOfLines={1}
                  style={styles.label}
                >
                  {t(`common.tabs.${labelKey}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '20%',
    paddingHorizontal: 3,
    paddingVertical: 8,
  },
  inlineTab: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 58,
    height: 30,
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
  },
  inlineIndicator: { width: 40 },
  selectedIndicator: { backgroundColor: colors.primarySoft },
}));
