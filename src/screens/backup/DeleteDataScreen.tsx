import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/Badges';
import { AppButton } from '../../components/buttons/AppButton';
import { RowCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { showSuccessToast } from '../../components/toasts/showToast';
import { formatPhoneNumber } from '../../domain/numberFormat';
import { useReloadSecureStorage, useSession } from '../../hooks/accountQueries';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { requestConfirmation } from '../../stores/dialogStore';
import { useLedgerSummary } from './backupQueries';
import { formatBackupCounts } from './backupText';
import { TaskProgress } from './TaskProgress';
import { useBackupExport } from './useBackupExport';
import { useReloadPendingDeletion } from './usePendingDeletion';

type ItemProps = { icon: IconName; title: string; subtitle?: string };

function DeletedItemRow({ icon, ...text }: ItemProps): ReactNode {
  return <ListRow {...text} leading={<IconBadge icon={icon} tone="moneyOut" />} />;
}

function DeletionActions(): ReactNode {
  const { t } = useTranslation();
  const { startExport, progress } = useBackupExport();
  const reloadSecureStorage = useReloadSecureStorage();
  const reloadPendingDeletion = useReloadPendingDeletion();
  const deleteMutation = useLedgerMutation(async services => {
    await services.deletion.deleteAllData();
    await reloadSecureStorage();
    await reloadPendingDeletion();
    showSuccessToast(t('backup.deletion.done'));
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('backup.deletion.confirmTitle'),
      message: t('backup.deletion.confirmMessage'),
      confirmLabel: t('backup.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMutation.mutate();
    }
  }

  return (
    <>
      {progress ? (
        <TaskProgress progress={progress} />
      ) : (
        <AppButton
          icon="tray-arrow-down"
          label={t('backup.deletion.exportFirst')}
          onPress={() => startExport('saveDialog')}
          isDisabled={deleteMutation.isPending}
          testID="export-first"
        />
      )}
      <AppButton
        icon="trash-can-outline"
        label={t('backup.deletion.title')}
        onPress={confirmDeletion}
        isDisabled={progress !== null}
        isLoading={deleteMutation.isPending}
        testID="delete-data"
        variant="destructive"
      />
    </>
  );
}

export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: session } = useSession();
  // Deletion must work on a ledger that cannot be counted, so a failure only omits the counts.
  const { data: summary } = useLedgerSummary();
  return (
    <Screen footer={<DeletionActions />}>
      <StackHeader title={t('backup.deletion.title')} />
      <ScrollContent>
        <InlineNotice
          icon="alert-outline"
          tone="moneyOut"
          message={t('backup.deletion.confirmMessage')}
        />
        <SectionTitle title={t('backup.deletion.removed')} />
        <RowCard>
          <DeletedItemRow
            icon="notebook-outline"
            title={t('backup.deletion.ledger')}
            subtitle={summary && formatBackupCounts(t, summary)}
          />
          <DeletedItemRow
            icon="file-document-multiple-outline"
            title={t('backup.deletion.files')}
          />
          {session && (
            <DeletedItemRow
              icon="cloud-outline"
              title={t('backup.deletion.account')}
              subtitle={formatPhoneNumber(session.phone)}
            />
          )}
        </RowCard>
        <InlineNotice message={t('backup.deletion.filesStay')} />
      </ScrollContent>
    </Screen>
  );
}
