import { type FormikErrors, type FormikProps, getIn, setIn } from 'formik';
import i18next from 'i18next';
import { z, type ZodType } from 'zod';

import { formatNumber } from '../i18n/format-number';

type Form<Values> = Pick<FormikProps<Values>, 'values' | 'getFieldMeta' | 'setFieldValue' | 'setFieldTouched'>;

type TextFieldName<Values> = { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values] &
  string;

/** A field of an array's item, e.g. "allowances.0.name". */
type ItemFieldName<Values> = `${keyof Values & string}.${number}.${string}`;

type TextFieldBinding = {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/** A formik `validate` function that reports the first issue of each field. The schema's messages are shown as they are. */
export function createFormValidator<Values>(schema: ZodType): (values: Values) => FormikErrors<Values> {
  return (values) => {
    let errors: FormikErrors<Values> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      // An issue of the whole object has no path, and must still block the submission.
      const path = issue.path.join('.') || 'form';
      if (getIn(errors, path) === undefined) errors = setIn(errors, path, issue.message) as FormikErrors<Values>;
    }
    return errors;
  };
}

/** Null until the field has lost focus or the form has been submitted. */
export function getFieldError<Values>(
  form: Form<Values>,
  name: (keyof Values & string) | ItemFieldName<Values>,
): string | null {
  const { touched, error } = form.getFieldMeta(name);
  return touched && error ? error : null;
}

/** Props to spread on a TextField. */
export function bindTextField<Values>(
  form: Form<Values>,
  name: TextFieldName<Values> | ItemFieldName<Values>,
): TextFieldBinding {
  return {
    value: form.getFieldMeta<string>(name).value,
    error: getFieldError(form, name),
    onChangeText: (text) => void form.setFieldValue(name, text),
    onBlur: () => void form.setFieldTouched(name, true),
  };
}

/** Trimmed text of at most `maxLength` characters. Inputs have no `maxLength` prop, which would cut pasted text. */
export function createTextSchema(maxLength: number): z.ZodString {
  const message = i18next.t('validation.tooLong', { limit: formatNumber(maxLength) });
  return z.string().trim().max(maxLength, message);
}
