import type { AppLockOwner } from '../../services/account/appLockService';
import { AppPasswordScreen } from '../security/AppPasswordScreen';
import { SecurityScreen } from '../security/SecurityScreen';
import { AccountPasswordScreen } from './AccountPasswordScreen';
import { AccountScreen } from './AccountScreen';
import { PhoneCheckScreen } from './PhoneCheckScreen';
import { PremiumScreen } from './PremiumScreen';
import { SignInScreen } from './SignInScreen';

export type AccountScreenParams = {
  Account: undefined;
  AccountPassword: undefined;
  SignIn: undefined;
  PhoneCheck: undefined;
  Premium: undefined;
  Security: undefined;
  AppPassword: { action: 'set' | 'change' | 'remove'; owner: AppLockOwner };
};

export const accountScreens = {
  Account: AccountScreen,
  AccountPassword: AccountPasswordScreen,
  SignIn: SignInScreen,
  PhoneCheck: PhoneCheckScreen,
  Premium: PremiumScreen,
  Security: SecurityScreen,
  AppPassword: AppPasswordScreen,
};
