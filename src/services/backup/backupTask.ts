type BackupPhase =
  'preparing' | 'uploading' | 'downloading' | 'checking' | 'savingSafetyCopy' | 'restoring';

export type BackupProgress = { phase: BackupPhase; completedCount: number; totalCount: number };

/** The caller's handle on long work. */
export type BackupTask = {
  onProgress?: (progress: BackupProgress) => void;
  signal?: AbortSignal;
};

export function createInitialProgress(phase: BackupPhase): BackupProgress {
  return { phase, completedCount: 0, totalCount: 1 };
}

/** Call between the steps of long work. Throws once the task is aborted. */
export function advanceTask(
  { onProgress, signal }: BackupTask,
  phase: BackupPhase,
  completedCount: number,
  totalCount: number,
): void {
  if (signal?.aborted) {
    throw new Error(`backup task aborted in phase ${phase}`);
  }
  onProgress?.({ phase, completedCount: Math.min(completedCount, totalCount), totalCount });
}
