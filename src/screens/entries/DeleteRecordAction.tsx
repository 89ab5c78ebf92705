import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '../../components/buttons/IconAction';
import type { RecordType } from '../../domain/records';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useOfferUndo } from '../../hooks/useOfferUndo';

type Props = { recordType: RecordType; recordId: string; onDeleted: () => void };

/** Deletes without a question, and offers to undo. */
export function DeleteRecordAction({ recordType, recordId, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  const deleteMutation = useLedgerMutation(
    (services, id: string, options) => services.records.deleteRecord(recordType, id, options),
    {
      onSuccess: undoToken => {
        offerUndo(t(`ledger.deleted.${recordType}`), undoToken);
        onDeleted();
      },
    },
  );
  return (
    <IconAction
      icon="trash-can-outline"
      color="error"
      label={t('common.delete')}
      onPress={() => deleteMutation.mutate(recordId)}
      testID="delete"
    />
  );
}
