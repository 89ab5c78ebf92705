import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS, SCREEN_MARGIN } from '../../styles/metrics';
import { AppButton, type ButtonAction } from './AppButton';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton(action: ButtonAction): ReactNode {
  return (
    <View style={styles.container}>
      <AppButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    minWidth: 170,
    maxWidth: '90%',
    borderRadius: CONTROL_RADIUS,
    boxShadow: '0 4px 14px rgba(11, 32, 56, 0.28)',
  },
});
