import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ForegroundColor, getForegroundColor } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { ICON_PATHS } from './icon-paths.gen';

export type IconName = keyof typeof ICON_PATHS;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  /** A colour value, which takes precedence over `color`. */
  fill?: string;
};

/** Decorative: the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 24, color = 'primary', fill }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 -960 960 960">
        <Path d={ICON_PATHS[name]} fill={fill ?? getForegroundColor(colors, color)} />
      </Svg>
    </View>
  );
});
