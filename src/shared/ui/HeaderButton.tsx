import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type HeaderButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  isDisabled?: boolean;
};

/** A text action in a navigation or sheet header. */
export function HeaderButton({ label, onPress, variant = 'primary', isDisabled }: HeaderButtonProps): ReactElement {
  const isPrimary = variant === 'primary';
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Text
        color={isPrimary ? 'accent' : 'secondary'}
        weight={isPrimary ? 'semibold' : 'regular'}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
});
