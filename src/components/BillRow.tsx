import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type BillStatus,
  type BillSummary,
  formatBillNumber,
  getListedAmountPaise,
} from '../domain/bills/bill';
import { formatDateRange, joinDetails } from '../i18n/formatters';
import type { Tone } from '../styles/colors';
import { IconBadge } from './Badges';
import { MoneyFigure } from './Figure';
import { ListRow } from './ListRow';
import { StatusTag } from './StatusTag';

const STATUS_TONES: Record<BillStatus, Tone> = {
  unpaid: 'moneyOut',
  paid: 'moneyIn',
  outdated: 'warning',
  cancelled: 'neutral',
};

export function BillStatusTag({ status }: { status: BillStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusTag label={t(`bills.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

/** A bill's amount over its status, for the end of a row. */
export function BillAmount({ bill }: { bill: BillSummary }): ReactNode {
  const color = bill.currentDuePaise > 0 ? 'text' : 'muted';
  return (
    <>
      <MoneyFigure paise={getListedAmountPaise(bill)} color={color} />
      <BillStatusTag status={bill.status} />
    </>
  );
}

type Props = {
  bill: BillSummary;
  /** Makes the customer's name the title, in a list of several customers. */
  showsCustomerName?: boolean;
};

/** A tap opens the bill. */
export function BillRow({ bill, showsCustomerName }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billNumber = formatBillNumber(bill);
  return (
    <ListRow
      title={showsCustomerName ? bill.customerName : billNumber}
      subtitle={joinDetails(showsCustomerName && billNumber, formatDateRange(t, bill))}
      leading={<IconBadge icon="receipt-text-outline" />}
      trailing={<BillAmount bill={bill} />}
      onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
      testID={`bill-${billNumber}`}
    />
  );
}
