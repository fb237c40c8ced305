import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

type SwitchProps = {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

/** The drawing alone, for a larger control that has the switch role itself. */
export function SwitchTrack({ value }: { value: boolean }): ReactElement {
  const { colors } = useTheme();
  const offset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    const animation = Animated.timing(translateX, { toValue: offset, duration: 150, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [offset, translateX]);

  return (
    <View style={[styles.track, { backgroundColor: value ? colors.accent.default : colors.control.track }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.control.thumb, transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
