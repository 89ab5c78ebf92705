import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '../../components/forms/NumberField';
import type { MilkType } from '../../domain/milk';
import { getPriceFieldName, type PriceForm, type PriceName } from './priceForm';

type Props = { form: PriceForm; priceName: PriceName; milkType?: MilkType };

/** An empty cow or buffalo price shows the common price that it falls back to. */
export function PriceField({ form: { control }, priceName, milkType = 'mixed' }: Props): ReactNode {
  const { t } = useTranslation();
  const commonPriceText = useWatch({ control, name: priceName });
  return (
    <NumberField
      control={control}
      name={getPriceFieldName(milkType, priceName)}
      label={t(`prices.fields.${priceName}`)}
      placeholder={milkType === 'mixed' ? undefined : commonPriceText}
    />
  );
}
