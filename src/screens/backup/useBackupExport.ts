import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast } from '../../components/toasts/showToast';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { type BackupProgress, createInitialProgress } from '../../services/backup/backupTask';
import type { ExportDestination } from '../../services/backup/exportService';

type BackupExport = {
  startExport: (destination: ExportDestination) => void;
  /** Null while no export is running. */
  progress: BackupProgress | null;
};

/** Leaving the screen aborts the export, which would keep other screens from the database. */
export function useBackupExport(): BackupExport {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const { mutate, isPending } = useLedgerMutation(
    (services, destination: ExportDestination) => {
      controllerRef.current = new AbortController();
      setProgress(createInitialProgress('preparing'));
      const task = { onProgress: setProgress, signal: controllerRef.current.signal };
      return services.backup.exportBackup(destination, task);
    },
    {
      onSuccess: outcome => {
        if (outcome === 'saved') {
          showSuccessToast(t('backup.file.saved'));
        }
      },
      onError: error => {
        if (!controllerRef.current?.signal.aborted) {
          showErrorToast(error);
        }
      },
    },
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { startExport: mutate, progress: isPending ? progress : null };
}
