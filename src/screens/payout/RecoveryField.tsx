import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KeypadInput } from '../../components/keypad/KeypadInput';
import type { PendingPayout } from '../../domain/bills/payout';
import { formatRupees } from '../../domain/numberFormat';
import { CONTROL_RADIUS, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { scaleTextWidth } from '../../styles/typography';
import { getRecoveryFieldId, type RecoveryForm } from './useRecoveries';

type Props = {
  payout: PendingPayout;
  /** The advance that is left after the typed recovery. */
  remainingPaise: number;
  form: RecoveryForm;
  onNext?: () => void;
};

/** How much of a farmer's advance this payout recovers. */
export function RecoveryField({ payout, remainingPaise, form, onNext }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, errorText } = form.getField(payout);
  const hasError = errorText !== undefined;
  return (
    <View style={styles.panel}>
      <AppText variant="captionStrong" color="warning">
        {t('payout.recover', { amount: formatRupees(payout.basis.advancePaise) })}
      </AppText>
      <View style={styles.row}>
        <AppText
          aria-live="polite"
          variant="caption"
          color={hasError ? 'error' : 'muted'}
          style={styles.caption}
        >
          {errorText ?? t('payout.remaining', { amount: formatRupees(remainingPaise) })}
        </AppText>
        <KeypadInput
          fieldId={getRecoveryFieldId(payout)}
          hasError={hasError}
          label={t('payout.recoverFrom', { name: payout.customer.name })}
          onChangeText={typedText => form.setText(payout, typedText)}
          onNext={onNext}
          placeholder="₹"
          size="small"
          style={styles.input}
          value={text}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    gap: 4,
    marginTop: 6,
    padding: 10,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.warningSoft,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  caption: { flexGrow: 1, flexBasis: scaleTextWidth(108) },
  input: {
    width: scaleTextWidth(108),
    minHeight: TOUCH_TARGET_SIZE,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    textAlign: 'right',
  },
}));
