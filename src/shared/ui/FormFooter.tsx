import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';
import type { RequestForm } from './use-request-form';

type FormFooterProps = {
  form: Pick<RequestForm<string>, 'formError' | 'isSubmitting' | 'submitForm'>;
  submitLabel: string;
  variant?: 'primary' | 'danger';
};

/** The `footer` of a Screen: the submit button, under the failure that concerns no single field. */
export function FormFooter({ form, submitLabel, variant = 'primary' }: FormFooterProps): ReactElement {
  return (
    <>
      {form.formError !== null && <Banner variant="danger" message={form.formError} />}
      <Button variant={variant} label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
