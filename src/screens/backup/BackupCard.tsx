import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badges';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../styles/colors';
import { GAP } from '../../styles/metrics';

type Props = PropsWithChildren<{
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  testID?: string;
}>;

/** A card about one backup or about access to it. `children` are its details and actions. */
export function BackupCard({ icon, tone, title, subtitle, testID, children }: Props): ReactNode {
  return (
    <Card testID={testID}>
      <View accessible style={styles.header}>
        <IconBadge icon={icon} tone={tone} size={44} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  text: { flex: 1 },
});
