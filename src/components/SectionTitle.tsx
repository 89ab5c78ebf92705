import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';
import type { ButtonAction } from './buttons/AppButton';
import { Touchable } from './buttons/Touchable';

type Props = { title: string; action?: Pick<ButtonAction, 'label' | 'onPress' | 'testID'> };

export function SectionTitle({ title, action }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action} testID={action.testID}>
          <AppText variant="label" color="primary" align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: 28 },
  title: { flex: 1 },
  action: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '55%',
    minHeight: TOUCH_TARGET_SIZE,
  },
});
