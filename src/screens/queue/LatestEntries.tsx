import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { RecordRow } from '../../components/RecordRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { FarmerQueue } from '../../domain/rounds/queue';

const LATEST_ENTRY_COUNT = 5;

export function LatestEntries({ queue: { entries, farmers } }: { queue: FarmerQueue }): ReactNode {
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
