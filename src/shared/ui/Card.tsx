import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { SurfaceContext, useCardSurface, useSurfaceColors } from './surface';
import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  variant?: 'default' | 'outlined' | 'accent';
  /** Makes the whole card a button, so it must then contain no other control. */
  onPress?: () => void;
};

export function Card({ variant = 'default', onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const { raised } = useSurfaceColors();
  const surface = useCardSurface();
  const cardStyle = [
    styles.card,
    { backgroundColor: variant === 'accent' ? colors.accent.default : raised },
    { borderColor: variant === 'outlined' ? colors.accent.default : 'transparent' },
    style,
  ];
  return (
    <SurfaceContext value={surface}>
      {onPress ? (
        <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
      ) : (
        <View {...viewProps} style={cardStyle} />
      )}
    </SurfaceContext>
  );
}

// Every variant has the border, so that the contents of adjacent cards line up.
const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  card: { padding: spacing.lg - BORDER_WIDTH, borderRadius: radius.card, borderWidth: BORDER_WIDTH },
});
