import { create } from 'zustand';

type LockState = {
  isLocked: boolean;
  /** The ledger's screens are not mounted before the first unlock. */
  hasBeenUnlocked: boolean;
};

/** Starts locked, so that nothing is drawn before secure storage has been read. */
export const useLockStore = create<LockState>(() => ({ isLocked: true, hasBeenUnlocked: false }));

export function lockApp(): void {
  useLockStore.setState({ isLocked: true });
}

export function unlockApp(): void {
  useLockStore.setState({ isLocked: false, hasBeenUnlocked: true });
}

export function resetLockState(): void {
  useLockStore.setState(useLockStore.getInitialState());
}
