import { type FormikProps, useFormik } from 'formik';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { IsoDate } from '../../domain/dates';
import type { Holiday } from '../../domain/holiday';
import type { CalendarInputs } from '../../domain/resolved-day';
import { useToast } from '../../shared/ui/Toast';
import { useDiscardGuard } from '../../shared/ui/use-discard-guard';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useAccount } from '../../state/context';
import { deleteHoliday, saveHoliday } from '../../state/holiday-actions';
import { createFormValues, type HolidayFormValues, validateRange } from './holiday-form';

type HolidayForm = {
  form: FormikProps<HolidayFormValues>;
  /** The calendar's inputs without the holiday that is being edited. */
  otherInputs: CalendarInputs;
  rangeError: string | null;
  deleteWithUndo: (holiday: Holiday) => void;
};

/** `holiday` is null for a new one. Its revision is the base of the edit. */
export function useHolidayForm(holiday: Holiday | null, startDate: IsoDate | null): HolidayForm {
  const { t } = useTranslation(['holidays', 'common']);
  const account = useAccount();
  const showToast = useToast();
  const runWrite = useRunWrite();
  const inputs = useCalendarInputs();
  const [id] = useState(() => holiday?.id ?? createUuid());
  const otherInputs = useMemo(
    () => ({ ...inputs, holidays: inputs.holidays.filter((other) => other.id !== id) }),
    [inputs, id],
  );
  const isWritingRef = useRef(false);

  /** A second write from a double tap would name a stale revision. */
  function writeOnce(write: () => Promise<void>): void {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    runWrite(async () => {
      await write().catch((error: unknown) => {
        isWritingRef.current = false;
        throw error;
      });
      leaveScreen();
    });
  }

  const form = useFormik<HolidayFormValues>({
    initialValues: createFormValues(holiday, startDate),
    validate({ range }) {
      const error = validateRange(range, otherInputs.holidays);
      return error === null ? {} : { range: error };
    },
    onSubmit({ range, status, sharedWithDepot }) {
      if (range === null) return;
      writeOnce(async () => {
        await saveHoliday(account, { id, ...range, status, sharedWithDepot }, holiday?.revision ?? null);
        showToast(t('form.saved'));
      });
    },
  });
  const leaveScreen = useDiscardGuard(form.dirty);

  function deleteWithUndo(deletedHoliday: Holiday): void {
    writeOnce(async () => {
      await deleteHoliday(account, deletedHoliday);
      showToast(t('form.deleted'), {
        label: t('common:actions.undo'),
        onPress: () => runWrite(() => saveHoliday(account, deletedHoliday, null)),
      });
    });
  }

  const { range } = form.values;
  const rangeError = range === null && form.submitCount === 0 ? null : validateRange(range, otherInputs.holidays);
  return { form, otherInputs, rangeError, deleteWithUndo };
}
