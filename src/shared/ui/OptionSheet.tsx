import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

export type Option<Value> = Pick<ListRowProps, 'subtitle' | 'icon' | 'leading' | 'variant' | 'isDisabled'> & {
  value: Value;
  label: string;
};

type OptionSheetProps<Value> = SheetProps & {
  options: readonly Option<Value>[];
  /** The current choice, or null for none. Without it the sheet is a menu of actions. */
  value?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Fixed content above the list, such as a SearchField. */
  header?: ReactNode;
  emptyMessage?: string;
  /** Replaces `emptyMessage`, for a loading or error state. */
  emptyContent?: ReactElement;
};

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  header,
  emptyMessage,
  emptyContent,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function renderOption({ value: optionValue, label, ...rowProps }: Option<Value>): ReactElement {
    const isSelected = optionValue === value;
    return (
      <ListRow
        {...rowProps}
        {...(value !== undefined && { role: 'radio', 'aria-checked': isSelected })}
        title={label}
        hasChevron={false}
        trailing={isSelected && <Icon name="check" color="accent" />}
        onPress={() => {
          sheetProps.onClose();
          onSelect(optionValue);
        }}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps} variant="fixed">
      {header}
      <FlatList
        data={options}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          emptyContent ?? (
            <Text color="secondary" align="center" style={styles.empty}>
              {emptyMessage}
            </Text>
          )
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.xl },
});
