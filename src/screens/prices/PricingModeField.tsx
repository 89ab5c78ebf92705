import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/forms/PickerField';
import { PRICING_MODES } from '../../domain/pricing';
import type { PriceForm } from './priceForm';

type Props = { form: PriceForm; name: 'sellPricingMode' | 'buyPricingMode' };

export function PricingModeField({ form, name }: Props): ReactNode {
  const { t } = useTranslation();
  const options = PRICING_MODES.map(mode => ({
    value: mode,
    label: t(`ledger.pricingModes.${mode}`),
  }));
  return (
    <PickerField
      control={form.control}
      name={name}
      label={t(`prices.fields.${name}`)}
      options={options}
    />
  );
}
