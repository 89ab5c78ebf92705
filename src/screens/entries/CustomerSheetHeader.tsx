import type { PropsWithChildren, ReactNode } from 'react';

import { CustomerAvatar } from '../../components/Badges';
import { SheetHeader } from '../../components/layout/Headers';
import type { Customer } from '../../domain/customer';

type Props = PropsWithChildren<{ customer: Customer; subtitle: string }>;

export function CustomerSheetHeader({ customer: { name }, ...headerProps }: Props): ReactNode {
  return <SheetHeader {...headerProps} title={name} leading={<CustomerAvatar name={name} />} />;
}
