import { deleteAccountBackup } from '../../../src/api/backups';
import { hasChangesNotInAccountBackup } from '../../../src/services/backups/backup-due';
import { backUpIfDue, changeBackupTarget } from '../../../src/services/backups/run-backup';
import { listAccountBackupIds, listDeviceBackups, openNewPhone } from '../../support/backups';
import { openTestAccount, type TestAccount } from '../../support/open-test-account';

async function deleteFromAnotherPhone(phone: TestAccount) {
  const { account } = await openNewPhone(phone);
  for (const id of listAccountBackupIds(phone)) await deleteAccountBackup(account.api, id);
}

test('the newest backup is uploaded again after another phone deletes it from the account', async () => {
  const phone = await openTestAccount();
  await backUpIfDue(phone.account);
  await deleteFromAnotherPhone(phone);

  await backUpIfDue(phone.account);

  expect(listAccountBackupIds(phone)).toEqual([listDeviceBackups(phone)[0]!.id]);
});

test('with the device target, a backup that another phone deleted no longer counts as in the account', async () => {
  const phone = await openTestAccount();
  await backUpIfDue(phone.account);
  await changeBackupTarget(phone.account, 'device');
  await deleteFromAnotherPhone(phone);

  await backUpIfDue(phone.account);

  expect(listDeviceBackups(phone)).toMatchObject([{ isUploaded: false }]);
});

test('a backup still counts as in the account while the server is unreachable', async () => {
  const phone = await openTestAccount();
  await backUpIfDue(phone.account);
  phone.platform.network.setOnline(false);

  await backUpIfDue(phone.account);

  expect(await hasChangesNotInAccountBackup(phone.account)).toBe(false);
});
