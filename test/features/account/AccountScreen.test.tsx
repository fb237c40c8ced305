import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_PASSWORD } from '../../../dev/fake-server/routes/accounts';
import { saveHoliday } from '../../../src/state/holiday-actions';
import { createHoliday } from '../../factories/calendar';
import { renderApp } from '../../support/render-app';
import { fillFields, pressControl } from '../../support/user-actions';

async function openAccountScreen(options: Parameters<typeof renderApp>[0] = {}) {
  const testAccount = await renderApp(options);
  await pressControl(/^More/);
  await pressControl(/Alex Morgan/);
  return testAccount;
}

it('removes a phone from the list when it is signed out', async () => {
  await openAccountScreen({
    arrange: async ({ account, platform }) =>
      platform.server.accounts.signIn(account.store.getState().user, 'Old phone'),
  });
  await pressControl('Sign out Old phone');

  await pressControl('Sign out');

  await waitFor(() => expect(screen.queryByText('Old phone')).toBeNull());
});

it.each([
  [DEFAULT_PASSWORD, 'Password changed'],
  ['not my password', 'Wrong password'],
])('answers the current password "%s" with "%s"', async (currentPassword, expectedMessage) => {
  await openAccountScreen();
  await pressControl('Change password');
  await fillFields({ 'Current password': currentPassword, 'New password': 'battery staple' });

  await pressControl('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('cancels the alarms at sign-out', async () => {
  const { platform } = await openAccountScreen();
  await waitFor(async () => expect(await platform.scheduler.listPending()).not.toEqual([]));
  await pressControl('Sign out');
  await screen.findByText('Sign out?');

  await pressControl('Sign out');

  await screen.findByText('Welcome to Turnout');
  await waitFor(async () => expect(await platform.scheduler.listPending()).toEqual([]));
});

it('warns of changes without a backup before sign-out', async () => {
  await openAccountScreen({ arrange: async ({ platform }) => platform.network.setOnline(false) });

  await pressControl('Sign out');

  expect(await screen.findByText(/Your latest changes are not backed up/)).toBeOnTheScreen();
});

it('warns of an unsent request before sign-out', async () => {
  await openAccountScreen({
    arrange({ account, platform }) {
      platform.network.setOnline(false);
      return saveHoliday(account, createHoliday(), null);
    },
  });

  await pressControl('Sign out');

  expect(await screen.findByText(/1 swap or holiday request has not been sent yet/)).toBeOnTheScreen();
});
