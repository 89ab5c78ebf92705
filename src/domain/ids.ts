import { v7 as createUuidV7 } from 'uuid';

/** Version 7 ids sort by creation time, which orders a day's records and keeps indexes compact. */
export function createId(): string {
  return createUuidV7();
}
