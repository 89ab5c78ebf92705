import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../styles/colors';
import { preventBreaksInDetails } from '../styles/lineBreaks';
import { useColors } from '../styles/theme';
import { getTextStyle, type TextVariant } from '../styles/typography';

type Props = Omit<TextProps, 'children'> & {
  children: string | number;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function AppText({
  children,
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  const text = String(children);
  const { lineHeight, ...fontStyle } = getTextStyle(variant, text);
  const textStyle = {
    ...fontStyle,
    // With a lineHeight, iOS can shrink fitted text to its minimum size although it has room.
    lineHeight: textProps.adjustsFontSizeToFit ? undefined : lineHeight,
    color: colors[color],
    textAlign: align,
  };
  const liveRegion = textProps['aria-live'] === 'polite' ? 'polite' : undefined;
  return (
    // Unlike View, React Native's Text does not translate `aria-live`.
    <Text {...textProps} accessibilityLiveRegion={liveRegion} style={[textStyle, style]}>
      {preventBreaksInDetails(text)}
    </Text>
  );
}
