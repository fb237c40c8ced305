import { type FormikProps, type FormikValues, useFormik } from 'formik';
import { useRef } from 'react';
import type { ZodType } from 'zod';

import { createFormValidator } from '../ui/form';
import { useDiscardGuard } from '../ui/use-discard-guard';
import { useRunWrite } from '../ui/use-run-write';
import { useFormHeader } from './use-form-header';

type RecordFormOptions<Values> = {
  title: string;
  initialValues: Values;
  schema: ZodType;
  saveRecord: (values: Values) => Promise<void>;
};

type RecordForm<Values> = {
  form: FormikProps<Values>;
  /** Closes the screen after `write` succeeds, without asking about unsaved changes. */
  writeAndClose: (write: () => Promise<void>) => void;
};

/** A form screen for a record on the phone: header, validation and discard guard. A failed write keeps it open. */
export function useRecordForm<Values extends FormikValues>({
  title,
  initialValues,
  schema,
  saveRecord,
}: RecordFormOptions<Values>): RecordForm<Values> {
  const runWrite = useRunWrite();
  // Stays true after a successful write, so a second tap during the closing animation does nothing.
  const hasWriteStartedRef = useRef(false);
  const form = useFormik<Values>({
    initialValues,
    validate: createFormValidator(schema),
    onSubmit: async (values) => saveValues(values),
  });
  const leaveScreen = useDiscardGuard(form.dirty);
  // Save stays enabled: a local write is brief, and each header update renders the navigator again.
  useFormHeader({ title, onSave: submitForm, isSaving: false });

  /** Formik renders the form at each step of a submission, which only a form with errors to show needs. */
  function submitForm(): void {
    if (schema.safeParse(form.values).success) saveValues(form.values);
    else void form.submitForm();
  }

  function saveValues(values: Values): void {
    writeAndClose(() => saveRecord(values));
  }

  function writeAndClose(write: () => Promise<void>): void {
    if (hasWriteStartedRef.current) return;
    hasWriteStartedRef.current = true;
    runWrite(async () => {
      try {
        await write();
      } catch (error) {
        hasWriteStartedRef.current = false;
        throw error;
      }
      leaveScreen();
    });
  }

  return { form, writeAndClose };
}
