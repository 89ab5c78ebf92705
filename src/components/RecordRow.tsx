import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMovementKind, type TypedRecord } from '../domain/records';
import { joinDetails } from '../i18n/formatters';
import { describeRecord } from '../i18n/recordText';
import { TONES } from '../styles/colors';
import { AppText } from './AppText';
import { IconBadge } from './Badges';
import { MoneyFigure } from './Figure';
import { MOVEMENT_BADGES, SHIFT_ICONS } from './ledgerIcons';
import { ListRow } from './ListRow';

type Props = {
  record: TypedRecord;
  /** Becomes the title, in a list of several customers. */
  customerName?: string;
  /** Leads the subtitle, in a list of several days. */
  dateText?: string;
  /** Shown under the amount. */
  amountCaption?: string;
};

/** A milk entry, payment or adjustment. A tap opens it for editing. */
export function RecordRow({ record, customerName, dateText, amountCaption }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, customerId, recordType } = record;
  const { summary, details } = describeRecord(t, record);
  const { icon, tone } = MOVEMENT_BADGES[getMovementKind(record)];

  function openRecord(): void {
    if (recordType === 'milkEntry') {
      navigation.navigate('MilkEntry', { customerId, entryId: id });
    } else if (recordType === 'payment') {
      navigation.navigate('Payment', { customerId, paymentId: id });
    } else {
      navigation.navigate('Adjustment', { customerId, adjustmentId: id });
    }
  }

  const amount = (
    <>
      <MoneyFigure
        paise={record.amountPaise}
        color={recordType === 'payment' ? TONES[tone].foreground : 'text'}
      />
      {amountCaption ? (
        <AppText variant="caption" color="muted" align="right">
          {amountCaption}
        </AppText>
      ) : null}
    </>
  );

  return (
    <ListRow
      title={customerName ?? summary}
      subtitle={joinDetails(dateText, customerName && summary, details)}
      leading={
        <IconBadge
          icon={recordType === 'milkEntry' ? SHIFT_ICONS[record.shift] : icon}
          tone={tone}
        />
      }
      trailing={amount}
      onPress={openRecord}
      testID={`record-${id}`}
    />
  );
}
