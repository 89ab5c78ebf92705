import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstSyllable } from '../domain/text';
import { type Tone, TONES } from '../styles/colors';
import { PILL_RADIUS } from '../styles/metrics';
import { useColors } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.52;

type CircleProps = { tone?: Tone; size?: number };

function Circle({ tone, size, children }: PropsWithChildren<Required<CircleProps>>): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

export function IconBadge({
  icon,
  tone = 'primary',
  size = 36,
}: CircleProps & { icon: IconName }): ReactNode {
  return (
    <Circle tone={tone} size={size}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={TONES[tone].foreground} />
    </Circle>
  );
}

export function TextBadge({
  text,
  tone = 'primary',
  size = 36,
}: CircleProps & { text: string }): ReactNode {
  return (
    <Circle tone={tone} size={size}>
      <AppText variant="subheading" color={TONES[tone].foreground} allowFontScaling={false}>
        {text}
      </AppText>
    </Circle>
  );
}

export function CustomerAvatar({ name }: { name: string }): ReactNode {
  return <TextBadge text={getFirstSyllable(name)} size={44} />;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
});
