import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MoneyFigure } from '../../components/Figure';
import type { DueTotals } from '../../domain/bills/billDraft';
import { CUSTOMER_TYPES } from '../../domain/customer';
import { getUsualDueDirection } from '../../domain/reports/dues';
import { GAP } from '../../styles/metrics';

/** For a `HeroCard`: the dues to get and to pay, kept apart. A total of 0 is not shown. */
export function DueTotalsRow({ totals }: { totals: DueTotals }): ReactNode {
  const { t } = useTranslation();
  const customerTypes = CUSTOMER_TYPES.filter(customerType => totals[customerType] > 0);
  if (customerTypes.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {customerTypes.map(customerType => (
        <View key={customerType} accessible style={styles.total}>
          <AppText variant="caption" color="heroCaption">
            {t(`ledger.balance.${getUsualDueDirection(customerType)}`)}
          </AppText>
          <MoneyFigure
            paise={totals[customerType]}
            size={customerTypes.length === 1 ? 'hero' : 'large'}
            color="onHero"
            testID={`due-total-${customerType}`}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  total: { flexGrow: 1, maxWidth: '100%' },
});
