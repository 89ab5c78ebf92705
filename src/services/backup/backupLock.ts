import { Mutex } from 'async-mutex';

/** Serializes uploads, restores and deletion, each of which spans several transactions. */
export function createBackupLock() {
  const mutex = new Mutex();
  let backgroundController = new AbortController();

  return {
    /** Aborts background work, so that the owner does not wait for it. */
    runInForeground<T>(operation: () => Promise<T>): Promise<T> {
      backgroundController.abort();
      backgroundController = new AbortController();
      return mutex.runExclusive(operation);
    },

    runInBackground<T>(operation: (signal: AbortSignal) => Promise<T>): Promise<T> {
      const { signal } = backgroundController;
      return mutex.runExclusive(() => operation(signal));
    },
  };
}

export type BackupLock = ReturnType<typeof createBackupLock>;
