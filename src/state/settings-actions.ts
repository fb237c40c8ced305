import { createSerialQueue } from '../storage/serial-queue';
import { type Settings, writeSettings } from '../storage/settings';
import type { Account } from './account';

/** Each write starts from the result of the previous one, so two quick changes are both kept. */
const enqueueWrite = createSerialQueue();

export function updateSettings(account: Account, changes: Partial<Settings>): Promise<void> {
  return enqueueWrite(async () => {
    const settings = { ...account.store.getState().settings, ...changes };
    await writeSettings(account.platform.keyValueStore, account.userId, settings);
    account.store.setState({ settings });
  });
}
