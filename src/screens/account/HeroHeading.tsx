import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { PILL_RADIUS } from '../../styles/metrics';

type Props = { icon: IconName; title: string; caption: string };

/** The status at the top of a `HeroCard` on the account screens. */
export function HeroHeading({ icon, title, caption }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.badge}>
        <Icon name={icon} size={36} color="heroAccent" />
      </View>
      <AppText role="heading" variant="title" color="onHero" align="center">
        {title}
      </AppText>
      <AppText color="heroCaption" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: { alignItems: 'center', gap: 4, paddingVertical: 8 },
  badge: {
    marginBottom: 8,
    padding: 16,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.heroTint,
  },
}));
