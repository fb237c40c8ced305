import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { spacing } from '../theme/tokens';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';

type TextFieldProps = FieldProps &
  Omit<BareTextInputProps, 'style' | 'secureTextEntry'> & {
    /** Hides the text and adds a button that reveals it. */
    isPassword?: boolean;
    /** A unit after the text, such as "€" or "%". */
    suffix?: string;
    inputStyle?: StyleProp<TextStyle>;
  };

export function TextField({
  label,
  error,
  hint,
  style,
  isPassword = false,
  suffix,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} style={style}>
      <BareTextInput
        aria-label={label}
        accessibilityHint={error ?? hint ?? undefined}
        {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputProps.multiline && styles.multiline, inputStyle]}
      />
      {suffix ? (
        <Text color="secondary" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'visibility_off' : 'visibility'}
          label={t(isRevealed ? 'controls.hidePassword' : 'controls.showPassword')}
          color="secondary"
          size={22}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingTop: spacing.md, textAlignVertical: 'top' },
  suffix: { marginLeft: spacing.sm },
});
