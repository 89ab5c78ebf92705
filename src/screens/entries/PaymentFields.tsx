import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/forms/DateField';
import { NumberField } from '../../components/forms/NumberField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { TextField } from '../../components/forms/TextField';
import { MOVEMENT_BADGES } from '../../components/ledgerIcons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { findSettlementPaise } from '../../domain/balanceProjection';
import { parseAmountPaise } from '../../domain/inputParsers';
import { formatRupees, toAmountText } from '../../domain/numberFormat';
import { PAYMENT_DIRECTIONS, PAYMENT_MODES } from '../../domain/records';
import { useBusiness } from '../../hooks/ledgerQueries';
import { UpiQrChip } from './UpiQrChip';
import type { PaymentFormState } from './usePaymentForm';

const MODE_ICONS = { cash: 'cash', upi: 'cellphone', other: 'bank-outline' } as const;
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

type FormProps = { form: PaymentFormState };
type Props = FormProps & { baseReceivablePaise: number };

function DirectionToggle({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'direction' });
  const options = PAYMENT_DIRECTIONS.map(value => ({
    value,
    label: t(`entries.payment.directions.${value}`),
    icon: MOVEMENT_BADGES[value].icon,
  }));
  return (
    <SegmentedControl
      label={t('entries.payment.title')}
      options={options}
      value={field.value}
      onChange={field.onChange}
      testID="direction"
    />
  );
}

function AmountShortcuts({ form, baseReceivablePaise }: Props): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness().data;
  const { control, setValue } = form;
  const [amountText, direction] = useWatch({ control, name: ['amount', 'direction'] });
  const amount = parseAmountPaise(amountText);
  const duePaise = findSettlementPaise(baseReceivablePaise, direction);

  function fillFullDue(): void {
    setValue('amount', toAmountText(duePaise), SET_VALUE_OPTIONS);
  }

  function prepareUpiPayment(): void {
    setValue('mode', 'upi', SET_VALUE_OPTIONS);
    if (amountText === '' && duePaise !== null) {
      fillFullDue();
    }
  }

  return (
    <ChipRow>
      {duePaise !== null && (
        <Chip
          icon="check-all"
          label={t('entries.payment.fullDue', { amount: formatRupees(duePaise) })}
          onPress={fillFullDue}
          testID="full-due"
        />
      )}
      {direction === 'received' && business?.upiId ? (
        <UpiQrChip
          upiId={business.upiId}
          payeeName={business.name}
          amountPaise={amount.success ? amount.value : null}
          onOpen={prepareUpiPayment}
        />
      ) : null}
    </ChipRow>
  );
}

function ModeField({ form: { control } }: FormProps): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness().data;
  const [mode, direction] = useWatch({ control, name: ['mode', 'direction'] });
  const isUpiIdMissing = mode === 'upi' && direction === 'received' && !business?.upiId;
  const options = PAYMENT_MODES.map(value => ({
    value,
    label: t(`ledger.paymentModes.${value}`),
    icon: MODE_ICONS[value],
  }));
  return (
    <SegmentedField
      control={control}
      name="mode"
      label={t('entries.payment.mode')}
      hint={isUpiIdMissing ? t('entries.payment.upiIdMissing') : undefined}
      options={options}
    />
  );
}

export function PaymentFields({
  form,
  baseReceivablePaise,
  onSubmit,
}: Props & { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <DirectionToggle form={form} />
      <View style={styles.amount}>
        <NumberField
          control={control}
          name="amount"
          label={t('ledger.amount')}
          autoFocus
          onSubmit={onSubmit}
          placeholder="₹"
          size="large"
        />
        <AmountShortcuts form={form} baseReceivablePaise={baseReceivablePaise} />
      </View>
      <ModeField form={form} />
      <View style={styles.row}>
        <DateField control={control} name="date" label={t('calendar.date')} style={styles.column} />
        <TextField
          control={control}
          name="note"
          label={t('entries.payment.note')}
          isOptional
          style={styles.column}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  column: { flexGrow: 1, flexBasis: 150 },
});
