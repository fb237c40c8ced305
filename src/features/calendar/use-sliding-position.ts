import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

const SLIDE_DURATION_MS = 220;
/** The fraction of a page from which a page slides in after a jump over other pages. */
const JUMP_SLIDE_FRACTION = 0.2;

type SlidingPosition = {
  /** The page index at the viewport's left edge, with a fraction between two pages. */
  position: Animated.Value;
  slideTo: (index: number) => void;
};

/** Slides to each new `index`. `onSettle` is called when a slide ends without interruption. */
export function useSlidingPosition(index: number, onSettle: () => void): SlidingPosition {
  const [position] = useState(() => new Animated.Value(index));
  const targetIndexRef = useRef(index);

  function slideTo(targetIndex: number): void {
    const distance = targetIndex - targetIndexRef.current;
    targetIndexRef.current = targetIndex;
    if (Math.abs(distance) > 1) position.setValue(targetIndex - Math.sign(distance) * JUMP_SLIDE_FRACTION);
    Animated.timing(position, {
      toValue: targetIndex,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(({ finished }) => {
      if (finished) onSettle();
    });
  }

  const slideToIndex = useEffectEvent(slideTo);
  useEffect(() => {
    if (index !== targetIndexRef.current) slideToIndex(index);
  }, [index]);

  return { position, slideTo };
}
