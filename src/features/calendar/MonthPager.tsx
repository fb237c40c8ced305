import { type ReactElement, type ReactNode, useDeferredValue, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { addMonths, type IsoMonth } from '../../domain/dates';
import { getMonthIndex, getSwipeStep } from './month-paging';
import { useSlidingPosition } from './use-sliding-position';

/** Points of horizontal movement that start a swipe, and of vertical movement that rule one out. */
const SWIPE_THRESHOLD = 12;

type MonthPagerProps = {
  month: IsoMonth;
  /** Points. */
  width: number;
  renderMonth: (month: IsoMonth) => ReactNode;
  onChangeMonth: (month: IsoMonth) => void;
  /** True from the start of a swipe until its pages come to rest. */
  onSwipingChange: (isSwiping: boolean) => void;
};

/** The adjacent months are rendered at low priority ahead of a swipe, which then only moves them. */
export function MonthPager({
  month,
  width,
  renderMonth,
  onChangeMonth,
  onSwipingChange,
}: MonthPagerProps): ReactElement {
  const index = getMonthIndex(month);
  const { position, slideTo } = useSlidingPosition(index, () => onSwipingChange(false));
  const settledMonth = useDeferredValue<IsoMonth | null>(month, null);
  const preloadedMonths = settledMonth === null ? [] : [-1, 0, 1].map((step) => addMonths(settledMonth, step));
  const months = [...new Set([month, ...preloadedMonths])].sort();

  const pan = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    failOffsetY: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    onActivate: () => onSwipingChange(true),
    onUpdate: ({ translationX }) => position.setValue(index - translationX / width),
    onDeactivate: (event) => {
      const step = event.canceled ? 0 : getSwipeStep(event, width);
      slideTo(index + step);
      if (step !== 0) onChangeMonth(addMonths(month, step));
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.viewport}>
        {months.map((pageMonth) => (
          <Page key={pageMonth} month={pageMonth} position={position} width={width} isCurrent={pageMonth === month}>
            {renderMonth(pageMonth)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

type PageProps = { month: IsoMonth; position: Animated.Value; width: number; isCurrent: boolean; children: ReactNode };

/** Each page has its own transform, because Android scrolls no view that lies outside its parent's bounds. */
function Page({ month, position, width, isCurrent, children }: PageProps): ReactElement {
  const translateX = useMemo(() => {
    const index = getMonthIndex(month);
    return position.interpolate({
      inputRange: [index - 1, index + 1],
      outputRange: [width, -width],
      extrapolate: 'clamp',
    });
  }, [month, position, width]);
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
