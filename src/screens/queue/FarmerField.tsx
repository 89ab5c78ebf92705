import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KeypadInput } from '../../components/keypad/KeypadInput';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { StatusTag } from '../../components/StatusTag';
import type { Customer } from '../../domain/customer';
import type { MilkType } from '../../domain/milk';
import { type FarmerQueue, sumRecordedCentilitres } from '../../domain/queue';
import { formatLitres } from '../../i18n/formatters';
import { GAP, SCREEN_MARGIN } from '../../styles/metrics';
import type { QueueEntry } from './useQueueEntry';

/** A longer name takes a smaller font, to fit two lines of a small screen. */
const MAX_TITLE_NAME_LENGTH = 22;

type FarmerNameProps = { queue: FarmerQueue; farmer: Customer; milkType: MilkType };

/** Large, because a mistyped number pays the wrong person. */
function FarmerName({ queue, farmer, milkType }: FarmerNameProps): ReactNode {
  const { t } = useTranslation();
  const recordedCentilitres = sumRecordedCentilitres(queue, farmer, milkType);
  return (
    <>
      <AppText
        variant={farmer.name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
        color="primary"
        numberOfLines={2}
        testID="farmer-name"
      >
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
      <KeypadInput
        fieldId="number"
        hasError={isUnknown}
        label={t('queue.number')}
        onChangeText={entry.changeNumber}
        onNext={() => focusField('quantity')}
        size={numberText.length > 3 ? 'small' : 'large'}
        style={styles.number}
        value={numberText}
      />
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  number: { width: 80 },
  farmer: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
