import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MoneyFigure } from '../../components/Figure';
import type { LineText } from '../../i18n/billText';
import { scaleTextWidth } from '../../styles/typography';

/** With less room than this for the label, the amount moves to a line of its own. */
const MIN_LABEL_WIDTH = 120;

export function AmountLine({ label, caption, operator, paise }: LineText): ReactNode {
  return (
    <View accessible testID="amount-line">
      <View style={styles.row}>
        <AppText color="muted" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.amount}>
          {operator && <AppText color="muted">{operator}</AppText>}
          <MoneyFigure paise={paise} isExact />
        </View>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  label: { flexGrow: 1, flexBasis: scaleTextWidth(MIN_LABEL_WIDTH) },
  amount: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
