import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseQuantityCentilitres } from '../../domain/inputParsers';
import { PILL_RADIUS, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { scaleTextWidth } from '../../styles/typography';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { KeypadInput, type KeypadInputProps } from './KeypadInput';
import { stepQuantityText } from './keypadText';

const STEP_CENTILITRES = 50;

/** Litres in a pill: minus and plus step by half a litre, and a tap on the figure types it. */
export function QuantityStepper(props: Omit<KeypadInputProps, 'size' | 'style'>): ReactNode {
  const { label, value, onChangeText } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const hasQuantity = parseQuantityCentilitres(value).success;
  return (
    <View style={styles.pill}>
      <Touchable
        aria-label={t('common.stepper.decrease', { label })}
        onPress={() => onChangeText(stepQuantityText(value, -STEP_CENTILITRES))}
        style={styles.button}
        testID={`${props.fieldId}-decrease`}
      >
        <Icon name="minus" />
      </Touchable>
      <KeypadInput
        {...props}
        size={value.length > 4 ? 'small' : 'medium'}
        style={[styles.input, !hasQuantity && styles.zero]}
      />
      <Touchable
        aria-label={t('common.stepper.increase', { label })}
        onPress={() => onChangeText(stepQuantityText(value, STEP_CENTILITRES))}
        style={styles.button}
        testID={`${props.fieldId}-increase`}
      >
        <Icon name="plus" />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.field,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.raised,
  },
  input: {
    width: scaleTextWidth(58),
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
  zero: { color: colors.muted },
}));
