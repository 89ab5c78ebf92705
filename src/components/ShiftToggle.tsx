import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Shift, SHIFTS } from '../domain/milk';
import { SHIFT_ICONS } from './ledgerIcons';
import { SegmentedControl } from './SegmentedControl';

type Props = { value: Shift; onChange: (shift: Shift) => void; testID: string };

export function ShiftToggle({ value, onChange, testID }: Props): ReactNode {
  const { t } = useTranslation();
  const options = SHIFTS.map(shift => ({
    value: shift,
    label: t(`ledger.shifts.${shift}`),
    icon: SHIFT_ICONS[shift],
  }));
  return (
    <SegmentedControl
      label={t('ledger.shift')}
      options={options}
      value={value}
      onChange={onChange}
      testID={testID}
    />
  );
}
