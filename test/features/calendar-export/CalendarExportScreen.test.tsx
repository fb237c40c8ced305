import { fireEventAsync, screen } from '@testing-library/react-native';

import type { TestAccountOptions } from '../../support/open-test-account';
import { renderApp } from '../../support/render-app';
import { pressControl } from '../../support/user-actions';

async function renderExportScreen(options: TestAccountOptions = { calendarPermission: 'granted' }) {
  const testAccount = await renderApp(options);
  await fireEventAsync.press(await screen.findByText('More'));
  await pressControl(/^Export to phone calendar/);
  return testAccount;
}

afterEach(() => jest.restoreAllMocks());

test('exports to the chosen calendar and shows the count', async () => {
  await renderExportScreen();
  await fireEventAsync.press(await screen.findByText('Personal'));
  await pressControl(/^Family/, 'radio');

  await pressControl('Export');

  expect(await screen.findByText('64 events added to Family.')).toBeOnTheScreen();
});

test('a repeated export says that nothing changed', async () => {
  await renderExportScreen();
  await pressControl('Export');
  await screen.findByText('64 events added to Personal.');

  await pressControl('Export');

  expect(await screen.findByText(/Everything was already up to date/)).toBeOnTheScreen();
});

test('links to the settings after access is denied', async () => {
  const { platform } = await renderExportScreen({ promptAnswer: 'denied' });
  await pressControl('Allow calendar access');

  await pressControl('Open settings');

  expect(platform.links.getOpenedSettingsPages()).toEqual(['app']);
});

test('says so when the export does not finish', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { platform } = await renderExportScreen();
  jest.spyOn(platform.deviceCalendar, 'saveEvent').mockRejectedValue(new Error('calendar is read-only'));

  await pressControl('Export');

  expect(await screen.findByText('The export did not finish.')).toBeOnTheScreen();
});

test('removes the exported events after a confirmation', async () => {
  await renderExportScreen();
  await pressControl('Export');
  await screen.findByText('64 events added to Personal.');
  await pressControl('Remove exported events');

  await pressControl('Remove');

  expect(await screen.findByText('64 events removed from Personal.')).toBeOnTheScreen();
});
