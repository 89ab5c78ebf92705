import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../../components/Badges';
import { RowCard } from '../../../components/Card';
import { NumberField } from '../../../components/forms/NumberField';
import { PickerField } from '../../../components/forms/PickerField';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { LANGUAGE_CODES } from '../../../domain/business';
import type { Customer } from '../../../domain/customer';
import type { PriceBook } from '../../../domain/prices';
import { DUE_DIRECTIONS } from '../../../domain/reports/dues';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { type CustomerFormApi, DEFAULT_OPTION } from './customerFormSchema';
import { PricingFields } from './PricingFields';

type Props = {
  form: CustomerFormApi;
  priceBook: PriceBook;
  /** Another customer who has the entered number. */
  numberOwner: Customer | undefined;
  isInitiallyExpanded: boolean;
};

/** The direction comes first: below the amount, the keypad would cover it while offering Save. */
function OpeningBalanceFields({ form: { control } }: Pick<Props, 'form'>): ReactNode {
  const { t } = useTranslation();
  const directionOptions = DUE_DIRECTIONS.map(direction => ({
    value: direction,
    label: t(`ledger.balance.${direction}`),
  }));
  return (
    <>
      <SegmentedField
        control={control}
        name="openingDirection"
        label={t('customers.form.openingBalanceHint')}
        options={directionOptions}
      />
      <NumberField
        control={control}
        name="openingBalance"
        label={t('customers.fields.openingBalance')}
      />
    </>
  );
}

function CustomerNumberField({
  form: { control },
  numberOwner,
}: Pick<Props, 'form' | 'numberOwner'>): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useWatch({ control, name: 'number' }) === '';
  const errorText =
    numberOwner &&
    t('ledger.errors.customerNumberTaken', { number: numberOwner.number, name: numberOwner.name });
  return (
    <NumberField
      control={control}
      name="number"
      label={t('customers.fields.number')}
      hint={isEmpty ? t('customers.form.numberHint') : undefined}
      errorText={errorText}
    />
  );
}

/** Once expanded it stays so, because a collapsed field could hide an error. */
export function OptionalFields({
  form,
  priceBook,
  numberOwner,
  isInitiallyExpanded,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (!isExpanded) {
    return (
      <RowCard>
        <ListRow
          title={t('customers.form.moreDetails')}
          subtitle={t('customers.form.moreDetailsHint')}
          leading={<IconBadge icon="tune-variant" />}
          trailing={<Icon name="chevron-down" color="muted" />}
          onPress={() => setIsExpanded(true)}
          testID="more-details"
        />
      </RowCard>
    );
  }
  const languageOptions = [
    { value: DEFAULT_OPTION, label: t('customers.form.defaultLanguage') },
    ...LANGUAGE_CODES.map(code => ({ value: code, label: LANGUAGE_NAMES[code].nativeName })),
  ];
  return (
    <>
      <PricingFields form={form} priceBook={priceBook} />
      <OpeningBalanceFields form={form} />
      <CustomerNumberField form={form} numberOwner={numberOwner} />
      <PickerField
        control={form.control}
        name="language"
        label={t('customers.fields.language')}
        options={languageOptions}
      />
    </>
  );
}
