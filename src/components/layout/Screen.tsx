import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import { type ReactNode, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionLayout, type ActionLayoutProps } from './ActionLayout';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';

/** The frame of every full screen: safe areas, keyboard avoidance, footer, keypad and dialogs. */
export function Screen(props: ActionLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingFrame bottomInset={bottomInset} style={[styles.screen, insetStyle]}>
      <ActionLayout {...props} bottomInset={bottomInset} />
    </KeyboardAvoidingFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
