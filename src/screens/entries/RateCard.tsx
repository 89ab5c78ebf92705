import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/buttons/IconAction';
import { MoneyFigure } from '../../components/Figure';
import { KeypadInput } from '../../components/keypad/KeypadInput';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { formatExactAmount } from '../../domain/numberFormat';
import { describeInputError } from '../../i18n/errorMessages';
import { joinDetails } from '../../i18n/formatters';
import { TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { scaleTextWidth } from '../../styles/typography';
import { describeMissingRate, describeRateSource } from './rateText';
import { ResultCard } from './ResultCard';
import type { EntryForm } from './useEntryForm';
import { useFieldErrors } from './useFieldErrors';

type Props = { form: EntryForm; isNewEntry: boolean; onSubmit: () => void };

function RateCaption({ form, isNewEntry }: Omit<Props, 'onSubmit'>): ReactNode {
  const { t } = useTranslation();
  const errorCode = useFieldErrors(form)('rate');
  if (errorCode) {
    return (
      <AppText aria-live="polite" variant="caption" color="error">
        {describeInputError(t, errorCode)}
      </AppText>
    );
  }
  if (form.input.isTypedRateRequired) {
    return (
      <AppText aria-live="polite" variant="captionStrong" color="warning">
        {describeMissingRate(t, form.rules.basis, isNewEntry)}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="muted" testID="rate-source">
      {joinDetails(t('entries.rate.label'), describeRateSource(t, form))}
    </AppText>
  );
}

/** Shows the calculated rate until the owner types another. */
function RateField({ form, onSubmit }: Omit<Props, 'isNewEntry'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control: form.control, name: 'rate' });
  const isActive = useKeypad(keypad => keypad.activeFieldId === 'rate');
  const findErrorCode = useFieldErrors(form);
  const { calculatedRatePaise } = form.input;
  const calculatedText = calculatedRatePaise === null ? '' : formatExactAmount(calculatedRatePaise);
  const isTyped = field.value !== '';
  return (
    <View style={styles.field}>
      <KeypadInput
        fieldId="rate"
        hasError={findErrorCode('rate') !== null}
        label={t('entries.rate.label')}
        onChangeText={field.onChange}
        onSubmit={onSubmit}
        placeholder={calculatedText || '₹'}
        style={styles.input}
        value={isTyped || isActive ? field.value : calculatedText}
      />
      {isTyped && calculatedRatePaise !== null && (
        <IconAction
          icon="restore"
          label={t('entries.rate.reset')}
          onPress={() => field.onChange('')}
          testID="reset-rate"
        />
      )}
    </View>
  );
}

/** The rate with its working, and the live amount. */
export function RateCard({ form, isNewEntry, onSubmit }: Props): ReactNode {
  const styles = useStyles();
  const { amountPaise, isTypedRateRequired } = form.input;
  return (
    <ResultCard tone={isTypedRateRequired ? 'warning' : 'primary'}>
      <RateCaption form={form} isNewEntry={isNewEntry} />
      <View style={styles.row}>
        <RateField form={form} onSubmit={onSubmit} />
        <MoneyFigure
          isExact
          color={amountPaise === null ? 'muted' : 'primary'}
          paise={amountPaise ?? 0}
          size="large"
          testID="entry-amount"
        />
      </View>
    </ResultCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  field: { flexGrow: 1, flexDirection: 'row' },
  input: {
    width: scaleTextWidth(104),
    minHeight: TOUCH_TARGET_SIZE,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
}));
