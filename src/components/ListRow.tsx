import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName, Tone } from '../styles/colors';
import { GAP, ROW_HEIGHT } from '../styles/metrics';
import { scaleTextWidth } from '../styles/typography';
import { AppText } from './AppText';
import { IconBadge } from './Badges';
import { Touchable } from './buttons/Touchable';
import { Icon, type IconName } from './Icon';

/** With less room than this for the title, `trailing` moves to a line of its own. */
const MIN_TEXT_WIDTH = 120;

type Props = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** A `StatusTag` after the subtitle. */
  tag?: ReactNode;
  leading?: ReactNode;
  /** Must hold no control when the row itself has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  tag,
  leading,
  trailing,
  onPress,
  testID,
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          <View style={styles.details}>
            {subtitle ? (
              <AppText variant="caption" color="muted" style={styles.subtitle}>
                {subtitle}
              </AppText>
            ) : null}
            {tag}
          </View>
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

type LinkRowProps = Omit<Props, 'leading' | 'trailing'> & {
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
};

/** A row with an icon and a chevron that opens something. Inside a `RowCard` it is a notice. */
export function LinkRow({ icon, tone, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<IconBadge icon={icon} tone={tone} />}
      trailing={<Icon name="chevron-right" color="muted" />}
    />
  );
}

export function RowSeparator(): ReactNode {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: ROW_HEIGHT,
    paddingVertical: 8,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  // With `flexShrink` too, Yoga would ignore the basis, and the row would never wrap.
  text: { flexGrow: 1, flexBasis: scaleTextWidth(MIN_TEXT_WIDTH), maxWidth: '100%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  subtitle: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
  separator: { height: 1, backgroundColor: colors.border },
}));
