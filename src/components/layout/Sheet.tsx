import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SHEET_RADIUS } from '../../styles/metrics';
import { ActionLayout, type ActionLayoutProps, useIsShortWindow } from './ActionLayout';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';

const MIN_BACKDROP_HEIGHT = 24;

/** The frame of a bottom sheet. Register its screen with `SHEET_OPTIONS`. */
export function Sheet(props: ActionLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const backdropStyle = { minHeight: insets.top + MIN_BACKDROP_HEIGHT };
  const sideInsetStyle = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingFrame bottomInset={insets.bottom} style={[styles.scrim, sideInsetStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={navigation.goBack}
        style={[styles.backdrop, backdropStyle]}
        testID="close-sheet"
      />
      <View style={[styles.sheet, !isShortWindow && styles.limitedWidth]}>
        <View style={styles.handle} />
        <ActionLayout {...props} bottomInset={insets.bottom} />
      </View>
    </KeyboardAvoidingFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
}));
