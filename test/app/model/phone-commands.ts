import fc from 'fast-check';

import { signOut } from '../../../src/services/account/sign-out';
import { fetchAccountBackups } from '../../../src/services/backups/account-backup';
import { mergeBackups } from '../../../src/services/backups/backup-list';
import { restoreBackup } from '../../../src/services/backups/restore';
import { backUpNow } from '../../../src/services/backups/run-backup';
import { startSession } from '../../../src/state/session-actions';
import { createArchive, restoreArchive } from '../../support/backups';
import { stopRuntime } from '../../support/open-test-account';
import { defineCommand, itemIndex, pickItem } from './define-command';
import { applyHolidayEdits, DAY, HOUR, MINUTE, type Model } from './reference-model';
import { getPhone, installApp, restart, synchronize, type System } from './system';

async function signIn(model: Model, system: System) {
  await startSession(system.runtime, system.server.accounts.signIn(system.user));
  await synchronize(model, system);
}

export const PHONE_COMMANDS = [
  defineCommand('synchronize', {}, synchronize),

  defineCommand('restart', {}, restart),

  defineCommand('toggleNetwork', {}, async (model, system) => {
    model.isOnline = !model.isOnline;
    system.platform.network.setOnline(model.isOnline);
    await synchronize(model, system);
  }),

  defineCommand(
    'moveClock',
    { durationMs: fc.constantFrom(25 * MINUTE, 7 * HOUR, 19 * HOUR, 3 * DAY, -5 * HOUR, 70 * DAY) },
    async (model, system, { durationMs }) => {
      model.now += durationMs;
      system.platform.clock.setTime(model.now);
      system.platform.scheduler.deliverDueNotifications();
      await synchronize(model, system);
    },
  ),

  defineCommand('signOutAndIn', {}, async (model, system) => {
    await signOut(system.runtime);
    await signIn(model, system);
  }),

  defineCommand('revokeTokenAndSignIn', {}, async (model, system) => {
    system.server.accounts.revokeTokens(system.user);
    await synchronize({ ...model, isOnline: false }, system);
    await signIn(model, system);
  }),

  defineCommand('backUp', {}, async (model, system) => {
    model.backups.push(structuredClone(model.personal));
    system.archives.push(await createArchive(getPhone(system)));
  }),

  defineCommand('restore', { itemIndex }, async (model, system, { itemIndex }) => {
    const backup = pickItem(model.backups, itemIndex);
    if (backup === undefined) return;
    const holidays = applyHolidayEdits(backup.holidays, model.queuedHolidayEdits);
    model.personal = structuredClone({ ...backup, holidays });
    await restoreArchive(getPhone(system), pickItem(system.archives, itemIndex)!);
    await synchronize(model, system);
  }),

  defineCommand('replacePhone', {}, async (model, system) => {
    if (!model.isOnline) return;
    await synchronize(model, system);
    await backUpNow(getPhone(system).account);
    await stopRuntime(system.runtime);
    Object.assign(system, await installApp(model, system.server, system.user));
    const { account } = getPhone(system);
    // The clock can have moved back, so the latest upload is not always the backup with the latest time.
    const { backups } = await fetchAccountBackups(account);
    await restoreBackup(system.runtime, account, mergeBackups([], backups.slice(0, 1))[0]!);
    await synchronize(model, system);
  }),
];
