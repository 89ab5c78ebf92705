import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from '../styles/colors';
import { useColors } from '../styles/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'primary' }: Props): ReactNode {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
