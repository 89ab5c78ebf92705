import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toasts/showToast';
import { usePlatform } from '../../hooks/useServices';

export function RestoreFileRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents } = usePlatform();
  // The system rejects the second picker that a double tap would open.
  const isPickingRef = useRef(false);

  async function pickBackupFile(): Promise<void> {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    const file = await documents.pickFile().catch(showErrorToast);
    isPickingRef.current = false;
    if (file) {
      navigation.navigate('Restore', { source: { kind: 'pickedFile', path: file.path } });
    }
  }

  return (
    <LinkRow
      icon="file-restore-outline"
      title={t('backup.file.restore')}
      subtitle={t('backup.file.restoreHint')}
      onPress={pickBackupFile}
      testID="restore-file"
    />
  );
}
