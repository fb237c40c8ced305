import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../support/render-app';
import { openMoreRow, pressControl } from '../../support/user-actions';

async function openSharing(options: Parameters<typeof renderApp>[0] = {}) {
  const { platform, account } = await renderApp(options);
  await openMoreRow('Sharing');
  return { platform, getSharing: () => platform.server.sharing.getSharing(account.userId) };
}

test('turning the swap finder on uploads the days and creates no feed', async () => {
  const { getSharing } = await openSharing();

  await fireEventAsync.press(await screen.findByRole('switch', { checked: false }));

  await waitFor(() => expect(getSharing().days).toHaveLength(67));
  expect(getSharing().feed).toBeNull();
});

test('a consent that cannot be sent stays off and says why', async () => {
  const { platform } = await openSharing();
  const consentSwitch = await screen.findByRole('switch');
  await act(async () => platform.network.setOnline(false));

  await fireEventAsync.press(consentSwitch);

  expect(await screen.findByText('You are offline. Connect and try again.')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test("the share sheet gets the feed's full address", async () => {
  const { platform, getSharing } = await openSharing();
  await pressControl('Create link');

  await pressControl('Share link');

  expect(platform.documents.getSharedTexts()).toEqual([`https://api.example.com${getSharing().feed?.path}`]);
});

test('a phone without the address can replace it', async () => {
  const feed = { path: '/feeds/old.ics', createdAt: '2026-03-01T08:00:00Z' };
  const { getSharing } = await openSharing({
    arrange: async ({ platform, account }) =>
      Object.assign(platform.server.sharing.getSharing(account.userId), { feed }),
  });
  await screen.findByText(/only on the phone that created it/);
  await pressControl('Replace link');

  await pressControl('Replace');

  await screen.findByText('Link replaced');
  expect(screen.getByText(`https://api.example.com${getSharing().feed?.path}`)).toBeOnTheScreen();
});
