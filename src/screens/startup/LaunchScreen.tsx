import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '../../components/Logo';

/** Continues the native launch screen while the ledger opens. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen} testID="launch-screen">
      <Logo size={96} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
