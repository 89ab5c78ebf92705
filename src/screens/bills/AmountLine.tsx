import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MoneyFigure } from '../../components/Figure';
import type { LineText } from '../../i18n/billText';

export function AmountLine({ label, caption, operator, paise }: LineText): ReactNode {
  return (
    <View accessible testID="amount-line">
      <View style={styles.row}>
        <AppText color="muted" style={styles.label}>
          {label}
        </AppText>
        {operator && <AppText color="muted">{operator}</AppText>}
        <MoneyFigure paise={paise} isExact />
      </View>
      {caption ? (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
