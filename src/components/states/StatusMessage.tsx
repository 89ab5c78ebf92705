import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '../../styles/colors';
import { GAP } from '../../styles/metrics';
import { AppText } from '../AppText';
import { IconBadge } from '../Badges';
import type { IconName } from '../Icon';

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  testID?: string;
}>;

/** An empty, no-match, offline or locked state inside a list. `children` are its next steps. */
export function StatusMessage({ icon, title, message, tone, testID, children }: Props): ReactNode {
  return (
    <View style={styles.container} testID={testID}>
      <IconBadge icon={icon} tone={tone} size={104} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** A `StatusMessage` that is all of a screen's content. */
export function StatusPage(props: Props): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <StatusMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16 },
  container: { alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 24 },
  title: { marginTop: GAP },
  actions: { width: '100%', maxWidth: 360, gap: GAP, marginTop: GAP },
});
