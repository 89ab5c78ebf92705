import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PILL_RADIUS, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './buttons/Touchable';
import { Icon, type IconName } from './Icon';

type FaceProps = { label: string; icon?: IconName; isSelected?: boolean; hasDropdown?: boolean };

/** The look of a chip without its press handling, for use inside `OptionPicker`. */
export function ChipFace({ label, icon, isSelected, hasDropdown }: FaceProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasDropdown && <Icon name="menu-down" size={18} color={color} />}
      </View>
    </View>
  );
}

type Props = FaceProps & { onPress: () => void; testID?: string };

/** A button, or with `isSelected` a toggle. */
export function Chip({ onPress, testID, ...faceProps }: Props): ReactNode {
  const role = faceProps.isSelected === undefined ? 'button' : 'checkbox';
  return (
    <Touchable
      role={role}
      aria-checked={faceProps.isSelected}
      onPress={() => onPress()}
      testID={testID}
    >
      <ChipFace {...faceProps} />
    </Touchable>
  );
}

/** Chips that scroll sideways to the screen's edges. Place it inside the screen margin. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      contentContainerStyle={styles.rowContent}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, maxWidth: 260 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
}));
