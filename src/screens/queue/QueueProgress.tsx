import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { InlineNotice } from '../../components/InlineNotice';
import { SectionTitle } from '../../components/SectionTitle';
import type { Customer } from '../../domain/customer';
import type { FarmerQueue } from '../../domain/rounds/queue';
import { joinDetails } from '../../i18n/formatters';
import { QueueTotalsCard } from './QueueTotalsCard';

const MAX_CHIP_COUNT = 12;

type Props = {
  queue: FarmerQueue;
  onSelectFarmer: (farmer: Customer) => void;
  onShowAll: () => void;
};

function PendingFarmers({ queue, onSelectFarmer, onShowAll }: Props): ReactNode {
  const { t } = useTranslation();
  const { pendingFarmers, entries } = queue;
  if (pendingFarmers.length === 0) {
    return (
      entries.length > 0 && (
        <InlineNotice icon="check-circle-outline" message={t('queue.allRecorded')} tone="moneyIn" />
      )
    );
  }
  return (
    <View>
      <SectionTitle
        title={joinDetails(t('queue.pending'), String(pendingFarmers.length))}
        action={{ label: t('reports.dues.seeAll'), onPress: onShowAll }}
      />
      <ChipRow>
        {pendingFarmers.slice(0, MAX_CHIP_COUNT).map(farmer => (
          <Chip
            key={farmer.id}
            label={joinDetails(String(farmer.number), farmer.name)}
            onPress={() => onSelectFarmer(farmer)}
            testID={`pending-farmer-${farmer.number}`}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** Memoized, so that a key press does not render its totals and chips. */
export const QueueProgress = memo(function QueueProgressSections(props: Props): ReactNode {
  return (
    <>
      <QueueTotalsCard totals={props.queue.totals} />
      <PendingFarmers {...props} />
    </>
  );
});
