import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { DUE_DIRECTIONS, type DueDirection } from '../../domain/reports/dues';

type Props = { value: DueDirection; onChange: (direction: DueDirection) => void };

export function DueDirectionToggle({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = DUE_DIRECTIONS.map(direction => ({
    value: direction,
    label: t(`ledger.balance.${direction}`),
  }));
  return (
    <SegmentedControl
      label={t('reports.dues.title')}
      options={options}
      value={value}
      onChange={onChange}
      testID="due-direction"
    />
  );
}
