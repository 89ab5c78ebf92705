import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { TitledCard } from '../../components/TitledCard';
import { PointRateFields } from './PointRateFields';
import { PriceField } from './PriceField';
import type { PriceForm, PriceVisibility } from './priceForm';

const SEPARATE_MILK_TYPES = ['cow', 'buffalo'] as const;

type Props = { form: PriceForm; visibility: PriceVisibility };

/** The switch for cow and buffalo milk and, when it is on, the prices of each. */
export function MilkTypePrices({ form, visibility }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'hasMilkTypes' });
  return (
    <>
      <RowCard>
        <SwitchRow
          icon="cow"
          title={t('prices.milkTypes.title')}
          subtitle={t('prices.milkTypes.subtitle')}
          value={field.value}
          onChange={field.onChange}
          testID="hasMilkTypes"
        />
      </RowCard>
      {field.value &&
        SEPARATE_MILK_TYPES.map(milkType => (
          <TitledCard key={milkType} icon="tag-outline" title={t(`prices.milkTypes.${milkType}`)}>
            <AppText variant="caption" color="muted">
              {t('prices.milkTypes.fallbackHint')}
            </AppText>
            {visibility.sellRate && (
              <PriceField form={form} milkType={milkType} priceName="sellRate" />
            )}
            {visibility.buyRate && (
              <PriceField form={form} milkType={milkType} priceName="buyRate" />
            )}
            {visibility.fatRate && (
              <PointRateFields form={form} milkType={milkType} hasSnfRate={visibility.snfRate} />
            )}
          </TitledCard>
        ))}
    </>
  );
}
