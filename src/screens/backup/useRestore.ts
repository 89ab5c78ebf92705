import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../components/toasts/showToast';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { LEDGER_QUERY_OPTIONS } from '../../hooks/useLedgerQuery';
import { useServices } from '../../hooks/useServices';
import { type BackupProgress, createInitialProgress } from '../../services/backup/backupTask';
import type { RestoreSource } from '../../services/backup/ledgerReplacement';
import type { RestorePreview } from '../../services/backup/restoreService';
import { useReloadPendingDeletion } from './usePendingDeletion';

export type Restore = {
  /** Set only while the restore waits for the owner's confirmation. */
  preview: RestorePreview | undefined;
  progress: BackupProgress;
  error: unknown;
  isApplying: boolean;
  isRestored: boolean;
  applyRestore: (preview: RestorePreview) => void;
  retryDownload: () => void;
};

/** Reads and checks `source` on mount. Unmounting aborts that, and frees what it staged. */
export function useRestore(source: RestoreSource): Restore {
  const { t } = useTranslation();
  const { restore: restoreService } = useServices();
  const reloadPendingDeletion = useReloadPendingDeletion();
  const isCloud = source.kind === 'cloud';
  const [progress, setProgress] = useState(
    createInitialProgress(isCloud ? 'downloading' : 'checking'),
  );
  const [applyError, setApplyError] = useState<unknown>(null);
  const [isRestored, setIsRestored] = useState(false);

  const {
    data: preview,
    error: readError,
    refetch,
  } = useQuery({
    ...LEDGER_QUERY_OPTIONS,
    queryKey: ['restorePreview', source],
    queryFn: ({ signal }) =>
      restoreService.prepareRestore(source, { signal, onProgress: setProgress }),
    refetchOnReconnect: isCloud,
    refetchOnWindowFocus: false,
  });

  const { mutate, isPending } = useLedgerMutation(
    (_services, confirmedPreview: RestorePreview) => {
      setProgress(createInitialProgress('restoring'));
      return restoreService.applyRestore(confirmedPreview, { onProgress: setProgress });
    },
    {
      onError: setApplyError,
      onSuccess: () => {
        setIsRestored(true);
        showSuccessToast(t('backup.restore.done'));
        reloadPendingDeletion();
      },
    },
  );

  useEffect(
    () => () => {
      if (preview) {
        restoreService.discardRestore(preview);
      }
    },
    [preview, restoreService],
  );

  return {
    preview: isPending || isRestored || applyError ? undefined : preview,
    progress,
    error: readError ?? applyError,
    isApplying: isPending,
    isRestored,
    applyRestore: mutate,
    retryDownload: refetch,
  };
}
