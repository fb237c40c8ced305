import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightColors } from '../theme/colors';

/** The logo keeps its light colours in both themes. */
export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const { accent, rotation } = lightColors;
  const branchColor = rotation.early.background;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={accent.default} />
        <Path d="M24 46C24 32 42 34 42 18" fill="none" stroke={branchColor} strokeWidth={6} strokeLinecap="round" />
        <Path d="M24 52V12" stroke={accent.foreground} strokeWidth={6} strokeLinecap="round" />
        <Circle cx={42} cy={15} r={6} fill={branchColor} />
      </Svg>
    </View>
  );
}
