import { createStaticNavigation, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createContext, type ReactNode, useContext } from 'react';

import { ScreenBoundary } from '../../components/layout/ScreenBoundary';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useNavigationTheme } from '../../navigation/useNavigationTheme';
import { accountScreens } from '../account/accountScreens';
import { CloudRevisionsScreen } from './CloudRevisionsScreen';
import { RestoreScreen } from './RestoreScreen';
import { RestoreSourcePage } from './RestoreSourceScreen';

const CloseFlowContext = createContext<() => void>(() => undefined);

function InitialScreen(): ReactNode {
  const closeFlow = useContext(CloseFlowContext);
  useAndroidBackButton(useIsFocused() ? closeFlow : null);
  return <RestoreSourcePage onBack={closeFlow} />;
}

const RestoreNavigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
    screens: {
      RestoreSource: InitialScreen,
      Restore: RestoreScreen,
      CloudRevisions: CloudRevisionsScreen,
      ...accountScreens,
    },
  }),
);

/**
 * Restore and sign-in for a phone without a usable ledger. It has its own navigator, so it renders
 * outside the main one. A restore ends it by making the business appear.
 */
export function RestoreFlow({ onClose }: { onClose: () => void }): ReactNode {
  const theme = useNavigationTheme();
  return (
    <CloseFlowContext value={onClose}>
      <RestoreNavigation theme={theme} />
    </CloseFlowContext>
  );
}
