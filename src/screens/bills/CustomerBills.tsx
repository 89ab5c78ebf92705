import type { ReactNode } from 'react';

import { BillRow } from '../../components/BillRow';
import { RowCard } from '../../components/Card';
import type { LedgerMonth } from '../../domain/dates';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';

type Props = { customerId: string; month: LedgerMonth };

export function CustomerBills({ customerId, month }: Props): ReactNode {
  const { data: bills = [] } = useLedgerQuery(['customerBills', customerId, month], services =>
    services.bills.listCustomerBills(customerId, month),
  );
  if (bills.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {bills.map(bill => (
        <BillRow key={bill.id} bill={bill} />
      ))}
    </RowCard>
  );
}
