import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type SelectFieldProps = FieldProps & {
  /** The text of the current choice. */
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  /** True while the field's picker is open. */
  isOpen?: boolean;
  onPress: () => void;
};

/** Looks like a TextField and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon = 'keyboard_arrow_down',
  isOpen = false,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = value ?? placeholder ?? t('controls.choose');
  return (
    <FieldFrame {...fieldProps} isFocused={isOpen}>
      <Touchable aria-label={`${fieldProps.label}, ${text}`} onPress={() => onPress()} style={styles.button}>
        <Text
          variant="heading"
          weight="regular"
          color={value === null ? 'secondary' : 'primary'}
          isTabular
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name={icon} size={20} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  value: { flex: 1 },
});
