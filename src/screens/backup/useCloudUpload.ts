import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasApiErrorCode } from '../../api/apiError';
import { showSuccessToast } from '../../components/toasts/showToast';
import { useInvalidateLedger } from '../../hooks/useLedgerQuery';
import { useServerMutation } from '../../hooks/useServerMutation';
import { type BackupProgress, createInitialProgress } from '../../services/backup/backupTask';

type CloudUpload = {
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
  const [progress, setProgress] = useState<BackupProgress | null>(null);

  const { mutate, isPending, error } = useServerMutation(
    async (services, options: { replacedRevisionId?: string }) => {
      setProgress(createInitialProgress('preparing'));
      await services.cloudBackup.uploadBackup({ ...options, onProgress: setProgress });
      await invalidateLedger();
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
