import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '../../../components/forms/NumberField';
import { PickerField } from '../../../components/forms/PickerField';
import { useKeypad } from '../../../components/keypad/KeypadProvider';
import { type CustomerType, getDefaultEntryKind } from '../../../domain/customer';
import { type PriceBasis, resolvePriceBasis } from '../../../domain/entryPricing';
import type { MilkType } from '../../../domain/milk';
import type { PriceBook } from '../../../domain/prices';
import { PRICING_MODES, type PricingMode } from '../../../domain/pricing';
import { formatRatePerLitre, joinDetails } from '../../../i18n/formatters';
import { type CustomerFormApi, DEFAULT_OPTION } from './customerFormSchema';

type Props = { form: CustomerFormApi; priceBook: PriceBook };

/** Returns the prices of a customer who has no custom rate. */
function resolveDefaultBasis(
  priceBook: PriceBook,
  terms: { type: CustomerType; pricingMode: PricingMode | null },
  milkType: MilkType,
): PriceBasis {
  const kind = getDefaultEntryKind(terms.type);
  return resolvePriceBasis(priceBook, { ...terms, milks: [] }, { kind, milkType });
}

function CustomRateField({ form, priceBook, milkType }: Props & { milkType: MilkType }): ReactNode {
  const { t } = useTranslation();
  const { control, getFieldState, resetField } = form;
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const type = useWatch({ control, name: 'type' });
  const { flatRatePaise } = resolveDefaultBasis(priceBook, { type, pricingMode: 'flat' }, milkType);
  const name = `${milkType}Rate` as const;

  // A hidden field keeps a valid rate. Invalid text would disable Save with no error in view.
  useEffect(
    () => () => {
      closeKeypad();
      if (getFieldState(name).invalid) {
        resetField(name);
      }
    },
    [name, closeKeypad, getFieldState, resetField],
  );

  return (
    <NumberField
      control={control}
      name={name}
      label={joinDetails(
        priceBook.hasMilkTypes && t(`ledger.milkTypes.${milkType}`),
        t('customers.fields.customRate'),
      )}
      hint={
        flatRatePaise === null
          ? undefined
          : t('customers.form.customRateHint', { rate: formatRatePerLitre(t, flatRatePaise) })
      }
    />
  );
}

export function PricingFields({ form, priceBook }: Props): ReactNode {
  const { t } = useTranslation();
  const [type, pricingMode, selectedMilkTypes] = useWatch({
    control: form.control,
    name: ['type', 'pricingMode', 'milkTypes'],
  });
  const defaultBasis = resolveDefaultBasis(priceBook, { type, pricingMode: null }, 'mixed');
  const effectiveMode = pricingMode === DEFAULT_OPTION ? defaultBasis.pricingMode : pricingMode;
  const milkTypes: MilkType[] = priceBook.hasMilkTypes ? selectedMilkTypes : ['mixed'];
  const defaultLabel = t('customers.form.defaultPricingMode', {
    mode: t(`ledger.pricingModes.${defaultBasis.pricingMode}`),
  });
  const options = [
    { value: DEFAULT_OPTION, label: defaultLabel },
    ...PRICING_MODES.map(mode => ({ value: mode, label: t(`ledger.pricingModes.${mode}`) })),
  ];
  return (
    <>
      <PickerField
        control={form.control}
        name="pricingMode"
        label={t('customers.fields.pricingMode')}
        options={options}
      />
      {effectiveMode === 'flat' &&
        milkTypes.map(milkType => (
          <CustomRateField key={milkType} form={form} priceBook={priceBook} milkType={milkType} />
        ))}
    </>
  );
}
