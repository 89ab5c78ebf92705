import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { formatRupees } from '../../domain/numberFormat';
import { formatLitres, joinDetails } from '../../i18n/formatters';
import { ResultCard } from '../entries/ResultCard';
import { SendSlipAction } from '../entries/SendSlipAction';
import type { QueueSave } from './useQueueEntry';

type Props = { save: QueueSave; onUndo: (save: QueueSave) => void };

/** Stands in for the undo toast, which would cover the keypad. */
export function LastSaveCard({ save, onUndo }: Props): ReactNode {
  const { t } = useTranslation();
  const { farmer, entry } = save;
  const litres = formatLitres(t, entry.quantityCentilitres);
  return (
    <ResultCard tone="moneyIn">
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.text} testID="last-save">
          <AppText variant="captionStrong" color="moneyIn" numberOfLines={3}>
            {t('queue.saved', { name: farmer.name })}
          </AppText>
          <AppText variant="subheading">
            {joinDetails(litres, formatRupees(entry.amountPaise))}
          </AppText>
        </View>
        <View style={styles.row}>
          <Chip label={t('common.undo')} onPress={() => onUndo(save)} testID="undo-save" />
          <SendSlipAction customer={farmer} entry={entry} />
        </View>
      </View>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexBasis: 132 },
});
