import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/buttons/AppButton';
import { Touchable } from '../../components/buttons/Touchable';
import { LitreFigure } from '../../components/Figure';
import { formatRupees } from '../../domain/numberFormat';
import type { BulkRowState } from '../../domain/rounds/bulkRow';
import { type BulkSummary, summarizeBulkRows } from '../../domain/rounds/bulkSummary';
import type { RoundKey } from '../../domain/rounds/round';
import { joinDetails } from '../../i18n/formatters';
import { GAP, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import type { BulkStore } from './bulkStore';
import { useSaveRound } from './useSaveRound';

function describeSummary(t: TFunction, summary: BulkSummary): string {
  const { entryCount, amountPaise, zeroedCount } = summary;
  if (entryCount > 0) {
    return joinDetails(
      t('ledger.entryCount', { count: entryCount }),
      amountPaise !== null && formatRupees(amountPaise),
    );
  }
  return zeroedCount > 0
    ? t('bulkEntry.zeroedCount', { count: zeroedCount })
    : t('bulkEntry.noChanges');
}

type Props = {
  store: BulkStore;
  round: RoundKey;
  onInvalidRowPress: (state: BulkRowState) => void;
};

/** Sums every row that Save all writes, including those that a filter hides. */
export function BulkFooter({ store, round, onInvalidRowPress }: Props): ReactNode {
  const { t } = useTranslation();
  const statesByRowKey = useStore(store, state => state.statesByRowKey);
  const { saveRound, isSaving } = useSaveRound(store, round);
  const summary = summarizeBulkRows(Object.values(statesByRowKey));
  const { entryCount, zeroedCount, invalidStates } = summary;
  const litres = <LitreFigure centilitres={summary.quantityCentilitres} size="medium" />;
  return (
    <View style={styles.footer} testID="bulk-footer">
      {invalidStates.length > 0 ? (
        <Touchable
          onPress={() => onInvalidRowPress(invalidStates[0])}
          style={styles.summary}
          testID="show-invalid-row"
        >
          {litres}
          <AppText variant="captionStrong" color="error" style={styles.link}>
            {t('bulkEntry.invalidCount', { count: invalidStates.length })}
          </AppText>
        </Touchable>
      ) : (
        <View accessible style={styles.summary} testID="bulk-summary">
          {litres}
          <AppText variant="caption" color="muted">
            {describeSummary(t, summary)}
          </AppText>
        </View>
      )}
      <AppButton
        label={t('bulkEntry.saveAll')}
        onPress={() => saveRound(summary)}
        isDisabled={invalidStates.length > 0 || entryCount + zeroedCount === 0}
        isLoading={isSaving}
        style={styles.button}
        testID="save-all"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  summary: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  link: { textDecorationLine: 'underline' },
  button: { flex: 1 },
});
