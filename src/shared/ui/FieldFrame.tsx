import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** Replaces `hint` while it is set. */
  error?: string | null;
  hint?: string | null;
  style?: StyleProp<ViewStyle>;
};

type FieldFrameProps = FieldProps & { isFocused: boolean; children: ReactNode };

/** The label, underline and message that all fields share. */
export function FieldFrame({ label, error, hint, isFocused, style, children }: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const stateColor = error ? 'danger' : isFocused ? 'accent' : null;
  return (
    <View style={style}>
      <Text variant="caption" color={stateColor ?? 'secondary'} style={styles.label}>
        {label}
      </Text>
      <View style={[styles.control, { borderBottomColor: stateColor ? colors[stateColor].default : colors.border }]}>
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" aria-live="polite" accessible style={[styles.message, styles.error]}>
      <Icon name="error-fill" size={18} color="danger" />
      <Text variant="caption" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The control's touch target overlaps the label, which keeps the value close to it.
  label: { marginBottom: -spacing.sm },
  control: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  message: { marginTop: spacing.xs },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
