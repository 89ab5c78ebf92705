import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '../../../components/buttons/IconAction';
import { StackHeader } from '../../../components/layout/Headers';
import {
  type Customer,
  getDefaultEntryKind,
  listCustomerMilkTypes,
  listRouteNames,
} from '../../../domain/customer';
import { resolvePriceBasis } from '../../../domain/entryPricing';
import { formatPhoneNumber } from '../../../domain/numberFormat';
import type { PriceBook } from '../../../domain/prices';
import { usePlatform } from '../../../hooks/useServices';
import { formatRatePerLitre, joinDetails } from '../../../i18n/formatters';
import { requestConfirmation, showMessageDialog } from '../../../stores/dialogStore';
import type { CustomerDetail } from './useCustomerDetail';

/** The flat rate of each of the customer's milks, or the name of their pricing mode. */
function describePricing(t: TFunction, customer: Customer, priceBook: PriceBook): string {
  const kind = getDefaultEntryKind(customer.type);
  const descriptions = listCustomerMilkTypes(customer, priceBook.hasMilkTypes).map(milkType => {
    const basis = resolvePriceBasis(priceBook, customer, { kind, milkType });
    if (basis.pricingMode !== 'flat') {
      return t(`ledger.pricingModes.${basis.pricingMode}`);
    }
    return basis.flatRatePaise !== null && formatRatePerLitre(t, basis.flatRatePaise);
  });
  return joinDetails(...new Set(descriptions));
}

export function CustomerHeader({ customer, routes, priceBook }: CustomerDetail): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = usePlatform();
  const { id, name, phone, type } = customer;

  function openForm(): void {
    navigation.navigate('CustomerForm', { customerId: id });
  }

  async function offerPhoneEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('customers.detail.noPhone'),
      confirmLabel: t('customers.detail.addPhone'),
    });
    if (isConfirmed) {
      openForm();
    }
  }

  async function dialPhoneNumber(phoneNumber: string): Promise<void> {
    try {
      await links.openUrl(`tel:+91${phoneNumber}`);
    } catch {
      await showMessageDialog({
        title: formatPhoneNumber(phoneNumber),
        message: t('customers.detail.callUnavailable'),
        cancelLabel: t('common.close'),
      });
    }
  }

  return (
    <StackHeader
      title={name}
      subtitle={joinDetails(
        t(`ledger.customerTypes.${type}`),
        ...listRouteNames(customer, routes),
        describePricing(t, customer, priceBook),
      )}
    >
      <IconAction
        icon="phone-outline"
        label={t('customers.detail.call')}
        onPress={() => (phone ? dialPhoneNumber(phone) : offerPhoneEntry())}
        testID="call-customer"
      />
      <IconAction
        icon="pencil-outline"
        label={t('customers.edit')}
        onPress={openForm}
        testID="edit-customer"
      />
    </StackHeader>
  );
}
