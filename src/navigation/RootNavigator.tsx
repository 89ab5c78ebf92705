import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ScreenBoundary } from '../components/layout/ScreenBoundary';
import { accountScreens } from '../screens/account/accountScreens';
import { backupScreens } from '../screens/backup/backupScreens';
import { billScreens } from '../screens/bills/billScreens';
import { customerScreens } from '../screens/customers/customerScreens';
import { entryScreens } from '../screens/entries/entryScreens';
import { reportScreens } from '../screens/reports/reportScreens';
import { settingsScreens } from '../screens/settings/settingsScreens';
import { roundScreens } from '../screens/today/roundScreens';
import { HomeTabs } from './HomeTabs';
import { useNavigationTheme } from './useNavigationTheme';

const LedgerStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screens: {
    Home: HomeTabs,
    ...accountScreens,
    ...backupScreens,
    ...billScreens,
    ...customerScreens,
    ...entryScreens,
    ...reportScreens,
    ...settingsScreens,
    ...roundScreens,
  },
});

const StaticNavigation = createStaticNavigation(LedgerStack);

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  return <StaticNavigation theme={theme} />;
}
