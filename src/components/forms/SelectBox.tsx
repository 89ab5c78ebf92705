import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useInputStyles } from './useInputStyles';

/** The closed look of a field whose value is chosen, not typed. */
export function SelectBox({ text, icon }: { text: string; icon: IconName }): ReactNode {
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.box, styles.row]}>
      <AppText variant="input" style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flex: 1 },
});
