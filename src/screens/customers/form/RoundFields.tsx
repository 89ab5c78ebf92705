import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { PickerField } from '../../../components/forms/PickerField';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { MOVEMENT_BADGES, SHIFT_ICONS } from '../../../components/ledgerIcons';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  CUSTOMER_SHIFTS,
  CUSTOMER_TYPES,
  type CustomerType,
  getDefaultEntryKind,
  listCustomerShifts,
} from '../../../domain/customer';
import type { MilkType } from '../../../domain/milk';
import { getUsualDueDirection } from '../../../domain/reports/dues';
import { NO_ROUTE, type Route } from '../../../domain/route';
import { GAP } from '../../../styles/metrics';
import type { CustomerFormApi } from './customerFormSchema';

const MILK_TYPE_OPTIONS: MilkType[] = ['cow', 'buffalo', 'mixed'];

type FormProps = { form: CustomerFormApi };

function CustomerTypeField({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'type' });
  const options = CUSTOMER_TYPES.map(type => ({
    value: type,
    label: t(`ledger.customerTypes.${type}`),
    icon: MOVEMENT_BADGES[getDefaultEntryKind(type)].icon,
  }));

  function changeType(type: CustomerType): void {
    field.onChange(type);
    // An entered balance keeps its direction, so that changing the type moves no money.
    if (form.getValues('openingBalance') === '') {
      form.setValue('openingDirection', getUsualDueDirection(type), { shouldDirty: true });
    }
  }

  return (
    <FieldFrame
      label={t('customers.fields.type')}
      hint={t(`customers.form.typeHints.${field.value}`)}
    >
      <SegmentedControl
        label={t('customers.fields.type')}
        options={options}
        value={field.value}
        onChange={changeType}
        testID="type"
      />
    </FieldFrame>
  );
}

function RouteFields({ form: { control }, routes }: FormProps & { routes: Route[] }): ReactNode {
  const { t } = useTranslation();
  const shifts = listCustomerShifts({ shift: useWatch({ control, name: 'shift' }) });
  return (
    <View style={styles.routes}>
      {shifts.map(shift => {
        const routeOptions = routes
          .filter(route => route.shift === shift)
          .map(route => ({ value: route.id, label: route.name }));
        return (
          <PickerField
            key={shift}
            control={control}
            name={`${shift}Route`}
            label={t(`customers.fields.${shift}Route`)}
            options={[...routeOptions, { value: NO_ROUTE, label: t('ledger.noRoute') }]}
            style={styles.route}
          />
        );
      })}
    </View>
  );
}

function MilkTypesField({ form: { control } }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'milkTypes' });

  function toggleMilkType(toggledType: MilkType): void {
    const otherTypes = field.value.filter(milkType => milkType !== toggledType);
    field.onChange(field.value.includes(toggledType) ? otherTypes : [...otherTypes, toggledType]);
  }

  return (
    <FieldFrame label={t('ledger.milk')} issueMessage={fieldState.error?.message}>
      <ChipRow>
        {MILK_TYPE_OPTIONS.map(milkType => (
          <Chip
            key={milkType}
            label={t(`ledger.milkTypes.${milkType}`)}
            icon={field.value.includes(milkType) ? 'check' : 'plus'}
            isSelected={field.value.includes(milkType)}
            onPress={() => toggleMilkType(milkType)}
            testID={`milkTypes-${milkType}`}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

type Props = FormProps & { routes: Route[]; hasMilkTypes: boolean };

/** The fields that decide in which rounds the customer appears. */
export function RoundFields({ form, routes, hasMilkTypes }: Props): ReactNode {
  const { t } = useTranslation();
  const shiftOptions = CUSTOMER_SHIFTS.map(shift => ({
    value: shift,
    label: t(`ledger.shifts.${shift}`),
    icon: shift === 'both' ? undefined : SHIFT_ICONS[shift],
  }));
  return (
    <>
      <CustomerTypeField form={form} />
      <SegmentedField
        control={form.control}
        name="shift"
        label={t('ledger.shift')}
        options={shiftOptions}
      />
      <RouteFields form={form} routes={routes} />
      {hasMilkTypes && <MilkTypesField form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  routes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: GAP },
  route: { flexGrow: 1, flexBasis: 220 },
});
