import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../styles/colors';
import { GAP } from '../styles/metrics';
import { AppText } from './AppText';
import { IconBadge } from './Badges';
import { Card } from './Card';
import type { IconName } from './Icon';

type Props = PropsWithChildren<{ title: string; icon: IconName; tone?: Tone }>;

export function TitledCard({ title, icon, tone, children }: Props): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} />
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  title: { flex: 1 },
});
