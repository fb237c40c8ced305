import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing, typography } from '../theme/tokens';

export type BareTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed input without a frame. It fills the row that contains it. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.text.secondary}
      cursorColor={colors.accent.default}
      {...inputProps}
      style={[styles.input, { color: colors.text.primary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.heading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
