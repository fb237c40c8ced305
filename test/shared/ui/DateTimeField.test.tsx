import { fireEventAsync, screen } from '@testing-library/react-native';

import type { DateTimePicker } from '../../../src/platform/date-time-picker';
import { TimeField } from '../../../src/shared/ui/DateTimeField';
import { fakeDateTimePicker } from '../../fakes/fake-date-time-picker';
import { renderComponent } from '../render-component';
import { pressButton } from './press-button';

async function pickEndTime(presentation: DateTimePicker['presentation'], time: string) {
  const onChange = jest.fn();
  await renderComponent(<TimeField label="End" value="21:10" onChange={onChange} />, {
    dateTimePicker: { ...fakeDateTimePicker, presentation },
  });
  await pressButton('End, 21:10');
  await fireEventAsync.changeText(screen.getByLabelText('Time picker'), time);
  return onChange;
}

test('an inline picker reports its value on Done', async () => {
  const onChange = await pickEndTime('inline', '23:00');

  await pressButton('Done');

  expect(onChange.mock.calls).toEqual([['23:00']]);
});

test('cancelling an inline picker reports nothing', async () => {
  const onChange = await pickEndTime('inline', '23:00');

  await pressButton('Cancel');

  expect(onChange).not.toHaveBeenCalled();
});

test('a dialog picker reports its value and closes', async () => {
  const onChange = await pickEndTime('dialog', '23:00');

  expect(onChange.mock.calls).toEqual([['23:00']]);
  expect(screen.queryByLabelText('Time picker')).toBeNull();
});
