import { Button } from '@rneui/themed';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { CONTROL_HEIGHT, CONTROL_RADIUS } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

type ButtonColors = { foreground: ColorName; background?: ColorName; hasBorder?: boolean };

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'surface', hasBorder: true },
  text: { foreground: 'primary' },
  destructive: { foreground: 'error', background: 'moneyOutSoft' },
  hero: { foreground: 'brand', background: 'onHero' },
  heroSecondary: { foreground: 'onHero', background: 'heroTint' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { foreground: 'muted', background: 'field' };

export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  testID?: string;
};

type Props = ButtonAction & { variant?: keyof typeof VARIANTS; style?: StyleProp<ViewStyle> };

export function AppButton({
  label,
  onPress,
  icon,
  isDisabled,
  isLoading,
  testID,
  variant = 'primary',
  style,
}: Props): ReactNode {
  const colors = useColors();
  const { foreground, background, hasBorder }: ButtonColors = isDisabled
    ? DISABLED_COLORS
    : VARIANTS[variant];
  const colorStyle = {
    backgroundColor: background ? colors[background] : 'transparent',
    borderColor: colors.border,
    borderWidth: hasBorder ? 1 : 0,
  };
  return (
    <Button
      aria-label={label}
      buttonStyle={[styles.button, colorStyle]}
      containerStyle={style}
      disabled={isDisabled}
      disabledStyle={colorStyle}
      loading={isLoading}
      loadingProps={{ color: colors[foreground], 'aria-hidden': true }}
      onPress={() => onPress()}
      radius={CONTROL_RADIUS}
      testID={testID}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <AppText variant="subheading" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: CONTROL_HEIGHT, gap: 8, paddingHorizontal: 12, paddingVertical: 4 },
  label: { flexShrink: 1 },
});
