import { useEffect } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useSchemaForm } from '../../components/forms/useSchemaForm';
import {
  clampPeriod,
  getPresetPeriod,
  isSamePeriod,
  PERIOD_PRESETS,
  type PeriodPreset,
} from '../../domain/bills/billPeriods';
import type { DateRange, LedgerDate } from '../../domain/dates';
import { ledgerDateSchema } from '../../domain/schemas';
import { useToday } from '../../hooks/useToday';

const periodFormSchema = v.object({
  choice: v.picklist([...PERIOD_PRESETS, 'custom']),
  fromDate: ledgerDateSchema,
  toDate: ledgerDateSchema,
});
type PeriodValues = v.InferOutput<typeof periodFormSchema>;

export type PeriodChoice = PeriodPreset | 'custom';

export type PeriodForm = {
  control: Control<PeriodValues>;
  choice: PeriodChoice;
  /** Always a period that can be billed. */
  period: DateRange;
  selectChoice: (choice: PeriodChoice) => void;
  selectPeriod: (period: DateRange) => void;
};

/** The other presets' chips start off screen, so those periods open as dates. */
const MONTH_PRESETS: PeriodPreset[] = ['lastMonth', 'thisMonth'];

function toPeriodValues(requestedPeriod: DateRange, today: LedgerDate): PeriodValues {
  const period = clampPeriod(requestedPeriod, today);
  const preset = MONTH_PRESETS.find(name => isSamePeriod(getPresetPeriod(name, today), period));
  return { ...period, choice: preset ?? 'custom' };
}

/** `initialPeriod` defaults to last month. */
export function usePeriodForm(initialPeriod?: DateRange): PeriodForm {
  const today = useToday();
  const { control, reset, setValue } = useSchemaForm(
    periodFormSchema,
    toPeriodValues(initialPeriod ?? getPresetPeriod('lastMonth', today), today),
  );
  const [choice, fromDate, toDate] = useWatch({ control, name: ['choice', 'fromDate', 'toDate'] });
  const period = clampPeriod({ fromDate, toDate }, today);

  // A new start date can put the end date out of range, and the end date's field must show that.
  useEffect(() => {
    if (toDate !== period.toDate) {
      setValue('toDate', period.toDate);
    }
  }, [toDate, period.toDate, setValue]);

  return {
    control,
    choice,
    period,
    selectChoice(newChoice) {
      const newPeriod = newChoice === 'custom' ? period : getPresetPeriod(newChoice, today);
      reset({ ...newPeriod, choice: newChoice });
    },
    selectPeriod: newPeriod => reset({ ...newPeriod, choice: 'custom' }),
  };
}
