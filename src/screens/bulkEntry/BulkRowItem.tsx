import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { LitreFigure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StatusTag } from '../../components/StatusTag';
import { sumBy } from '../../domain/arithmetic';
import { formatRupees } from '../../domain/numberFormat';
import { type BulkRow, type BulkRowState, isRowEditable } from '../../domain/rounds/bulkRow';
import { joinDetails } from '../../i18n/formatters';
import { ROW_HEIGHT } from '../../styles/metrics';
import { scaleTextWidth } from '../../styles/typography';
import { type FieldHandlers, QuantityInput, RateInput, ReadingInputs } from './BulkRowInputs';
import { describeRow, findMilkTypeLabel, findRowTag } from './bulkRowText';
import type { BulkStore } from './bulkStore';

/** With less room than this for the name, the inputs move to a line of their own. */
const MIN_TEXT_WIDTH = 112;

/** The read-only sum of several saved entries, which opens them. */
function EntrySumRow({ row }: { row: BulkRow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customer, entries } = row;
  const [{ date }] = entries;
  return (
    <ListRow
      title={customer.name}
      subtitle={joinDetails(
        formatRupees(sumBy(entries, entry => entry.amountPaise)),
        t('ledger.entryCount', { count: entries.length }),
        findMilkTypeLabel(t, row),
      )}
      tag={<StatusTag label={t('bulkEntry.filters.saved')} tone="moneyIn" />}
      trailing={
        <View style={styles.sum}>
          <LitreFigure
            centilitres={sumBy(entries, entry => entry.quantityCentilitres)}
            size="medium"
          />
          <Icon name="chevron-right" color="muted" />
        </View>
      }
      onPress={() => navigation.navigate('CustomerDay', { customerId: customer.id, date })}
      testID={`row-${row.key}`}
    />
  );
}

function RowText({ state }: { state: BulkRowState }): ReactNode {
  const { t } = useTranslation();
  const tag = findRowTag(t, state);
  return (
    <View accessible style={styles.text}>
      <AppText variant="bodyStrong" numberOfLines={3}>
        {state.row.customer.name}
      </AppText>
      <View style={styles.details}>
        <AppText
          variant="caption"
          color={state.change === 'invalid' ? 'error' : 'muted'}
          style={styles.caption}
        >
          {joinDetails(describeRow(t, state), findMilkTypeLabel(t, state.row))}
        </AppText>
        {tag && <StatusTag {...tag} />}
      </View>
    </View>
  );
}

type Props = { store: BulkStore; rowKey: string; handlers: FieldHandlers; hasLabels: boolean };

export const BulkRowItem = memo(function BulkRowContent({
  store,
  rowKey,
  handlers,
  hasLabels,
}: Props): ReactNode {
  const state = useStore(store, ({ statesByRowKey }) => statesByRowKey[rowKey]);
  if (!isRowEditable(state.row)) {
    return <EntrySumRow row={state.row} />;
  }
  return (
    <View style={styles.row} testID={`row-${rowKey}`}>
      <RowText state={state} />
      {state.input.readingFields.length === 0 ? (
        <QuantityInput state={state} handlers={handlers} />
      ) : (
        <ReadingInputs state={state} handlers={handlers} hasLabels={hasLabels} />
      )}
      {state.hasRateField && <RateInput state={state} handlers={handlers} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    minHeight: ROW_HEIGHT,
    paddingVertical: 8,
  },
  text: { flexGrow: 1, flexBasis: scaleTextWidth(MIN_TEXT_WIDTH) },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  caption: { flexShrink: 1 },
  sum: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
