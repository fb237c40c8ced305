import type { FormikProps } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { DateRange } from '../../domain/dates';
import type { Holiday } from '../../domain/holiday';
import type { CalendarInputs } from '../../domain/resolved-day';
import { useRecordForm } from '../../shared/navigation/use-record-form';
import { useToast } from '../../shared/ui/Toast';
import { useUndoToast } from '../../shared/ui/use-undo-toast';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useAccount } from '../../state/context';
import { deleteHoliday, saveHoliday } from '../../state/holiday-actions';
import { createFormValues, createHolidayFormSchema, type HolidayFormValues, validateRange } from './holiday-form';

type HolidayForm = {
  form: FormikProps<HolidayFormValues>;
  /** The calendar's inputs without the holiday that is being edited. */
  otherInputs: CalendarInputs;
  rangeError: string | null;
  deleteWithUndo: (holiday: Holiday) => void;
};

/** `holiday` is null for a new one. Its revision is the base of the edit. */
export function useHolidayForm(holiday: Holiday | null, initialDates: Partial<DateRange>): HolidayForm {
  const { t } = useTranslation('holidays');
  const account = useAccount();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const inputs = useCalendarInputs();
  const [id] = useState(() => holiday?.id ?? createUuid());
  const otherInputs = useMemo(
    () => ({ ...inputs, holidays: inputs.holidays.filter((other) => other.id !== id) }),
    [inputs, id],
  );

  const { form, writeAndClose } = useRecordForm<HolidayFormValues>({
    title: t(holiday === null ? 'form.newTitle' : 'form.editTitle'),
    initialValues: createFormValues(holiday, initialDates),
    schema: createHolidayFormSchema(otherInputs.holidays),
    async saveRecord({ range, status, sharedWithDepot }) {
      if (range === null) return;
      await saveHoliday(account, { id, ...range, status, sharedWithDepot }, holiday?.revision ?? null);
      showToast(t('form.saved'));
    },
  });

  function deleteWithUndo(deletedHoliday: Holiday): void {
    writeAndClose(async () => {
      await deleteHoliday(account, deletedHoliday);
      showUndoToast(t('form.deleted'), () => saveHoliday(account, deletedHoliday, null));
    });
  }

  const { range } = form.values;
  const rangeError = range === null && form.submitCount === 0 ? null : validateRange(range, otherInputs.holidays);
  return { form, otherInputs, rangeError, deleteWithUndo };
}
