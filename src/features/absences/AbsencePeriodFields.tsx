import type { FormikProps } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AbsenceViolation } from '../../domain/absence-checks';
import { getLaterDate, type IsoDate, MINUTES_PER_DAY } from '../../domain/dates';
import { formatDuration } from '../../shared/i18n/format-number';
import { DateField } from '../../shared/ui/DateTimeField';
import { DurationSheet } from '../../shared/ui/DurationSheet';
import { SelectField } from '../../shared/ui/SelectField';
import { type AbsenceFormValues, describeViolation } from './absence-form';

const MIN_MINUTES = 5;
const PRESET_MINUTES = [30, 60, 120, 180, 240];

type AbsencePeriodFieldsProps = { form: FormikProps<AbsenceFormValues>; violation: AbsenceViolation | null };

export function AbsencePeriodFields({ form, violation }: AbsencePeriodFieldsProps): ReactElement {
  const { t } = useTranslation('absences');
  const [isDurationOpen, setIsDurationOpen] = useState(false);
  const { extent, startDate, endDate, minutes } = form.values;

  function getError(...kinds: AbsenceViolation['kind'][]): string | null {
    return violation !== null && kinds.includes(violation.kind) ? describeViolation(violation) : null;
  }

  function changeStartDate(date: IsoDate): void {
    void form.setValues({
      ...form.values,
      startDate: date,
      endDate: extent === 'range' ? getLaterDate(date, endDate) : date,
    });
  }

  return (
    <>
      <DateField
        label={t(extent === 'range' ? 'firstDay' : 'date')}
        value={startDate}
        error={getError('not-working-day')}
        onChange={changeStartDate}
      />
      {extent === 'range' && (
        <DateField
          label={t('lastDay')}
          value={endDate}
          error={getError('end-before-start', 'range-too-long')}
          onChange={(date) => void form.setFieldValue('endDate', date)}
        />
      )}
      {extent === 'hours' && (
        <SelectField
          label={t('duration')}
          value={formatDuration(minutes)}
          icon="timer"
          error={getError('exceeds-shift')}
          isOpen={isDurationOpen}
          onPress={() => setIsDurationOpen(true)}
        />
      )}
      <DurationSheet
        isVisible={isDurationOpen}
        title={t('duration')}
        value={minutes}
        min={MIN_MINUTES}
        max={MINUTES_PER_DAY}
        presets={PRESET_MINUTES}
        onChange={(value) => void form.setFieldValue('minutes', value)}
        onClose={() => setIsDurationOpen(false)}
      />
    </>
  );
}
