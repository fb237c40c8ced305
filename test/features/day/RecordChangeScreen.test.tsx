import { fireEventAsync, screen } from '@testing-library/react-native';

import { saveOverride } from '../../../src/state/override-actions';
import { createOverride, parseRotation } from '../../factories/calendar';
import { DATE, openDay } from './open-day';

async function openForm(options: Parameters<typeof openDay>[0] = {}) {
  const app = await openDay(options);
  await pressText(/^(Record|Edit) change$/);
  return app;
}

function pressText(text: string | RegExp) {
  return fireEventAsync.press(screen.getByText(text));
}

async function saveForm() {
  await pressText('Save');
  await screen.findByText('This day');
}

test('a quick late finish moves the end time', async () => {
  const { getOverride } = await openForm();
  await pressText('+15 min');

  await saveForm();

  expect(getOverride()?.rotation).toMatchObject({ code: '402', startTime: '07:00', endTime: '15:15' });
});

test('a change keeps the id of a swap that arrived while the form was open', async () => {
  const { account, getOverride } = await openForm();
  await pressText('+15 min');
  await saveOverride(account, createOverride({ date: DATE, swapId: 'swap-1' }));

  await saveForm();

  expect(getOverride()).toMatchObject({ swapId: 'swap-1', rotation: { endTime: '15:15' } });
});

test('a working day can become a rest day', async () => {
  const { getOverride } = await openForm();
  await pressText('Rest day');

  await saveForm();

  expect(getOverride()?.rotation.isRestDay).toBe(true);
});

test('a rotation picked from the schedule fills the form', async () => {
  await openForm();
  await pressText('Pick another rotation');
  await fireEventAsync.changeText(screen.getByLabelText('Search code, time or place'), '605');

  await pressText('605');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('605');
});

test('a working day can become a spare day', async () => {
  const { getOverride } = await openForm();
  await pressText('Pick another rotation');
  await pressText('Spare day');

  await saveForm();

  expect(getOverride()?.rotation).toMatchObject({ isRestDay: false, startTime: null, endTime: null });
});

test('a conflict shows before saving', async () => {
  await openForm({ overrides: [createOverride({ date: DATE, rotation: parseRotation('11:00-19:00') })] });

  await pressText('+1 h');

  expect(screen.getByText('Leaves 11 h rest')).toBeOnTheScreen();
});

test('editing a swapped day keeps its swap', async () => {
  const { getOverride } = await openForm({ overrides: [createOverride({ date: DATE, swapId: 'swap-1' })] });
  await pressText('+15 min');

  await saveForm();

  expect(getOverride()).toMatchObject({ swapId: 'swap-1', rotation: { endTime: '17:15' } });
});

test('saving an untouched form records no change', async () => {
  const { getOverride } = await openForm();

  await saveForm();

  expect(getOverride()).toBeUndefined();
});

test('a failed save says so and keeps the entered values', async () => {
  const { account } = await openForm();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(account.personalDatabase, 'executeBatch').mockRejectedValue(new Error('Disk full'));
  await fireEventAsync.changeText(screen.getByLabelText('Reason'), 'Signal failure');

  await pressText('Save');

  expect(await screen.findByText('This could not be saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Signal failure');
});
