import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { allowEmpty, parseName } from '../../domain/inputParsers';
import type { PriceDefaultsChange } from '../../domain/prices';
import { createFieldSchema } from '../../domain/schemas';
import { type LedgerMutation, useLedgerMutation } from '../../hooks/useLedgerMutation';
import { usePreferencesStore } from '../../stores/preferencesStore';
import {
  createPriceFormSchema,
  EMPTY_PRICE_INPUTS,
  PRICE_NAMES,
  type PriceForm,
} from '../prices/priceForm';

export type NameForm = UseFormReturn<
  { businessName: string },
  unknown,
  { businessName: string | null }
>;

type OnboardingForms = {
  nameForm: NameForm;
  priceForm: PriceForm;
  isBuying: boolean;
  changeIsBuying: (isBuying: boolean) => void;
  /** Creates the business from every valid value typed so far, for both Skip and the last step. */
  finishMutation: LedgerMutation<void>;
};

const nameFormSchema = v.object({ businessName: createFieldSchema(allowEmpty(parseName)) });
const priceFormSchema = createPriceFormSchema([]);

function parseValidPrices(priceForm: PriceForm): PriceDefaultsChange {
  const values = { ...priceForm.getValues() };
  for (const priceName of PRICE_NAMES) {
    if (priceForm.getFieldState(priceName).invalid) {
      values[priceName] = '';
    }
  }
  return v.parse(priceFormSchema, values);
}

/** Holds the values of all the steps, so that moving between steps loses none. */
export function useOnboardingForms(): OnboardingForms {
  const { t } = useTranslation();
  const language = usePreferencesStore(preferences => preferences.language);
  const nameForm = useSchemaForm(nameFormSchema, { businessName: '' });
  const priceForm = useSchemaForm(priceFormSchema, EMPTY_PRICE_INPUTS);
  const [isBuying, setIsBuying] = useState(false);

  function changeIsBuying(isNowBuying: boolean): void {
    setIsBuying(isNowBuying);
    priceForm.resetField('buyPricingMode');
    priceForm.resetField('buyRate');
  }

  const finishMutation = useLedgerMutation(services => {
    const name = parseName(nameForm.getValues('businessName'));
    return services.business.createBusiness({
      name: name.success ? name.value : null,
      language,
      prices: parseValidPrices(priceForm),
      routeNames: { morning: t('ledger.shifts.morning'), evening: t('ledger.shifts.evening') },
    });
  });

  return { nameForm, priceForm, isBuying, changeIsBuying, finishMutation };
}
