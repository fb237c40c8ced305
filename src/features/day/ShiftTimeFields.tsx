import { FieldRow } from '../../shared/ui/FieldRow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMinutesBetween, type IsoDate } from '../../domain/dates';
import { getShiftInterval, isTimedRotation, type Rotation } from '../../domain/rotation';
import { getDateAt } from '../../domain/time-zone';
import { formatDate } from '../../shared/i18n/format-date';
import { formatDuration } from '../../shared/i18n/format-number';
import { spacing } from '../../shared/theme/tokens';
import { TimeField } from '../../shared/ui/DateTimeField';
import { bindTextField, getFieldError } from '../../shared/ui/form';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { Text } from '../../shared/ui/Text';
import { TextField } from '../../shared/ui/TextField';
import { useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import { type ChangeForm, changeTimes, isNextDayImplied } from './change-form';

type ShiftTimeFieldsProps = { date: IsoDate; planned: Rotation | null; form: ChangeForm };

export function ShiftTimeFields({ date, planned, form }: ShiftTimeFieldsProps): ReactElement {
  return (
    <>
      <StopFields stop="start" planned={planned} form={form} />
      <StopFields stop="end" planned={planned} form={form} />
      <EndDayField date={date} form={form} />
    </>
  );
}

function StopFields({
  stop,
  planned,
  form,
}: Omit<ShiftTimeFieldsProps, 'date'> & { stop: 'start' | 'end' }): ReactElement {
  const { t } = useTranslation('day');
  const { values } = form;
  const timeName = `${stop}Time` as const;
  const placeName = `${stop}Place` as const;

  function getPlannedHint(name: typeof timeName | typeof placeName): string | undefined {
    const value = planned?.[name];
    return value && value !== values[name] ? t('form.planned', { value }) : undefined;
  }

  return (
    <FieldRow>
      <TimeField
        label={t(`form.${stop}`)}
        value={values[timeName]}
        initialTime={values.startTime ?? undefined}
        hint={getPlannedHint(timeName)}
        error={getFieldError(form, timeName)}
        onChange={(time) => void form.setValues(changeTimes(values, { [timeName]: time }))}
      />
      <TextField
        label={t(`form.${placeName}`)}
        hint={getPlannedHint(placeName)}
        autoCapitalize="words"
        returnKeyType="done"
        {...bindTextField(form, placeName)}
      />
    </FieldRow>
  );
}

function EndDayField({ date, form }: Omit<ShiftTimeFieldsProps, 'planned'>): ReactElement | null {
  const { t } = useTranslation('day');
  const timeZone = useAccountState(selectTimeZone);
  const { values } = form;
  if (!isTimedRotation(values)) {
    return values.startTime === null && values.endTime === null ? (
      <Text variant="caption" color="secondary">
        {t('form.spareHint')}
      </Text>
    ) : null;
  }

  const { startAt, endAt } = getShiftInterval(date, values, timeZone);
  return (
    <View style={styles.switch}>
      <SwitchRow
        variant="field"
        title={t('form.endsNextDay')}
        subtitle={t('form.endsOn', {
          date: formatDate(getDateAt(endAt, timeZone)),
          duration: formatDuration(getMinutesBetween(startAt, endAt)),
        })}
        value={values.endsNextDay}
        isDisabled={isNextDayImplied(values)}
        onChange={(endsNextDay) => void form.setFieldValue('endsNextDay', endsNextDay)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switch: { marginVertical: -spacing.sm },
});
