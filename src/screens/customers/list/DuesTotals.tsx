import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/Card';
import { MoneyFigure } from '../../../components/Figure';
import type { Customer } from '../../../domain/customer';
import { sumDuesPaise } from '../../../domain/customers/customerList';
import { formatAmount } from '../../../domain/numberFormat';
import type { ColorName } from '../../../styles/colors';
import { GAP } from '../../../styles/metrics';

/** A longer total, such as 1,12,480.50, fits half of a small screen only in the small font. */
const MAX_MEDIUM_AMOUNT_LENGTH = 10;

export function DuesTotals({ customers }: { customers: Customer[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const duesPaise = sumDuesPaise(customers);
  const amountLengths = Object.values(duesPaise).map(paise => formatAmount(paise).length);
  const size = Math.max(...amountLengths) > MAX_MEDIUM_AMOUNT_LENGTH ? 'small' : 'medium';

  function renderTotal(direction: keyof typeof duesPaise, color: ColorName): ReactNode {
    const paise = duesPaise[direction];
    return (
      <Touchable
        onPress={() => navigation.navigate('Dues', { direction })}
        style={styles.total}
        testID={`total-${direction}`}
      >
        <MoneyFigure paise={paise} size={size} color={paise > 0 ? color : 'text'} />
        <AppText variant="caption" color="muted" align="center">
          {t(`ledger.balance.${direction}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      {renderTotal('toGet', 'moneyIn')}
      <View style={styles.divider} />
      {renderTotal('toPay', 'moneyOut')}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: 0, marginBottom: 6, padding: 0 },
  total: { flex: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: GAP },
  divider: { width: 1, marginVertical: GAP, backgroundColor: colors.border },
}));
