import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { formatAmount, formatExactAmount, formatQuantity } from '../domain/numberFormat';
import type { ColorName } from '../styles/colors';
import { useColors } from '../styles/theme';
import {
  FIGURE_FONT_SIZES,
  type FigureSize,
  getFigureStyle,
  getTextStyle,
  MAX_FIGURE_FONT_SCALE,
} from '../styles/typography';

const UNIT_SIZE_RATIO = 0.72;

type StyleProps = { size?: FigureSize; color?: ColorName; testID?: string };
type Props = StyleProps & { value: string | number; prefix?: string; suffix?: string };

/** A number in tabular digits, with its unit drawn smaller. */
export function Figure({
  value,
  prefix,
  suffix,
  size = 'small',
  color = 'text',
  testID,
}: Props): ReactNode {
  const colors = useColors();
  const figureStyle = { ...getFigureStyle(size), color: colors[color] };
  const unitStyle = {
    fontFamily: getTextStyle('body', suffix ?? '').fontFamily,
    fontSize: Math.round(FIGURE_FONT_SIZES[size] * UNIT_SIZE_RATIO),
  };
  return (
    <Text
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
      numberOfLines={1}
      style={figureStyle}
      testID={testID}
    >
      {prefix && <Text style={unitStyle}>{prefix}</Text>}
      {value}
      {suffix && <Text style={unitStyle}>{suffix}</Text>}
    </Text>
  );
}

type MoneyProps = StyleProps & {
  /** Shown without its sign: the label beside it says the direction in words. */
  paise: number;
  /** Keeps ".00", as entry forms and bills do. */
  isExact?: boolean;
};

export function MoneyFigure({ paise, isExact, ...styleProps }: MoneyProps): ReactNode {
  const formatPaise = isExact ? formatExactAmount : formatAmount;
  return <Figure {...styleProps} prefix="₹" value={formatPaise(Math.abs(paise))} />;
}

export function LitreFigure({
  centilitres,
  ...styleProps
}: StyleProps & { centilitres: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Figure
      {...styleProps}
      value={formatQuantity(centilitres)}
      suffix={` ${t('common.litreUnit')}`}
    />
  );
}
