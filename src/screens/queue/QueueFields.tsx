import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useKeypad } from '../../components/keypad/KeypadProvider';
import { SegmentedControl } from '../../components/SegmentedControl';
import { listCustomerMilkTypes } from '../../domain/customer';
import type { MeasurementField } from '../../domain/entryInput';
import { formatReading } from '../../domain/numberFormat';
import { findOutliers, type OutlierMedians } from '../../domain/rounds/outliers';
import type { FarmerQueue } from '../../domain/rounds/queue';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { formatLitres } from '../../i18n/formatters';
import { MeasurementFields } from '../entries/MeasurementFields';
import type { QueueEntry } from './useQueueEntry';

type Props = { queue: FarmerQueue; entry: QueueEntry };

function useOutliers(
  { date }: FarmerQueue,
  { farmer, milkType, form }: QueueEntry,
): OutlierMedians {
  const activeFieldId = useKeypad(keypad => keypad.activeFieldId);
  const { data: purchases = [] } = useLedgerQuery(
    ['recentPurchases', farmer?.id, date],
    async services => (farmer ? services.queue.listRecentPurchases(farmer.id, date) : []),
  );
  const recentEntries = purchases.filter(purchase => purchase.milkType === milkType);
  return findOutliers({ input: form.input, text: form.text, activeFieldId, recentEntries });
}

function MilkTypeToggle({ queue, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const { farmer, milkType, changeMilkType } = entry;
  const milkTypes = farmer ? listCustomerMilkTypes(farmer, queue.priceBook.hasMilkTypes) : [];
  if (milkTypes.length < 2) {
    return null;
  }
  return (
    <SegmentedControl
      label={t('ledger.milk')}
      options={milkTypes.map(value => ({ value, label: t(`ledger.milkTypes.${value}`) }))}
      value={milkType}
      onChange={changeMilkType}
      testID="milkType"
    />
  );
}

export function QueueFields({ queue, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const outlierMedians = useOutliers(queue, entry);

  function describeOutlier(field: MeasurementField): string | null {
    const median = outlierMedians[field];
    if (median === undefined) {
      return null;
    }
    const value = field === 'quantity' ? formatLitres(t, median) : formatReading(median);
    return t('queue.usually', { value });
  }

  return (
    <>
      <MeasurementFields
        form={entry.form}
        onSubmit={entry.submitEntry}
        findWarning={describeOutlier}
      />
      <MilkTypeToggle queue={queue} entry={entry} />
    </>
  );
}
