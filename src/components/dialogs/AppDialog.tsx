import { makeStyles, Overlay } from '@rneui/themed';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useLockStore } from '../../stores/lockStore';
import { GAP, SCREEN_MARGIN, SHEET_RADIUS } from '../../styles/metrics';
import { AppText } from '../AppText';

type Props = PropsWithChildren<{
  title: string;
  onClose: () => void;
  isVisible?: boolean;
  /** Called by iOS once it has removed the dialog after `isVisible` became false. */
  onDismiss?: () => void;
}>;

/** A modal dialog. It hides toasts and has no keypad, so forms use `Sheet` instead. */
export function AppDialog({
  title,
  onClose,
  isVisible = true,
  onDismiss,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const isLocked = useLockStore(lock => lock.isLocked);
  // A dialog is a window of its own, and would be drawn above the lock screen.
  if (isLocked) {
    return null;
  }
  return (
    <Overlay
      isVisible={isVisible}
      aria-label={title}
      backdropStyle={styles.backdrop}
      onBackdropPress={onClose}
      onDismiss={onDismiss}
      overlayStyle={styles.dialog}
      pressableProps={{ accessible: false, tabIndex: -1 }}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  dialog: {
    width: '92%',
    maxWidth: 380,
    maxHeight: '90%',
    padding: 0,
    borderRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  content: { gap: GAP, padding: SCREEN_MARGIN, paddingTop: 20 },
}));
