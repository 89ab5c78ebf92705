import { CUSTOMER_NUMBER_RANGE } from '../limits';

/** Continues after the highest used number. Past the maximum, it fills the gaps from 1 upwards. */
export function listFreeCustomerNumbers(usedNumbers: number[], count: number): number[] {
  const { maximum } = CUSTOMER_NUMBER_RANGE;
  const usedNumberSet = new Set(usedNumbers);
  const highestNumber = usedNumbers.reduce((highest, number) => Math.max(highest, number), 0);
  const freeNumbers: number[] = [];
  for (let offset = 0; offset < maximum && freeNumbers.length < count; offset += 1) {
    const number = ((highestNumber + offset) % maximum) + 1;
    if (!usedNumberSet.has(number)) {
      freeNumbers.push(number);
    }
  }
  return freeNumbers;
}
