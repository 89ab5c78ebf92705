export const SHIFTS = ['morning', 'evening'] as const;
export type Shift = (typeof SHIFTS)[number];

export const MILK_TYPES = ['mixed', 'cow', 'buffalo'] as const;
export type MilkType = (typeof MILK_TYPES)[number];

export const ENTRY_KINDS = ['sale', 'purchase'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

const EVENING_START_HOUR = 14;

export function getShiftAt(time: Date): Shift {
  return time.getHours() < EVENING_START_HOUR ? 'morning' : 'evening';
}
