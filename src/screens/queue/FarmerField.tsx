import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { KeypadInput } from '../../components/keypad/KeypadInput';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { StatusTag } from '../../components/StatusTag';
import type { Customer } from '../../domain/customer';
import type { MilkType } from '../../domain/milk';
import { type FarmerQueue, sumRecordedCentilitres } from '../../domain/queue';
import { formatLitres } from '../../i18n/formatters';
import { CONTROL_HEIGHT, GAP } from '../../styles/metrics';
import type { QueueEntry } from './useQueueEntry';

type FarmerNameProps = { queue: FarmerQueue; farmer: Customer; milkType: MilkType };

/** Large, because a mistyped number pays the wrong person. */
function FarmerName({ queue, farmer, milkType }: FarmerNameProps): ReactNode {
  const { t } = useTranslation();
  const recordedCentilitres = sumRecordedCentilitres(queue, farmer, milkType);
  return (
    <>
      <AppText variant="title" color="primary" numberOfLines={2} testID="farmer-name">
        {farmer.name}
      </AppText>
      <View style={styles.tags}>
        {milkType !== 'mixed' && (
          <StatusTag label={t(`ledger.milkTypes.${milkType}`)} tone="primary" />
        )}
        {recordedCentilitres > 0 && (
          <StatusTag
            label={t('queue.alreadyRecorded', { litres: formatLitres(t, recordedCentilitres) })}
            tone="warning"
          />
        )}
      </View>
    </>
  );
}

export function FarmerField({
  queue,
  entry,
}: {
  queue: FarmerQueue;
  entry: QueueEntry;
}): ReactNode {
  const { t } = useTranslation();
  const focusField = useKeypad(keypad => keypad.focusField);
  const isActive = useKeypad(keypad => keypad.activeFieldId === 'number');
  const { numberText, farmer, milkType } = entry;
  const isIncomplete =
    numberText === '' ||
    (isActive && queue.farmers.some(({ number }) => String(number).startsWith(numberText)));
  const isUnknown = !farmer && !isIncomplete;
  return (
    <View style={styles.row}>
      <FieldFrame label={t('queue.number')} style={styles.number}>
        <KeypadInput
          fieldId="number"
          hasError={isUnknown}
          label={t('queue.number')}
          onChangeText={entry.changeNumber}
          onNext={() => focusField('quantity')}
          size={numberText.length > 3 ? 'small' : 'large'}
          value={numberText}
        />
      </FieldFrame>
      <View aria-live="polite" style={styles.farmer}>
        {farmer ? (
          <FarmerName queue={queue} farmer={farmer} milkType={milkType} />
        ) : (
          <AppText color={isUnknown ? 'error' : 'muted'}>
            {t(isUnknown ? 'queue.unknownNumber' : 'queue.typeNumber')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: GAP },
  number: { width: 80 },
  farmer: { flex: 1, justifyContent: 'center', minHeight: CONTROL_HEIGHT },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
