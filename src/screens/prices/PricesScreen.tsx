import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MOVEMENT_BADGES } from '../../components/ledgerIcons';
import { LinkRow } from '../../components/ListRow';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryFallback } from '../../components/states/QueryContent';
import { TitledCard } from '../../components/TitledCard';
import type { Customer } from '../../domain/customer';
import type { PriceDefaults } from '../../domain/prices';
import { useCustomers, usePriceDefaults } from '../../hooks/ledgerQueries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { MilkTypePrices } from './MilkTypePrices';
import { PointRateFields } from './PointRateFields';
import { PriceField } from './PriceField';
import {
  createPriceFormSchema,
  getPriceVisibility,
  type PriceForm,
  toDefaultPriceInputs,
} from './priceForm';
import { PricingModeField } from './PricingModeField';
import { SnfFromClrFields } from './SnfFromClrFields';
import { useSavePrices } from './useSavePrices';

type FormProps = { defaults: PriceDefaults; customers: Customer[] };

function usePriceForm({ defaults, customers }: FormProps): PriceForm {
  const form = useSchemaForm(createPriceFormSchema(customers), toDefaultPriceInputs(defaults));
  const { resetField, watch } = form;
  const { sellPricingMode, buyPricingMode, hasMilkTypes, isSnfFromClr } = watch();
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);

  // Saving a rate chart, on a screen above this one, can change these two settings.
  useEffect(
    () => resetField('buyPricingMode', { defaultValue: defaults.buyPricingMode }),
    [resetField, defaults.buyPricingMode],
  );
  useEffect(
    () => resetField('hasMilkTypes', { defaultValue: defaults.hasMilkTypes }),
    [resetField, defaults.hasMilkTypes],
  );
  // Each of these choices can remove the field that the keypad is typing into.
  useEffect(closeKeypad, [
    closeKeypad,
    sellPricingMode,
    buyPricingMode,
    hasMilkTypes,
    isSnfFromClr,
  ]);

  return form;
}

function PriceDefaultsForm({ defaults, customers }: FormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = usePriceForm({ defaults, customers });
  const visibility = getPriceVisibility(form.watch(), customers);
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useSavePrices(closeScreen);
  const saveAction = {
    label: t('common.save'),
    onPress: form.handleSubmit(saveMutation.mutate),
    isDisabled: !form.formState.isValid,
    isLoading: saveMutation.isPending,
    testID: 'save',
  };

  return (
    <Screen primaryAction={saveAction}>
      <StackHeader title={t('prices.title')} subtitle={t('prices.subtitle')} />
      <ScrollContent>
        <TitledCard {...MOVEMENT_BADGES.sale} title={t('prices.selling')}>
          <PricingModeField form={form} name="sellPricingMode" />
          {visibility.sellRate && <PriceField form={form} priceName="sellRate" />}
        </TitledCard>
        <TitledCard {...MOVEMENT_BADGES.purchase} title={t('prices.buying')}>
          <PricingModeField form={form} name="buyPricingMode" />
          {visibility.buyRate && <PriceField form={form} priceName="buyRate" />}
        </TitledCard>
        {visibility.rateCharts && (
          <RowCard>
            <LinkRow
              icon="table-large"
              title={t('rateCharts.title')}
              subtitle={t('rateCharts.subtitle')}
              onPress={() => navigation.navigate('RateCharts')}
              testID="open-rate-charts"
            />
          </RowCard>
        )}
        {visibility.fatRate && (
          <TitledCard
            icon="water-percent"
            title={t(visibility.snfRate ? 'ledger.pricingModes.fatSnf' : 'ledger.pricingModes.fat')}
          >
            <PointRateFields form={form} milkType="mixed" hasSnfRate={visibility.snfRate} />
          </TitledCard>
        )}
        {visibility.snfFromClr && <SnfFromClrFields form={form} />}
        <MilkTypePrices form={form} visibility={visibility} />
      </ScrollContent>
    </Screen>
  );
}

export function PricesScreen(): ReactNode {
  const { t } = useTranslation();
  const defaultsQuery = usePriceDefaults();
  const customersQuery = useCustomers();
  if (defaultsQuery.data && customersQuery.data) {
    return <PriceDefaultsForm defaults={defaultsQuery.data} customers={customersQuery.data} />;
  }
  return (
    <Screen>
      <StackHeader title={t('prices.title')} subtitle={t('prices.subtitle')} />
      <QueryFallback
        query={defaultsQuery.data ? customersQuery : defaultsQuery}
        skeleton={<LoadingSkeleton cardHeights={[240, 240]} rowCount={2} />}
      />
    </Screen>
  );
}
