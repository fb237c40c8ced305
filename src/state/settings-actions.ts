import { type Settings, writeSettings } from '../storage/settings';
import type { Account } from './account';

export function updateSettings(account: Account, changes: Partial<Settings>): Promise<void> {
  return account.enqueueWrite(async () => {
    const settings = { ...account.store.getState().settings, ...changes };
    await writeSettings(account.platform.keyValueStore, account.userId, settings);
    account.store.setState({ settings });
  });
}
