import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '../styles/theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { brand, heroAccent, onHero } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={brand} />
        <Rect x={35} y={16} width={26} height={7} rx={3.5} fill={heroAccent} />
        <Path d="M38 26h20v5l9 11v32a6 6 0 0 1-6 6H35a6 6 0 0 1-6-6V42l9-11z" fill={onHero} />
        <Path
          d="M38 51h20M38 59.5h20M38 68h12"
          stroke={brand}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
