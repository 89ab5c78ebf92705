import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '../../../components/Badges';
import { BalanceSummary } from '../../../components/BalanceSummary';
import { ListRow, RowSeparator } from '../../../components/ListRow';
import { RecordRow } from '../../../components/RecordRow';
import { getBalanceStatus } from '../../../domain/balance';
import type { CustomerType } from '../../../domain/customer';
import type { CustomerMonth, LedgerLine } from '../../../domain/customers/customerMonth';
import { formatRupees } from '../../../domain/numberFormat';
import { formatMonthName, formatShortDate } from '../../../i18n/formatters';

function describeRunningBalance(t: TFunction, type: CustomerType, receivablePaise: number): string {
  const status = getBalanceStatus(type, receivablePaise);
  if (status === 'settled') {
    return t('ledger.balance.settled');
  }
  const amount = formatRupees(Math.abs(receivablePaise));
  return t(status === 'advance' ? 'customers.detail.advance' : 'customers.detail.due', { amount });
}

type LineProps = { customerType: CustomerType; line: LedgerLine };

export function LedgerLineRow({ customerType, line }: LineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordRow
      record={line.record}
      dateText={formatShortDate(t, line.record.date)}
      amountCaption={describeRunningBalance(t, customerType, line.receivablePaise)}
    />
  );
}

type FooterProps = { customerType: CustomerType; customerMonth: CustomerMonth };

/** Follows the month's oldest line with the balance that the running balance starts from. */
export function LedgerFooterRows({ customerType, customerMonth }: FooterProps): ReactNode {
  const { t } = useTranslation();
  const { month, lines, openingReceivablePaise } = customerMonth;
  const openingBalance = { type: customerType, receivablePaise: openingReceivablePaise };
  return (
    <View>
      {lines.length === 0 && (
        <ListRow
          title={t('customers.detail.emptyTitle', { month: formatMonthName(t, month) })}
          subtitle={t('customers.detail.emptyMessage')}
          leading={<IconBadge icon="notebook-outline" tone="neutral" />}
        />
      )}
      {openingReceivablePaise !== 0 && (
        <>
          <RowSeparator />
          <ListRow
            title={t('bills.lines.previousBalance')}
            leading={<IconBadge icon="history" tone="neutral" />}
            trailing={<BalanceSummary customer={openingBalance} />}
            testID="ledger-previous-balance"
          />
        </>
      )}
    </View>
  );
}
