import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { InlineNotice } from '../../components/InlineNotice';
import { RecordRow } from '../../components/RecordRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { Customer } from '../../domain/customer';
import type { FarmerQueue } from '../../domain/queue';
import { joinDetails } from '../../i18n/formatters';

const MAX_CHIP_COUNT = 12;
const LATEST_ENTRY_COUNT = 5;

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
        action={{ label: t('queue.showAll'), onPress: onShowAll }}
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

function LatestEntries({ queue: { entries, farmers } }: Pick<Props, 'queue'>): ReactNode {
  const { t } = useTranslation();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('queue.latestEntries')} />
      <RowCard>
        {entries.slice(0, LATEST_ENTRY_COUNT).map(entry => (
          <RecordRow
            key={entry.id}
            record={{ ...entry, recordType: 'milkEntry' }}
            customerName={farmers.find(farmer => farmer.id === entry.customerId)?.name}
          />
        ))}
      </RowCard>
    </>
  );
}

/** Memoized, so that a key press does not render its chips and rows. */
export const QueueProgress = memo(function QueueProgressSections(props: Props): ReactNode {
  return (
    <>
      <PendingFarmers {...props} />
      <LatestEntries queue={props.queue} />
    </>
  );
});
