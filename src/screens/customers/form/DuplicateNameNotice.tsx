import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../../components/InlineNotice';
import type { Customer } from '../../../domain/customer';
import { toSearchKey } from '../../../domain/text';
import type { CustomerFormApi } from './customerFormSchema';

type Props = { form: CustomerFormApi; otherCustomers: Customer[] };

/** Only warns, because two people in one village often share a name. */
export function DuplicateNameNotice({ form: { control }, otherCustomers }: Props): ReactNode {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });
  const customersByNameKey = useMemo(
    () => new Map(otherCustomers.map(customer => [toSearchKey(customer.name), customer])),
    [otherCustomers],
  );
  const duplicate = customersByNameKey.get(toSearchKey(name));
  if (!duplicate) {
    return null;
  }
  return (
    <InlineNotice
      icon="account-alert-outline"
      tone="warning"
      message={t(`customers.form.duplicateName.${duplicate.status}`, { number: duplicate.number })}
      testID="duplicate-name"
    />
  );
}
