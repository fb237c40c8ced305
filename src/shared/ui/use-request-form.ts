import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';

import { bindTextField, createFormValidator } from './form';

/** `field` is null for a failure of the whole form. */
type FormFailure<Field> = { field: Field | null; message: string };

type TextValues<Field extends string> = Record<Field, string>;

type RequestFormOptions<Field extends string> = {
  initialValues: TextValues<Field>;
  schema: ZodType<NoInfer<TextValues<Field>>>;
  /** Receives the output of `schema`. */
  sendRequest: (values: NoInfer<TextValues<Field>>) => Promise<void>;
  describeFailure: (error: unknown) => FormFailure<NoInfer<Field>>;
};

export type RequestForm<Field extends string> = Pick<
  FormikProps<TextValues<Field>>,
  'values' | 'dirty' | 'isSubmitting'
> & {
  /** The message of a failure that concerns no single field. */
  formError: string | null;
  bindField(name: Field): ReturnType<typeof bindTextField>;
  submitForm(): void;
  clearErrors(): void;
};

/** A form of text fields that is sent to the server. A field shows the server's rejection until its text changes. */
export function useRequestForm<Field extends string>({
  initialValues,
  schema,
  sendRequest,
  describeFailure,
}: RequestFormOptions<Field>): RequestForm<Field> {
  const [failure, setFailure] = useState<(FormFailure<Field> & { values: TextValues<Field> }) | null>(null);
  const form = useFormik<TextValues<Field>>({
    initialValues,
    validate: createFormValidator(schema),
    async onSubmit(values) {
      setFailure(null);
      try {
        await sendRequest(schema.parse(values));
      } catch (error) {
        setFailure({ ...describeFailure(error), values });
      }
    },
  });

  return {
    values: form.values,
    dirty: form.dirty,
    isSubmitting: form.isSubmitting,
    formError: failure?.field === null ? failure.message : null,
    bindField(name) {
      const binding = bindTextField<TextValues<string>>(form as FormikProps<TextValues<string>>, name);
      const isRejected = failure?.field === name && failure.values[name] === binding.value;
      return isRejected ? { ...binding, error: failure.message } : binding;
    },
    submitForm() {
      Keyboard.dismiss();
      if (!form.isSubmitting) void form.submitForm();
    },
    clearErrors() {
      setFailure(null);
      void form.setTouched({}, false);
    },
  };
}
