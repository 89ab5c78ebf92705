import type { TFunction } from 'i18next';

import type { RoundRow } from '../domain/rounds/round';
import { formatShortDate } from './formatters';

/** Says why a customer has no milk in a round: "Away until 12 Jan". */
export function describeNoMilk(
  t: TFunction,
  { status, awayToDate }: Pick<RoundRow, 'status' | 'awayToDate'>,
): string {
  if (awayToDate !== null) {
    return t('today.status.away', { date: formatShortDate(t, awayToDate) });
  }
  return t(status === 'notScheduled' ? 'today.status.notScheduled' : 'today.status.skipped');
}
