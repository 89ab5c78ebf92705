import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasApiErrorCode } from '../../api/apiError';
import { showSuccessToast } from '../../components/toasts/showToast';
import { useInvalidateLedger } from '../../hooks/useLedgerQuery';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useInvalidateServerQueries } from '../../hooks/useServerQuery';
import { type BackupProgress, createInitialProgress } from '../../services/backup/backupTask';

export type CloudUpload = {
  startUpload: (options: { replacedRevisionId?: string }) => void;
  /** Null while no upload is running. */
  progress: BackupProgress | null;
  /** Any failure but a conflict. */
  error: unknown;
};

type Callbacks = { onConflict: () => void; onSaved?: () => void };

export function useCloudUpload({ onConflict, onSaved }: Callbacks): CloudUpload {
  const { t } = useTranslation();
  const invalidateLedger = useInvalidateLedger();
  const invalidateServerQueries = useInvalidateServerQueries();
  const [progress, setProgress] = useState<BackupProgress | null>(null);

  const { mutate, isPending, error } = useServerMutation(
    async (services, options: { replacedRevisionId?: string }) => {
      setProgress(createInitialProgress('preparing'));
      await services.cloudBackup.uploadBackup({ ...options, onProgress: setProgress });
      // A new status beside the old revisions would read as a conflict.
      await Promise.all([invalidateLedger(), invalidateServerQueries()]);
      showSuccessToast(t('backup.cloud.saved'));
    },
    {
      onSuccess: () => onSaved?.(),
      onError: uploadError => {
        if (hasApiErrorCode(uploadError, 'backupConflict')) {
          onConflict();
        }
      },
    },
  );

  return {
    startUpload: mutate,
    progress: isPending ? progress : null,
    error: hasApiErrorCode(error, 'backupConflict') ? null : error,
  };
}
