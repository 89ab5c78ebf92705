import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badges';
import type { IconName } from '../../components/Icon';

export function FormIntro({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} size={56} />
      <AppText style={styles.message}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 8 },
  message: { flex: 1 },
});
