import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryFallback } from '../../components/states/QueryContent';
import type { ScreenProps } from '../../navigation/screenParams';
import { CustomerForm } from './form/CustomerForm';
import { createNewCustomerValues, toCustomerFormValues } from './form/customerFormSchema';
import { useCustomerFormData } from './form/useCustomerFormData';

const SKELETON_FIELD_HEIGHTS = [76, 76, 76, 76];

export function CustomerFormScreen({ route: { params } }: ScreenProps<'CustomerForm'>): ReactNode {
  const { t } = useTranslation();
  const formQuery = useCustomerFormData(params.customerId);
  const title = t(params.customerId ? 'customers.edit' : 'customers.add');

  if (!formQuery.data) {
    return (
      <Screen>
        <StackHeader title={title} />
        <QueryFallback
          query={formQuery}
          skeleton={<LoadingSkeleton cardHeights={SKELETON_FIELD_HEIGHTS} rowCount={0} />}
        />
      </Screen>
    );
  }
  const { customer, routes } = formQuery.data;
  const initialValues = customer
    ? toCustomerFormValues(customer, routes)
    : createNewCustomerValues(formQuery.data, params);
  return <CustomerForm {...formQuery.data} title={title} initialValues={initialValues} />;
}
