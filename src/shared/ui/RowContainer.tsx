import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

/** True inside a RowGroup, where each row draws a divider along its top edge. */
export const DividerContext = createContext(false);

type RowContainerProps = ViewProps & { onPress?: () => void; isDisabled?: boolean };

/** The padding, divider and pressed state of a row, for rows with a layout of their own. */
export function RowContainer({ onPress, isDisabled, style, ...viewProps }: RowContainerProps): ReactElement {
  const { colors } = useTheme();
  const hasDivider = useContext(DividerContext);
  const rowStyle = [styles.row, hasDivider && styles.divider, { borderTopColor: colors.border }, style];
  return (
    <DividerContext value={false}>
      {onPress ? (
        <Touchable
          {...viewProps}
          feedback="highlight"
          disabled={isDisabled}
          onPress={() => onPress()}
          style={rowStyle}
        />
      ) : (
        <View {...viewProps} style={rowStyle} />
      )}
    </DividerContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
});
