import type { LedgerDate } from '../../src/domain/dates';
import type { Services } from '../../src/services/createServices';
import type { SeededRandom } from './seededRandom';

export const SAMPLE_NAMES = ['milkman', 'centre', 'empty'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

export type SampleContext = {
  services: Services;
  random: SeededRandom;
  /** The first day of the history. */
  startDate: LedgerDate;
  today: LedgerDate;
};

/** Records one day of a sample business. The clock is set to that day before each call. */
export type DayRecorder = (date: LedgerDate) => Promise<void>;

/** Indian mobile numbers start with 6 to 9, so a message to a sample number reaches nobody. */
export function createSamplePhone(index: number): string {
  return `50000${String(index).padStart(5, '0')}`;
}
