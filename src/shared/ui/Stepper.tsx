import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/tokens';
import { IconButton } from './IconButton';
import { useSurfaceColors } from './surface';
import { Text } from './Text';

type StepperProps = {
  /** Names the buttons: "Increase <label>" and "Decrease <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  /** Use integers (percent, minutes), since fractional steps accumulate rounding errors. */
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { raised } = useSurfaceColors();
  return (
    <View style={[styles.stepper, { backgroundColor: raised }]}>
      <IconButton
        icon="remove"
        label={t('controls.decrease', { label })}
        color="accent"
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        aria-live="polite"
        weight="semibold"
        align="center"
        isTabular
        maxFontSizeMultiplier={1.4}
        style={styles.value}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={t('controls.increase', { label })}
        color="accent"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  value: { flexGrow: 1, minWidth: 44 },
});
