import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CustomerAvatar } from '../../components/Badges';
import { RowCard } from '../../components/Card';
import { MoneyFigure } from '../../components/Figure';
import { HeroCard } from '../../components/HeroCard';
import { RowList } from '../../components/layout/RowList';
import { LinkRow, ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusMessage } from '../../components/states/StatusMessage';
import {
  type BatchExclusion,
  type BatchFilter,
  type BatchPreview,
  type BillDraft,
  sumDraftDues,
} from '../../domain/bills/billDraft';
import { isSamePeriod } from '../../domain/bills/billPeriods';
import { getDueTotal } from '../../domain/bills/statementSummary';
import type { DateRange } from '../../domain/dates';
import { formatRupees } from '../../domain/numberFormat';
import { formatDateRange, joinDetails } from '../../i18n/formatters';
import { GAP } from '../../styles/metrics';
import { DueTotalsRow } from './DueTotalsRow';

const SECTIONS = ['drafts', 'exclusions'] as const;
type Section = (typeof SECTIONS)[number];

type Props = { preview: BatchPreview; filter: BatchFilter };

function DraftRow({ draft, batchPeriod }: { draft: BillDraft; batchPeriod: DateRange }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customer, period } = draft;
  const total = getDueTotal(draft);
  return (
    <ListRow
      title={customer.name}
      subtitle={joinDetails(
        isSamePeriod(period, batchPeriod) ? t('ledger.milk') : formatDateRange(t, period),
        formatRupees(Math.abs(draft.figures.milkTotalPaise)),
      )}
      leading={<CustomerAvatar name={customer.name} />}
      trailing={
        <>
          <MoneyFigure paise={total.paise} />
          <AppText variant="caption" color="muted" align="right">
            {total.paise === 0 ? t('bills.statuses.paid') : t(`bills.lines.${total.label}`)}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('BillBuilder', { customerId: customer.id, period })}
      testID={`draft-${customer.number}`}
    />
  );
}

function ExclusionRow({
  customer,
  reason,
  period,
}: BatchExclusion & { period: DateRange }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={customer.name}
      subtitle={t(`bills.batch.reasons.${reason}`)}
      leading={<CustomerAvatar name={customer.name} />}
      onPress={() => navigation.navigate('BillBuilder', { customerId: customer.id, period })}
      testID={`exclusion-${customer.number}`}
    />
  );
}

function BatchSummary({ preview: { drafts, issuedCount, sentCount }, filter }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const periodText = formatDateRange(t, filter.period);
  if (drafts.length === 0 && issuedCount === 0) {
    return (
      <StatusMessage
        icon="calendar-remove-outline"
        title={t('bills.builder.emptyTitle')}
        message={t('bills.builder.emptyMessage', { period: periodText })}
      />
    );
  }
  return (
    <>
      {drafts.length > 0 && (
        <HeroCard>
          <DueTotalsRow totals={sumDraftDues(drafts)} />
          <AppText variant="label" color="onHero">
            {joinDetails(t('bills.batch.billCount', { count: drafts.length }), periodText)}
          </AppText>
        </HeroCard>
      )}
      {issuedCount > 0 && (
        <RowCard>
          <LinkRow
            icon="receipt-text-check-outline"
            tone="moneyIn"
            title={t('bills.batch.issuedCount', { count: issuedCount })}
            subtitle={t('bills.sendList.progress', { sentCount, billCount: issuedCount })}
            onPress={() => navigation.navigate('BillSendList', filter)}
            testID="open-send-list"
          />
        </RowCard>
      )}
    </>
  );
}

/** The totals, and under them the bills to make or the customers who are left out. */
export function BatchPreviewList({ preview, filter }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosenSection, setChosenSection] = useState<Section>('drafts');
  const options = SECTIONS.filter(value => preview[value].length > 0).map(value => ({
    value,
    label: joinDetails(t(`bills.batch.sections.${value}`), String(preview[value].length)),
  }));
  const section = options.length === 1 ? options[0].value : chosenSection;
  const header = (
    <View style={styles.header}>
      <BatchSummary preview={preview} filter={filter} />
      {options.length === 1 && <SectionTitle title={options[0].label} />}
      {options.length > 1 && (
        <SegmentedControl
          label={t('bills.title')}
          options={options}
          value={section}
          onChange={setChosenSection}
          testID="batch"
        />
      )}
    </View>
  );
  return (
    <RowList<BillDraft | BatchExclusion>
      data={preview[section]}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        'reason' in item ? (
          <ExclusionRow {...item} period={filter.period} />
        ) : (
          <DraftRow draft={item} batchPeriod={filter.period} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: GAP, paddingBottom: 4 } });
