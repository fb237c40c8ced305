import { fireEventAsync, screen } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { z } from 'zod';

import { Button } from '../../../src/shared/ui/Button';
import { bindTextField, createFormValidator } from '../../../src/shared/ui/form';
import { TextField } from '../../../src/shared/ui/TextField';
import { renderComponent } from '../render-component';
import { pressButton } from './press-button';

const schema = z.object({ email: z.string().min(1, 'Enter an address').includes('@', 'Invalid address') });

function EmailForm({ onSubmit }: { onSubmit: (email: string) => void }) {
  const form = useFormik({
    initialValues: { email: '' },
    validate: createFormValidator(schema),
    onSubmit: ({ email }) => onSubmit(email),
  });
  return (
    <>
      <TextField label="E-mail" {...bindTextField(form, 'email')} />
      <Button label="Save" onPress={form.handleSubmit} />
    </>
  );
}

async function typeEmail(text: string) {
  const onSubmit = jest.fn();
  await renderComponent(<EmailForm onSubmit={onSubmit} />);
  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), text);
  return onSubmit;
}

test('a field shows no error while it is first typed in', async () => {
  await typeEmail('alex');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an invalid form shows the first error of a field and is not submitted', async () => {
  const onSubmit = await typeEmail('');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a valid form submits the typed text', async () => {
  const onSubmit = await typeEmail('alex@example.com');

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith('alex@example.com');
});
