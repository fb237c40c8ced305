import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { SwitchTrack } from './Switch';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled' | 'aria-label'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  /** "field" drops the side padding, to line up with the text fields of a form. */
  variant?: 'row' | 'field';
};

export function SwitchRow({ value, onChange, variant = 'row', ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} />}
      style={variant === 'field' && styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 0 },
});
