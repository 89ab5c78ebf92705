import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionLayout, type ActionLayoutProps } from './ActionLayout';

/** The frame of every full screen: safe areas, keyboard avoidance, footer, keypad and dialogs. */
export function Screen(props: ActionLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Edge-to-edge Android does not resize for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, insetStyle]}>
      <ActionLayout {...props} bottomInset={isAboveTabBar ? 0 : insets.bottom} />
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
