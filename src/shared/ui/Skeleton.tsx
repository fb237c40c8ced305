import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { RowContainer } from './RowContainer';
import { RowGroup } from './RowGroup';
import { useSurfaceColors } from './surface';

type SkeletonProps = { width?: DimensionValue; height?: number; borderRadius?: number };

export function Skeleton({ width = '100%', height = 12, borderRadius = radius.control }: SkeletonProps): ReactElement {
  const { recessed } = useSurfaceColors();
  return <View style={{ width, height, borderRadius, backgroundColor: recessed }} />;
}

/** The loading state of a list. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('status.loading')} aria-busy>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowContainer key={index}>
            <Skeleton width={34} height={34} borderRadius={radius.pill} />
            <View style={styles.lines}>
              <Skeleton width="60%" />
              <Skeleton width="38%" height={10} />
            </View>
          </RowContainer>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
});
