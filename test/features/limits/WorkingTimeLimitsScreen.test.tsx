import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_WORKING_TIME_LIMITS, WORKING_TIME_PRESETS } from '../../../src/domain/working-time-limits';
import { renderApp } from '../../support/render-app';

async function pressTexts(...texts: string[]) {
  for (const text of texts) await fireEventAsync.press(await screen.findByText(text));
}

async function openLimits(workingTimeLimits = DEFAULT_WORKING_TIME_LIMITS) {
  const { account } = await renderApp({ settings: { workingTimeLimits } });
  await pressTexts('More', 'Rest and working time');
  return () => account.store.getState().settings.workingTimeLimits;
}

test('a preset fills the editable fields', async () => {
  await openLimits();

  await pressTexts('Common UK rail limits');

  expect(await screen.findByText('72 h')).toBeOnTheScreen();
});

test('the rest away changes without the rest at headquarters', async () => {
  const getLimits = await openLimits();

  await pressTexts('Away', '8 h', 'Done');

  await waitFor(() => expect(getLimits()).toEqual({ ...DEFAULT_WORKING_TIME_LIMITS, minAwayRestMinutes: 480 }));
});

test('a limit on consecutive nights can be set', async () => {
  const getLimits = await openLimits();

  await pressTexts('Nights in a row', '4');

  await waitFor(() => expect(getLimits().maxConsecutiveNights).toBe(4));
});

test('an optional limit can be turned off', async () => {
  const getLimits = await openLimits(WORKING_TIME_PRESETS['uk-rail']);

  await pressTexts('Longest shift', 'Turn this limit off');

  await waitFor(() => expect(getLimits().maxShiftMinutes).toBeNull());
});
