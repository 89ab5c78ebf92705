import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/forms/DateField';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { MOVEMENT_BADGES } from '../../components/ledgerIcons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { listSuggestedLabels } from '../../domain/adjustmentLabels';
import type { CustomerType } from '../../domain/customer';
import { type Adjustment, ADJUSTMENT_KINDS } from '../../domain/records';
import type { AdjustmentFormState } from './useAdjustmentForm';

const STANDARD_LABEL_KEYS = {
  buyer: { charge: ['ghee', 'paneer', 'curd'], credit: ['discount'] },
  seller: { charge: ['cattleFeed', 'ghee'], credit: ['bonus'] },
} as const;

type KindProps = { form: AdjustmentFormState; customerType: CustomerType };
type LabelProps = KindProps & { recentAdjustments: Adjustment[] };

function KindToggle({ form, customerType }: KindProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'kind' });
  const options = ADJUSTMENT_KINDS.map(value => ({
    value,
    label: t(`entries.adjustment.kinds.${customerType}.${value}`),
    icon: MOVEMENT_BADGES[value].icon,
  }));
  return (
    <SegmentedControl
      label={t('entries.adjustment.title')}
      options={options}
      value={field.value}
      onChange={field.onChange}
      testID="kind"
    />
  );
}

function LabelField({ form, customerType, recentAdjustments }: LabelProps): ReactNode {
  const { t } = useTranslation();
  const focusField = useKeypad(keypad => keypad.focusField);
  const { control, setValue } = form;
  const [kind, currentLabel] = useWatch({ control, name: ['kind', 'label'] });
  const suggestedLabels = listSuggestedLabels(
    recentAdjustments.filter(recent => recent.kind === kind).map(recent => recent.label),
    STANDARD_LABEL_KEYS[customerType][kind].map(key => t(`entries.adjustment.labels.${key}`)),
  );

  function selectLabel(label: string): void {
    setValue('label', label, { shouldDirty: true, shouldValidate: true });
    focusField('amount');
  }

  return (
    <View style={styles.label}>
      <TextField
        control={control}
        name="label"
        label={t('entries.adjustment.label')}
        onSubmitEditing={() => focusField('amount')}
        returnKeyType="next"
      />
      <ChipRow>
        {suggestedLabels.map((label, labelIndex) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === currentLabel}
            onPress={() => selectLabel(label)}
            testID={`suggested-label-${labelIndex}`}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function AdjustmentFields({
  form,
  customerType,
  recentAdjustments,
  onSubmit,
}: LabelProps & { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <KindToggle form={form} customerType={customerType} />
      <LabelField form={form} customerType={customerType} recentAdjustments={recentAdjustments} />
      <View style={styles.row}>
        <NumberField
          control={control}
          name="amount"
          label={t('ledger.amount')}
          onSubmit={onSubmit}
          placeholder="₹"
          style={styles.column}
        />
        <DateField control={control} name="date" label={t('calendar.date')} style={styles.column} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: { gap: 4 },
  row: { flexDirection: 'row', gap: 8 },
  column: { flex: 1 },
});
