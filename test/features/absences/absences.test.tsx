import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Absence } from '../../../src/domain/absence';
import { refreshReferenceTables } from '../../../src/services/reference-sync';
import { saveAbsence } from '../../../src/state/absence-actions';
import { createAbsence } from '../../factories/calendar';
import { createFakePlatform, type FakePlatform } from '../../fakes/create-fake-platform';
import { pressButton } from '../../shared/ui/press-button';
import { renderApp } from '../../support/render-app';

const SICK_LEAVE = { code: 'SICK', label: 'Sick leave' };

function createPlatformWithCodes() {
  const platform = createFakePlatform();
  platform.server.reference.publishTable('codes', [
    { kind: 'absence', ...SICK_LEAVE },
    { kind: 'due', code: 'MED', label: 'Medical examination' },
  ]);
  return platform;
}

async function openDay(date: string, absences: Absence[] = []) {
  const testAccount = await renderApp({
    platform: createPlatformWithCodes(),
    url: `turnout://day/${date}`,
    arrange: ({ account }) => Promise.all(absences.map((absence) => saveAbsence(account, absence))),
  });
  await screen.findByText('This day');
  return testAccount;
}

async function openCodeSheet(options: Parameters<typeof renderApp>[0]) {
  await renderApp({ url: 'turnout://day/2026-03-05', ...options });
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Add absence' }));
  await pressButton('Absence code, Choose');
}

async function startSickLeave(extent = 'Full day') {
  await pressButton('Add absence');
  await fireEventAsync.press(screen.getByRole('radio', { name: extent }));
  await pressButton('Absence code, Choose');
  await fireEventAsync.press(await screen.findByRole('radio', { name: /Sick leave/ }));
}

async function pickLastDay(date: string) {
  await fireEventAsync.press(screen.getByRole('button', { name: /^Last day/ }));
  await fireEventAsync.changeText(screen.getByLabelText('Date picker'), date);
  await pressButton('Done');
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Absence saved');
}

async function openCalendar(platform: FakePlatform) {
  await act(async () => platform.links.receiveUrl('turnout://calendar'));
}

async function listAlarmIds({ scheduler }: FakePlatform) {
  return (await scheduler.listPending()).map(({ id }) => id);
}

test('the calendar cell shows a saved absence in place of the shift', async () => {
  const { platform } = await openDay('2026-03-05');
  await startSickLeave();

  await saveForm();

  await openCalendar(platform);
  expect(await screen.findByRole('button', { name: /^Thursday 5 March 2026, Sick leave/ })).toBeOnTheScreen();
});

test('the code of an earlier absence is one tap away', async () => {
  await openDay('2026-03-05', [createAbsence({ ...SICK_LEAVE, startDate: '2026-02-10', endDate: '2026-02-10' })]);
  await pressButton('Add absence');

  await pressButton('Sick leave');

  expect(screen.getByRole('button', { name: 'Absence code, SICK · Sick leave' })).toBeOnTheScreen();
});

test('a range of absence cancels the alarms of its days only', async () => {
  const { platform } = await openDay('2026-03-05');
  await waitFor(async () => expect(await listAlarmIds(platform)).toContain('alarm-2026-03-05'));
  await startSickLeave('Several days');
  await pickLastDay('2026-03-09');

  await saveForm();

  await waitFor(async () => expect((await listAlarmIds(platform)).sort()[0]).toBe('alarm-2026-03-10'));
});

test('an hour of absence lowers the hours worked in Summary from 352 to 351', async () => {
  const { platform } = await openDay('2026-03-03');
  await startSickLeave('Hours');

  await saveForm();

  await openCalendar(platform);
  await fireEventAsync.press(screen.getByText('Summary'));
  expect(await screen.findByText(/^351\sh$/)).toBeOnTheScreen();
});

test('an overlapping range names the other absence and is not saved', async () => {
  const stored = createAbsence({ label: 'Jury service', startDate: '2026-03-09', endDate: '2026-03-11' });
  const { account } = await openDay('2026-03-05', [stored]);
  await startSickLeave('Several days');
  await pickLastDay('2026-03-09');

  await pressButton('Save');

  expect(screen.getByText('Overlaps Jury service (9–11 Mar).')).toBeOnTheScreen();
  expect(account.store.getState().absences).toEqual([stored]);
});

test('editing a range changes the stored absence', async () => {
  const stored = createAbsence({ ...SICK_LEAVE, startDate: '2026-03-05', endDate: '2026-03-11' });
  const { account } = await openDay('2026-03-06', [stored]);
  await pressButton('Edit absence');
  await pickLastDay('2026-03-09');

  await saveForm();

  expect(account.store.getState().absences).toEqual([{ ...stored, endDate: '2026-03-09' }]);
});

test('Undo restores a deleted absence', async () => {
  const stored = createAbsence({ startDate: '2026-03-05', endDate: '2026-03-05' });
  const { account } = await openDay('2026-03-05', [stored]);
  await pressButton('Edit absence');
  await pressButton('Delete absence');
  await screen.findByRole('button', { name: 'Add absence' });

  await pressButton('Undo');

  await waitFor(() => expect(account.store.getState().absences).toEqual([stored]));
});

test('offline, the cached absence codes are offered without the due-date codes', async () => {
  await openCodeSheet({
    platform: createPlatformWithCodes(),
    async arrange({ account, platform }) {
      await refreshReferenceTables(account);
      // The query cache is written to storage in a later task.
      await waitFor(async () => expect((await platform.keyValueStore.getAllKeys()).join()).toContain('codes'));
      platform.network.setOnline(false);
    },
  });

  expect(await screen.findByRole('radio', { name: /Sick leave/ })).toBeOnTheScreen();
  expect(screen.queryByText('Medical examination')).not.toBeOnTheScreen();
});

test('offline without cached codes, the sheet asks for a connection', async () => {
  await openCodeSheet({ arrange: async ({ platform }) => platform.network.setOnline(false) });

  expect(await screen.findByText('You are offline. Connect and try again.')).toBeOnTheScreen();
});

test('with no codes on the server, the sheet says so', async () => {
  await openCodeSheet({});

  expect(await screen.findByText('No absence codes yet')).toBeOnTheScreen();
});
