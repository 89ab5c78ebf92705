import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KeypadInput } from '../../components/keypad/KeypadInput';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusTag } from '../../components/StatusTag';
import type { Customer } from '../../domain/customer';
import type { MilkType } from '../../domain/milk';
import { type FarmerQueue, sumRecordedCentilitres } from '../../domain/rounds/queue';
import { formatLitres } from '../../i18n/formatters';
import { CARD_RADIUS, GAP, SCREEN_MARGIN, SHEET_RADIUS } from '../../styles/metrics';
import type { QueueEntry } from './useQueueEntry';

/** A longer name takes a smaller font, to fit two lines of a small screen. */
const MAX_TITLE_NAME_LENGTH = 20;

type FarmerNameProps = { queue: FarmerQueue; farmer: Customer; milkType: MilkType };

/** Large, because a mistyped number pays the wrong person. */
function FarmerName({ queue, farmer, milkType }: FarmerNameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const recordedCentilitres = sumRecordedCentilitres(queue, farmer, milkType);
  return (
    <>
      <AppText
        variant={farmer.name.length > MAX_TITLE_NAME_LENGTH ? 'subheading' : 'title'}
        color="onHero"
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

function NumberPrompt({ queue }: { queue: FarmerQueue }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const doneCount = queue.totals.farmerCount;
  const dueCount = doneCount + queue.pendingFarmers.length;
  return (
    <View style={styles.prompt}>
      <AppText variant="captionStrong" color="onHero">
        {t('queue.typeNumber')}
      </AppText>
      <View style={styles.progress}>
        <View style={styles.fill}>
          <ProgressBar
            isOnHero
            label={`${doneCount} ${t('today.progress', { count: dueCount })}`}
            completedCount={doneCount}
            totalCount={dueCount}
          />
        </View>
        <AppText
          aria-hidden
          variant="tag"
          color="heroCaption"
        >{`${doneCount}/${dueCount}`}</AppText>
      </View>
    </View>
  );
}

type Props = { queue: FarmerQueue; entry: QueueEntry };

export function FarmerField({ queue, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const focusField = useKeypad(keypad => keypad.focusField);
  const isActive = useKeypad(keypad => keypad.activeFieldId === 'number');
  const { numberText, farmer, milkType } = entry;
  const isIncomplete =
    numberText === '' ||
    (isActive && queue.farmers.some(({ number }) => String(number).startsWith(numberText)));
  const isUnknown = !farmer && !isIncomplete;
  return (
    <View style={styles.card}>
      <View style={[styles.numberFrame, isActive && styles.activeNumberFrame]}>
        <KeypadInput
          fieldId="number"
          hasError={isUnknown}
          label={t('queue.number')}
          onChangeText={entry.changeNumber}
          onNext={() => focusField('quantity')}
          placeholder="–"
          size={numberText.length > 3 ? 'small' : 'large'}
          style={styles.number}
          value={numberText}
        />
        <View aria-hidden style={styles.numberLabel}>
          <AppText variant="tag" color="muted" align="center" allowFontScaling={false}>
            {t('queue.number')}
          </AppText>
        </View>
      </View>
      <View aria-live="polite" style={styles.fill}>
        {farmer && <FarmerName queue={queue} farmer={farmer} milkType={milkType} />}
        {!farmer && isIncomplete && <NumberPrompt queue={queue} />}
        {isUnknown && (
          <AppText variant="label" color="heroAccent">
            {t('queue.unknownNumber')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    padding: 6,
    paddingRight: GAP,
    borderRadius: SHEET_RADIUS,
    backgroundColor: colors.hero,
  },
  numberFrame: { borderRadius: CARD_RADIUS, borderWidth: 2, borderColor: colors.hero },
  // The field's own focus border has the colour of the card.
  activeNumberFrame: { borderColor: colors.heroAccent },
  number: { width: 76, minHeight: 60, paddingHorizontal: 0, paddingTop: 16, textAlign: 'center' },
  numberLabel: { position: 'absolute', top: 5, left: 0, right: 0, pointerEvents: 'none' },
  fill: { flex: 1 },
  prompt: { gap: 4 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
}));
