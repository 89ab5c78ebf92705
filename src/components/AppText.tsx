import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../styles/colors';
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
  const textStyle = {
    ...getTextStyle(variant, String(children)),
    color: colors[color],
    textAlign: align,
  };
  return (
    <Text {...textProps} style={[textStyle, style]}>
      {children}
    </Text>
  );
}
