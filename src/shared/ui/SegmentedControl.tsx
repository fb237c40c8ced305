import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { useSurfaceColors } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;
/** The share of the track that is divided evenly. The rest goes to the longer labels. */
const EVEN_WIDTH_PERCENT = 85;

type SegmentedControlProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  isLabelVisible?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  label,
  isLabelVisible = false,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { recessed } = useSurfaceColors();
  return (
    <View style={[styles.container, style]}>
      {isLabelVisible && (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: recessed }]}>
        {options.map((option) => (
          <Segment
            key={option.value}
            label={option.label}
            minWidth={`${EVEN_WIDTH_PERCENT / options.length}%`}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

type SegmentProps = { label: string; minWidth: `${number}%`; isSelected: boolean; onPress: () => void };

function Segment({ label, minWidth, isSelected, onPress }: SegmentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={[styles.segment, { minWidth }]}>
      <View style={[styles.thumb, isSelected && { backgroundColor: colors.control.selected }]}>
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'primary' : 'secondary'}
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  track: { flexDirection: 'row', borderRadius: radius.control },
  segment: { flexGrow: 1, flexShrink: 1, padding: TRACK_INSET },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.control - TRACK_INSET },
  label: { fontSize: 14 },
});
