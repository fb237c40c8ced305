import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_HOUR } from '../../domain/dates';
import { formatDuration } from '../i18n/format-number';
import { spacing } from '../theme/tokens';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Chip, ChipRow } from './Chip';
import { Stepper } from './Stepper';
import { Text } from './Text';

/** `value`, `min`, `max`, `step` and `presets` are in minutes. */
type DurationSheetProps = SheetProps & {
  value: number;
  min?: number;
  max: number;
  step?: number;
  presets?: readonly number[];
  /** A line under the figure, such as "Rings at 05:15". */
  describeValue?: (minutes: number) => string;
  /** Called once with the confirmed value, after `onClose`. */
  onChange: (minutes: number) => void;
  /** Further controls, such as a button that restores the default. */
  children?: ReactNode;
};

export function DurationSheet(props: DurationSheetProps): ReactElement | null {
  return props.isVisible ? <OpenDurationSheet {...props} /> : null;
}

function OpenDurationSheet({
  value,
  min = 0,
  max,
  step = 5,
  presets = [],
  describeValue,
  onChange,
  children,
  ...sheetProps
}: DurationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  const stepperProps = { value: draft, min, max, onChange: setDraft };

  function confirmValue(): void {
    sheetProps.onClose();
    onChange(draft);
  }

  return (
    <BottomSheet {...sheetProps} action={{ label: t('actions.done'), onPress: confirmValue }}>
      <View>
        <Text variant="display" align="center" isTabular>
          {formatDuration(draft)}
        </Text>
        {describeValue && (
          <Text color="secondary" align="center">
            {describeValue(draft)}
          </Text>
        )}
      </View>
      <View style={styles.steppers}>
        <View style={styles.stepper}>
          <Stepper
            {...stepperProps}
            label={t('controls.hours')}
            step={MINUTES_PER_HOUR}
            formatValue={() => t('controls.hours')}
          />
        </View>
        <View style={styles.stepper}>
          <Stepper
            {...stepperProps}
            label={t('controls.minutes')}
            step={step}
            formatValue={() => t('controls.minutes')}
          />
        </View>
      </View>
      {presets.length > 0 && (
        <ChipRow style={styles.presets}>
          {presets.map((minutes) => (
            <Chip
              key={minutes}
              label={formatDuration(minutes)}
              isSelected={minutes === draft}
              onPress={() => setDraft(minutes)}
            />
          ))}
        </ChipRow>
      )}
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stepper: { flexGrow: 1 },
  presets: { justifyContent: 'center' },
});
