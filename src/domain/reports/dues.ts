import { sumBy } from '../arithmetic';
import type { Customer, CustomerType } from '../customer';
import type { LedgerDate } from '../dates';

export const DUE_DIRECTIONS = ['toGet', 'toPay'] as const;
export type DueDirection = (typeof DUE_DIRECTIONS)[number];

export type Due = Pick<
  Customer,
  'id' | 'number' | 'name' | 'phone' | 'type' | 'status' | 'receivablePaise'
> & {
  /** The last payment that lowered this due. */
  lastPaymentDate: LedgerDate | null;
};

export type DueLists = Record<DueDirection, { dues: Due[]; totalPaise: number }>;

/** Keeps the order of `allDues` within each direction. */
export function splitDues(allDues: Due[]): DueLists {
  function toDueList(dues: Due[]): DueLists[DueDirection] {
    return { dues, totalPaise: sumBy(dues, due => Math.abs(due.receivablePaise)) };
  }
  return {
    toGet: toDueList(allDues.filter(due => due.receivablePaise > 0)),
    toPay: toDueList(allDues.filter(due => due.receivablePaise < 0)),
  };
}

export function getUsualDueDirection(customerType: CustomerType): DueDirection {
  return customerType === 'buyer' ? 'toGet' : 'toPay';
}
