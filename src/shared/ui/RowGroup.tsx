import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius } from '../theme/tokens';
import { Divider } from './Divider';
import { DividerContext } from './RowContainer';
import { SurfaceContext, useCardSurface, useSurfaceColors } from './surface';

type RowGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/**
 * A card of rows. Each row draws the divider above itself and the card clips the first one, so a child can render any
 * number of rows, and a group without rows takes no height.
 */
export function RowGroup({ children, style }: RowGroupProps): ReactElement {
  const { raised } = useSurfaceColors();
  const surface = useCardSurface();
  return (
    <View style={[styles.first, styles.last, styles.clip, { backgroundColor: raised }, style]}>
      <SurfaceContext value={surface}>
        <DividerContext value={true}>
          <View style={styles.rows}>{children}</View>
        </DividerContext>
      </SurfaceContext>
    </View>
  );
}

type RowGroupItemProps = { index: number; count: number; children: ReactNode };

/** Gives row `index` of `count` in a FlatList or SectionList the look of a RowGroup. */
export function RowGroupItem({ index, count, children }: RowGroupItemProps): ReactElement {
  const { raised } = useSurfaceColors();
  const surface = useCardSurface();
  return (
    <View
      style={[
        styles.clip,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
        { backgroundColor: raised },
      ]}
    >
      {index > 0 && <Divider />}
      <SurfaceContext value={surface}>{children}</SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  rows: { marginTop: -StyleSheet.hairlineWidth },
});
