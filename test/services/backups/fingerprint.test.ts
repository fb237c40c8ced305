import { getCurrentFingerprint } from '../../../src/services/backups/fingerprint';
import { saveOverride } from '../../../src/state/override-actions';
import { updateSettings } from '../../../src/state/settings-actions';
import { createOverride } from '../../factories/calendar';
import { openTestAccount, restartTestAccount } from '../../support/open-test-account';

describe('getCurrentFingerprint', () => {
  test('is not computed again after a restart without changes', async () => {
    const phone = await openTestAccount();
    await getCurrentFingerprint(phone.account);
    const { account, platform } = await restartTestAccount(phone);
    const computeSha256 = jest.spyOn(platform.fileSystem, 'computeSha256');

    await getCurrentFingerprint(account);

    expect(computeSha256).not.toHaveBeenCalled();
  });

  test('changes with a row', async () => {
    const { account } = await openTestAccount();
    const previousFingerprint = await getCurrentFingerprint(account);

    await saveOverride(account, createOverride());

    expect(await getCurrentFingerprint(account)).not.toBe(previousFingerprint);
  });

  test('changes with a setting', async () => {
    const { account } = await openTestAccount();
    const previousFingerprint = await getCurrentFingerprint(account);

    await updateSettings(account, { theme: 'dark' });

    expect(await getCurrentFingerprint(account)).not.toBe(previousFingerprint);
  });

  test('stays the same when a row is replaced by an equal one', async () => {
    const { account } = await openTestAccount();
    await saveOverride(account, createOverride());
    const previousFingerprint = await getCurrentFingerprint(account);

    await saveOverride(account, createOverride());

    expect(await getCurrentFingerprint(account)).toBe(previousFingerprint);
  });
});
