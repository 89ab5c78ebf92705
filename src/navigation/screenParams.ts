import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';

import type { AccountScreenParams } from '../screens/account/accountScreens';
import type { BackupScreenParams } from '../screens/backup/backupScreens';
import type { BillScreenParams } from '../screens/bills/billScreens';
import type { CustomerScreenParams } from '../screens/customers/customerScreens';
import type { EntryScreenParams } from '../screens/entries/entryScreens';
import type { ReportScreenParams } from '../screens/reports/reportScreens';
import type { SettingsScreenParams } from '../screens/settings/settingsScreens';
import type { RoundScreenParams } from '../screens/today/roundScreens';

type HomeTabParams = Record<'Today' | 'Customers' | 'Reports' | 'Settings', undefined>;

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
} & AccountScreenParams &
  BackupScreenParams &
  BillScreenParams &
  CustomerScreenParams &
  EntryScreenParams &
  ReportScreenParams &
  SettingsScreenParams &
  RoundScreenParams;

export type ScreenProps<Name extends keyof RootStackParams> = StaticScreenProps<
  RootStackParams[Name]
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
