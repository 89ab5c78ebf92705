import { NavigationContext } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { type PropsWithChildren, type ReactNode, useContext, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../styles/metrics';
import { AppButton, type ButtonAction } from '../buttons/AppButton';
import { DialogHost } from '../dialogs/DialogHost';
import { Keypad } from '../keypad/Keypad';
import { useKeypad } from '../keypad/KeypadProvider';

/** Below this window height, as on a phone in landscape, the keypad sits beside the content. */
const MIN_STACKED_HEIGHT = 480;

export type ActionLayoutProps = PropsWithChildren<{
  /** A bar under the content, which stays above the keypad. */
  footer?: ReactNode;
  /** A button at the bottom, which becomes a key while the keypad is open. Keep its label short. */
  primaryAction?: ButtonAction;
}>;

export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_STACKED_HEIGHT && width > height;
}

/** Arranges the content, footer and keypad of a `Screen` or `Sheet`. */
export function ActionLayout({
  footer,
  primaryAction,
  bottomInset,
  children,
}: ActionLayoutProps & { bottomInset: number }): ReactNode {
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const isKeypadOpen = useKeypad(keypad => keypad.activeFieldId !== null);
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const isKeypadBeside = useIsShortWindow() && isKeypadOpen;
  const footerAction = isKeypadOpen ? undefined : primaryAction;
  const hasFooter = Boolean(footer || footerAction);
  const insetStyle = { paddingBottom: bottomInset };
  const mainInsetStyle = (isKeypadBeside || !isKeypadOpen) && insetStyle;

  useAndroidBackButton(isKeypadOpen ? closeKeypad : null);
  useEffect(() => navigation?.addListener('blur', closeKeypad), [navigation, closeKeypad]);

  return (
    <View style={[styles.fill, isKeypadBeside && styles.row]}>
      <View style={[styles.fill, isKeypadBeside && styles.mainColumn]}>
        <View style={[styles.fill, styles.centered, !hasFooter && mainInsetStyle]}>{children}</View>
        {hasFooter && (
          <View style={[styles.footerBar, mainInsetStyle]}>
            <View style={[styles.centered, styles.footer]}>
              {footer}
              {footerAction && <AppButton {...footerAction} />}
            </View>
          </View>
        )}
      </View>
      {isKeypadOpen && (
        <View style={[styles.keypadBar, insetStyle, isKeypadBeside && styles.keypadColumn]}>
          <View style={styles.centered}>
            <Keypad primaryAction={primaryAction} />
          </View>
        </View>
      )}
      <DialogHost />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row' },
  mainColumn: { flexBasis: 0 },
  centered: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
  keypadBar: { backgroundColor: colors.field },
  keypadColumn: { justifyContent: 'flex-end', width: '42%' },
}));
