import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { addMonths, type IsoMonth } from '../../domain/dates';
import { getMonthIndex, getSwipeStep } from './month-paging';

/** Points of horizontal movement that start a swipe, and of vertical movement that rule one out. */
const SWIPE_THRESHOLD = 12;
const SLIDE_DURATION_MS = 220;
/** The fraction of a page from which a month slides in after a jump over other months. */
const JUMP_SLIDE_FRACTION = 0.2;

type MonthPagerProps = {
  month: IsoMonth;
  /** Points. */
  width: number;
  renderMonth: (month: IsoMonth) => ReactNode;
  onChangeMonth: (month: IsoMonth) => void;
};

/** The adjacent months are rendered at low priority ahead of a swipe, which then only moves them. */
export function MonthPager({ month, width, renderMonth, onChangeMonth }: MonthPagerProps): ReactElement {
  const index = getMonthIndex(month);
  const position = useSlidingPosition(index);
  const settledMonth = useDeferredValue<IsoMonth | null>(month, null);
  const preloadedMonths = settledMonth === null ? [] : [-1, 0, 1].map((step) => addMonths(settledMonth, step));
  const months = [...new Set([month, ...preloadedMonths])].sort();

  const pan = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    failOffsetY: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    onUpdate: ({ translationX }) => position.setValue(index - translationX / width),
    onDeactivate: (event) => {
      const step = event.canceled ? 0 : getSwipeStep(event, width);
      slideTo(position, index + step);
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

/** The month index at the viewport's left edge, which slides to each new `index`. */
function useSlidingPosition(index: number): Animated.Value {
  const [position] = useState(() => new Animated.Value(index));
  const previousIndexRef = useRef(index);
  useEffect(() => {
    const distance = index - previousIndexRef.current;
    previousIndexRef.current = index;
    if (Math.abs(distance) > 1) position.setValue(index - Math.sign(distance) * JUMP_SLIDE_FRACTION);
    if (distance !== 0) slideTo(position, index);
  }, [position, index]);
  return position;
}

function slideTo(position: Animated.Value, index: number): void {
  Animated.timing(position, {
    toValue: index,
    duration: SLIDE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
