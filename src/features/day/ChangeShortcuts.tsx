import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { extendShift, isTimedRotation, normalizeRotation } from '../../domain/rotation';
import { findPlanVersion } from '../../domain/schedule-rotations';
import { formatDuration } from '../../shared/i18n/format-number';
import { spacing } from '../../shared/theme/tokens';
import { Chip, ChipRow } from '../../shared/ui/Chip';
import { useCalendarInputs } from '../../state/calendar-hooks';
import type { ChangeForm } from './change-form';
import { RotationPickerSheet } from './RotationPickerSheet';

const LATE_FINISH_MINUTES = [15, 60];

type ChangeShortcutsProps = { date: IsoDate; form: ChangeForm };

export function ChangeShortcuts({ date, form }: ChangeShortcutsProps): ReactElement {
  const { t } = useTranslation('day');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const version = findPlanVersion(useCalendarInputs(), date);
  const { values } = form;

  return (
    <>
      <ChipRow style={styles.chips}>
        {version && <Chip label={t('form.pickRotation')} onPress={() => setIsPickerOpen(true)} />}
        {isTimedRotation(values) &&
          LATE_FINISH_MINUTES.map((minutes) => {
            const extendedValues = extendShift(values, minutes);
            return (
              <Chip
                key={minutes}
                label={`+${formatDuration(minutes)}`}
                aria-label={t('form.finishLater', { duration: formatDuration(minutes) })}
                isDisabled={extendedValues === null}
                onPress={() => void form.setValues(extendedValues ?? values)}
              />
            );
          })}
      </ChipRow>
      {version && isPickerOpen && (
        <RotationPickerSheet
          version={version}
          onSelect={(rotation) => void form.setValues({ ...values, ...normalizeRotation(rotation) })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -spacing.xs },
});
