import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, opacity } from '../theme/tokens';

type TouchableProps = Omit<PressableProps, 'style'> & {
  /** "highlight" tints the background, and suits rows that have no fill of their own. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, the minimum touch size, and pressed and disabled states. */
export function Touchable({ feedback = 'opacity', style, ...pressableProps }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle = feedback === 'opacity' ? styles.pressed : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
