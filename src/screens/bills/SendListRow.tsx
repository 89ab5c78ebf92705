import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/Badges';
import { BillAmount } from '../../components/BillRow';
import { Touchable } from '../../components/buttons/Touchable';
import { ListRow } from '../../components/ListRow';
import { type BillSummary, formatBillNumber } from '../../domain/bills/bill';
import { joinDetails } from '../../i18n/formatters';
import { TOUCH_TARGET_SIZE } from '../../styles/metrics';

type Props = { bill: BillSummary; onSend: (billId: string) => void };

export function SendListRow({ bill, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billNumber = formatBillNumber(bill);
  const isSent = bill.sentAt !== null;
  return (
    <View style={styles.row}>
      <View style={styles.bill}>
        <ListRow
          title={bill.customerName}
          subtitle={joinDetails(billNumber, isSent && t('bills.sendList.sent'))}
          trailing={<BillAmount bill={bill} />}
          onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
          testID={`bill-${billNumber}`}
        />
      </View>
      <Touchable
        aria-label={t('bills.sendList.sendTo', { name: bill.customerName })}
        onPress={() => onSend(bill.id)}
        style={styles.sendButton}
        testID={`send-${billNumber}`}
      >
        <IconBadge
          icon={isSent ? 'check-all' : 'send-outline'}
          tone={isSent ? 'moneyIn' : 'primary'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  bill: { flex: 1 },
  sendButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
});
