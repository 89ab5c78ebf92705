import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PILL_RADIUS } from '../styles/metrics';
import { IconBadge } from './Badges';
import { Touchable } from './buttons/Touchable';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
};

/** The whole row is the switch. Its thumb has a tick, so that colour is not the only signal. */
export function SwitchRow({ title, subtitle, icon, value, onChange, testID }: Props): ReactNode {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]}>
        {value && <Icon name="check" size={16} />}
      </View>
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} testID={testID}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={icon && <IconBadge icon={icon} />}
        trailing={toggle}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 50, padding: 4, borderRadius: PILL_RADIUS, backgroundColor: colors.border },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.muted,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
