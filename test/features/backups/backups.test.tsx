import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '../../../src/domain/dates';
import { backUpIfDue } from '../../../src/services/backups/run-backup';
import { addNote, createArchive, listAccountBackupIds, readNoteTexts } from '../../support/backups';
import { getOpenAccount, openTestAccount, type TestAccount } from '../../support/open-test-account';
import { renderApp } from '../../support/render-app';

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openBackups(options: Parameters<typeof renderApp>[0] = {}) {
  const phone = await renderApp({ arrange: ({ account }) => backUpIfDue(account), ...options });
  await pressButton(/^More/);
  await pressButton(/^Backups/);
  return phone;
}

async function launchNewPhone(options: Parameters<typeof renderApp>[0] = {}) {
  const oldPhone = await openTestAccount();
  await addNote(oldPhone, 'From the old phone');
  await backUpIfDue(oldPhone.account);
  const { user } = oldPhone.account.store.getState();
  return renderApp({ server: oldPhone.platform.server, user, scheduleVersion: null, ...options });
}

function failBackupsFor(dayCount: number) {
  return async ({ account, platform }: TestAccount) => {
    platform.network.setOnline(false);
    await backUpIfDue(account);
    platform.clock.advanceTime(dayCount * MILLISECONDS_PER_DAY);
  };
}

describe('the Backups screen', () => {
  test('Back up now adds a backup to the account', async () => {
    const phone = await openBackups();
    await pressButton('Back up now');
    await screen.findByText('Backup complete');
    expect(listAccountBackupIds(phone)).toHaveLength(2);
  });

  test('a backup is shared as a zip file with its date in the name', async () => {
    const { platform } = await openBackups();
    await pressButton(/^Today at 09:41, This phone/);
    await pressButton(/^Save or share the file/);
    await waitFor(() =>
      expect(platform.documents.sharedFiles).toMatchObject([
        { name: expect.stringMatching(/^turnout-backup-2026-03-04-\w+\.zip$/), mimeType: 'application/zip' },
      ]),
    );
  });

  test('a deleted backup leaves the list', async () => {
    await openBackups();
    await pressButton(/^Today at 09:41, This phone/);
    await pressButton('Delete this backup');
    await pressButton('Delete');
    expect(await screen.findByText('Your backups will appear here')).toBeOnTheScreen();
  });

  test('a picked file is described before it replaces the data', async () => {
    const sourcePhone = await openTestAccount();
    await addNote(sourcePhone, 'From the file');
    const { platform } = await openBackups();
    platform.documents.queueZipFile(await createArchive(sourcePhone));
    await pressButton('Restore from a file');
    expect(
      await screen.findByText(/^Made today at 09:41: 1 note\. It was made with another account/),
    ).toBeOnTheScreen();
    await pressButton('Cancel');
  });

  test('a damaged file is refused with the reason', async () => {
    const { platform } = await openBackups();
    platform.documents.queueZipFile(new Uint8Array([1, 2, 3]));
    await pressButton('Restore from a file');
    expect(await screen.findByText(/Nothing was restored\. The file is damaged/)).toBeOnTheScreen();
  });
});

describe('the offer on an empty installation', () => {
  test("restores the account's newest backup", async () => {
    const { runtime } = await launchNewPhone();
    await pressButton('Restore this backup');
    await screen.findByText('Your data is restored');
    expect(await readNoteTexts(getOpenAccount(runtime))).toEqual(['From the old phone']);
  });

  test('sets the alarms on a phone that has not yet been asked for notifications', async () => {
    const { platform } = await launchNewPhone({
      arrange: async (phone) => phone.platform.scheduler.setPermissionStatus({ notifications: 'undetermined' }),
    });
    await pressButton('Restore this backup');
    await waitFor(async () => expect(await platform.scheduler.listPending()).not.toHaveLength(0));
  });

  test('can be declined for Schedule Setup', async () => {
    await launchNewPhone();
    await pressButton('Start without restoring');
    expect(await screen.findByRole('button', { name: /Drivers A/ })).toBeOnTheScreen();
  });
});

describe('the banner on Calendar', () => {
  test('shows after three days without a successful backup', async () => {
    await renderApp({ arrange: failBackupsFor(3) });
    expect(await screen.findByText(/No backup for 3 days/)).toBeOnTheScreen();
  });

  test('does not show after two days', async () => {
    await renderApp({ arrange: failBackupsFor(2) });
    await screen.findByRole('button', { name: /^More/ });
    expect(screen.queryByText(/No backup for/)).toBeNull();
  });
});
