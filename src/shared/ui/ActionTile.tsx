import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { useSurfaceColors } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Points. On a narrower screen a fifth of the row is too small for the longest Portuguese label. */
const MIN_EQUAL_TILES_SCREEN_WIDTH = 375;

type ActionTileProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  'aria-label'?: string;
};

export function ActionTile({
  icon,
  label,
  onPress,
  isDisabled,
  'aria-label': ariaLabel,
}: ActionTileProps): ReactElement {
  const { raised } = useSurfaceColors();
  const minWidth = useSafeAreaFrame().width >= MIN_EQUAL_TILES_SCREEN_WIDTH ? '18%' : '15%';
  return (
    <Touchable
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { minWidth, backgroundColor: raised }]}
    >
      <Icon name={icon} size={22} color="accent" />
      <Text variant="footnote" weight="medium" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Tiles share the width, and move to a second line when their labels do not fit. */
export function ActionTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});
