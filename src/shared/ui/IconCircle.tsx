import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorPair } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { type BadgeVariant, getBadgeColors } from './Badge';
import { Icon, type IconName } from './Icon';

/** "small" matches an Avatar. */
const SIZES = {
  small: { diameter: 36, iconSize: 20 },
  medium: { diameter: 48, iconSize: 26 },
  large: { diameter: 64, iconSize: 32 },
};

type IconCircleProps = {
  icon: IconName;
  size?: keyof typeof SIZES;
  variant?: BadgeVariant;
  /** Replaces the variant's colours, e.g. with those of a tag. */
  colors?: ColorPair;
};

export function IconCircle({ icon, size = 'small', variant = 'accent', colors }: IconCircleProps): ReactElement {
  const theme = useTheme();
  const { background, text } = colors ?? getBadgeColors(theme.colors, variant);
  const { diameter, iconSize } = SIZES[size];
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: background }]}>
      <Icon name={icon} size={iconSize} fill={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
