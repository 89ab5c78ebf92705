/** Makes the statements that match `sqlPattern` fail or never finish, to show those states. */
export type StorageFault = { sqlPattern: string; effect: 'error' | 'diskFull' | 'stall' };

const STORAGE_KEY = 'storageFault';

export function setStorageFault(fault: StorageFault | null): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(fault));
}

export async function applyStorageFault(sql: string): Promise<void> {
  const fault: StorageFault | null = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null');
  if (!fault || !new RegExp(fault.sqlPattern).test(sql)) {
    return;
  }
  if (fault.effect === 'stall') {
    await new Promise(() => undefined);
  }
  throw new Error(fault.effect === 'diskFull' ? 'database or disk is full' : 'disk I/O error');
}
