import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createOverride, createRotation } from '../../factories/calendar';
import { createNightTrip, createTrip } from '../../factories/timetable';
import { renderApp } from '../../support/render-app';

async function publishReference({ platform }) {
  const { reference } = platform.server;
  reference.publishTimetable([createTrip({ weekdays: [1, 2] }), createNightTrip()]);
  reference.publishTable('radio', [{ line: 'Harbour Line', station: 'Central', section: '', channel: '61' }]);
  reference.publishTable('contacts', [{ name: 'Control', role: '', phone: '+44 (0)20 7946-0100' }]);
}

async function openReference(options = {}) {
  const testAccount = await renderApp({ arrange: publishReference, ...options });
  await userEvent.press(await screen.findByText('Reference'));
  return testAccount;
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

test('a stop after midnight is marked +1', async () => {
  await openReference();

  typeQuery('529');

  expect(await screen.findByLabelText('Harbour, arrives 01:43 +1')).toBeOnTheScreen();
});

test('a stop shows its radio channel', async () => {
  await openReference();

  typeQuery('529');

  expect(await screen.findByLabelText('Central, departs 22:30, Channel 61')).toBeOnTheScreen();
});

test('a train that does not run today names the date of the variant shown', async () => {
  await openReference();

  typeQuery('4412');

  expect(await screen.findByText(/Does not run on Wed 4 Mar 2026.*runs on Tue 3 Mar 2026/)).toBeOnTheScreen();
});

test('a station opens on today after another date was chosen for a train', async () => {
  await openReference();
  typeQuery('529');
  await userEvent.press(await screen.findByRole('button', { name: /^Date/ }));
  fireEvent.changeText(screen.getByLabelText('Date picker'), '2026-03-08');
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  typeQuery('');

  await userEvent.press(await screen.findByRole('button', { name: 'São Bento' }));

  expect(await screen.findByText('Wed 4 Mar 2026')).toBeOnTheScreen();
});

test('an expired timetable names its last date', async () => {
  await openReference({ now: '2027-03-04T09:00:00Z' });

  typeQuery('529');

  expect(await screen.findByText(/has expired.*31 Dec 2026/)).toBeOnTheScreen();
});

test('a radio channel under the heading of its line does not repeat the line', async () => {
  await openReference();

  await userEvent.press(screen.getByRole('radio', { name: 'Radio' }));

  expect(await screen.findAllByText('Harbour Line')).toEqual([screen.getByRole('heading', { name: 'Harbour Line' })]);
});

test('a radio channel among search results names its line', async () => {
  await openReference();
  await userEvent.press(screen.getByRole('radio', { name: 'Radio' }));

  typeQuery('central');

  expect(await screen.findByText('Harbour Line')).not.toHaveProp('role', 'heading');
});

test('a contact is called without the bracketed trunk prefix', async () => {
  const { platform } = await openReference();
  await userEvent.press(screen.getByRole('radio', { name: 'Contacts' }));

  await userEvent.press(await screen.findByRole('button', { name: /^Call Control/ }));

  expect(platform.links.getOpenedUrls()).toEqual(['tel:+442079460100']);
});

test('pinning a station adds the Pinned section', async () => {
  await openReference();

  await userEvent.press(await screen.findByRole('button', { name: 'Pin São Bento' }));

  expect(await screen.findByText('Pinned')).toBeOnTheScreen();
});

test('a called contact appears under Recent', async () => {
  await openReference();
  await userEvent.press(screen.getByRole('radio', { name: 'Contacts' }));

  await userEvent.press(await screen.findByRole('button', { name: /^Call Control/ }));

  expect(await screen.findByText('Recent')).toBeOnTheScreen();
});

test('a table that was never downloaded says how to get it', async () => {
  await openReference({ arrange: async ({ platform }) => platform.network.setOnline(false) });

  expect(await screen.findByText(/Connect once to download/)).toBeOnTheScreen();
});

test('a train number in a day’s description opens its timetable for that date', async () => {
  const rotation = createRotation({ description: 'Trains 4412, 9999' });
  const overrides = [createOverride({ date: '2026-03-10', rotation })];
  await renderApp({ arrange: publishReference, overrides, url: 'turnout://day/2026-03-10' });

  await userEvent.press(await screen.findByRole('button', { name: 'Timetable of train 4412' }));

  expect(await screen.findByText('Tue 10 Mar 2026')).toBeOnTheScreen();
});
