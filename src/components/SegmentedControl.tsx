import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CONTROL_RADIUS, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './buttons/Touchable';
import { Icon, type IconName } from './Icon';

export type SelectOption<Value extends string> = { value: Value; label: string; icon?: IconName };

type Props<Value extends string> = {
  /** Read by screen readers. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isIconOnly?: boolean;
  /** Each segment gets `<testID>-<value>`. */
  testID: string;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isIconOnly,
  testID,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, !isIconOnly && styles.growing]}
            testID={`${testID}-${option.value}`}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={20} color={color} />}
              {!isIconOnly && (
                <AppText variant="label" color={color} align="center" style={styles.label}>
                  {option.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.field,
  },
  // With growing segments, Yoga gives the track all available width, even inside a row.
  growing: { flexGrow: 1 },
  touchTarget: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: CONTROL_RADIUS - 2,
  },
  selected: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
  label: { flexShrink: 1 },
}));
