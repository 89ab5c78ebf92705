import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components/InlineNotice';
import { parsePointRateTenThousandths } from '../../domain/inputParsers';
import type { MilkType } from '../../domain/milk';
import { formatExactRupees, formatReading, toPointRateText } from '../../domain/numberFormat';
import { calculateRatePaise } from '../../domain/pricing';
import { FatRateCalculator } from './FatRateCalculator';
import { PriceField } from './PriceField';
import { getPriceFieldName, type PriceForm } from './priceForm';

const EXAMPLE_READINGS = {
  mixed: { fatTenths: 65, snfTenths: 85 },
  cow: { fatTenths: 35, snfTenths: 85 },
  buffalo: { fatTenths: 60, snfTenths: 90 },
};

type Props = { form: PriceForm; milkType: MilkType; hasSnfRate: boolean };

/** Returns the typed rate, or the common one for an empty field. Null when missing or invalid. */
function usePointRate(
  { control }: PriceForm,
  milkType: MilkType,
  priceName: 'fatRate' | 'snfRate',
): number | null {
  const ownText = useWatch({ control, name: getPriceFieldName(milkType, priceName) });
  const commonText = useWatch({ control, name: priceName });
  const rate = parsePointRateTenThousandths(ownText || commonText);
  return rate.success ? rate.value : null;
}

function RateExample({ form, milkType, hasSnfRate }: Props): ReactNode {
  const { t } = useTranslation();
  const fatRateTenThousandths = usePointRate(form, milkType, 'fatRate');
  const typedSnfRate = usePointRate(form, milkType, 'snfRate');
  const snfRateTenThousandths = hasSnfRate ? typedSnfRate : 0;
  if (fatRateTenThousandths === null || snfRateTenThousandths === null) {
    return null;
  }
  const reading = EXAMPLE_READINGS[milkType];
  const formula = { mode: 'fatSnf', fatRateTenThousandths, snfRateTenThousandths } as const;
  const message = t(hasSnfRate ? 'prices.examples.fatSnf' : 'prices.examples.fat', {
    fat: formatReading(reading.fatTenths),
    snf: formatReading(reading.snfTenths),
    rate: formatExactRupees(calculateRatePaise(formula, reading)),
  });
  return <InlineNotice icon="lightbulb-on-outline" message={message} />;
}

/** The fat rate with its calculator, the SNF rate, and the litre price that they give. */
export function PointRateFields({ form, milkType, hasSnfRate }: Props): ReactNode {
  function fillFatRate(fatRateTenThousandths: number): void {
    form.setValue(getPriceFieldName(milkType, 'fatRate'), toPointRateText(fatRateTenThousandths), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <PriceField form={form} milkType={milkType} priceName="fatRate" />
      <FatRateCalculator fieldId={`kilogram-price-${milkType}`} onCalculate={fillFatRate} />
      {hasSnfRate && <PriceField form={form} milkType={milkType} priceName="snfRate" />}
      <RateExample form={form} milkType={milkType} hasSnfRate={hasSnfRate} />
    </>
  );
}
