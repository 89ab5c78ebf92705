import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import type { BackupProgress } from '../../services/backup/backupTask';
import { CONTROL_HEIGHT } from '../../styles/metrics';

type Props = { progress: BackupProgress; isOnHero?: boolean };

/** As high as the button that it replaces while the work runs. */
export function TaskProgress({ progress: { phase, ...counts }, isOnHero }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t(`backup.phases.${phase}`);
  return (
    <View style={styles.container} testID="backup-progress">
      <AppText aria-live="polite" variant="label" color={isOnHero ? 'onHero' : 'text'}>
        {label}
      </AppText>
      <ProgressBar {...counts} label={label} isOnHero={isOnHero} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: 8, minHeight: CONTROL_HEIGHT },
});
