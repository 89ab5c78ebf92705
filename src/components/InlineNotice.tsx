import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '../styles/colors';
import { CONTROL_RADIUS, GAP } from '../styles/metrics';
import { useColors } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { message: string; icon?: IconName; tone?: Tone; testID?: string };

/** A tinted sentence that explains or warns, without an action. */
export function InlineNotice({
  message,
  icon = 'information-outline',
  tone = 'primary',
  testID,
}: Props): ReactNode {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]} testID={testID}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: GAP,
    borderRadius: CONTROL_RADIUS,
  },
  message: { flex: 1 },
});
