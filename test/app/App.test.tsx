import { act, screen, userEvent } from '@testing-library/react-native';

import { startSession } from '../../src/state/session-actions';
import { openTestAccount, stopRuntime } from '../support/open-test-account';
import { launchApp, renderApp } from '../support/render-app';

afterEach(() => jest.restoreAllMocks());

test('a signed-in user sees the tabs without a network', async () => {
  await renderApp({ arrange: async ({ platform }) => platform.network.setOnline(false) });

  expect(await screen.findAllByText('More')).not.toHaveLength(0);
});

test('the language setting applies at launch', async () => {
  await renderApp({ settings: { language: 'pt' } });

  expect(await screen.findAllByText('Mais')).not.toHaveLength(0);
});

test('Try again opens the account after a storage failure at launch', async () => {
  const { platform, runtime } = await openTestAccount();
  await stopRuntime(runtime);
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(platform.fileSystem, 'createDirectory').mockRejectedValueOnce(new Error('I/O error'));
  await launchApp(platform);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findAllByText('More')).not.toHaveLength(0);
});

test('a render error shows the failure screen, and Try again returns to the app', async () => {
  const { account } = await renderApp();
  jest.spyOn(console, 'error').mockImplementation();
  const { assignments } = account.store.getState();
  await act(async () => account.store.setState({ assignments: null }));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  await act(async () => account.store.setState({ assignments }));

  await userEvent.press(retryButton);

  expect(await screen.findAllByText('More')).not.toHaveLength(0);
});

test('a link that arrives while the session is expired opens after sign-in', async () => {
  const { platform, runtime, account } = await renderApp({
    arrange: (testAccount) => testAccount.platform.tokenStore.clearToken(),
  });
  platform.links.receiveUrl('turnout://day/2026-03-10');

  await act(() => startSession(runtime, platform.server.accounts.signIn(account.store.getState().user)));

  expect(await screen.findByRole('button', { name: 'Record change' })).toBeOnTheScreen();
});
