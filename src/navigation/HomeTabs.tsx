import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ScreenBoundary } from '../components/layout/ScreenBoundary';
import { CustomerListScreen } from '../screens/customers/CustomerListScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { HomeTabBar } from './HomeTabBar';

export const HomeTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  tabBar: props => <HomeTabBar {...props} />,
  screens: {
    Today: TodayScreen,
    Customers: CustomerListScreen,
    Reports: ReportsScreen,
    Settings: SettingsScreen,
  },
});
