import { synchronizeWidgets } from '../../../src/services/widgets/widget-sync';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { saveOverride } from '../../../src/state/override-actions';
import { updateSettings } from '../../../src/state/settings-actions';
import { createCellOverride } from '../../factories/shifts';
import { openTestAccount } from '../../support/open-test-account';

async function openAccountWithWidgets() {
  const testAccount = await openTestAccount();
  await synchronizeWidgets(testAccount.account);
  return testAccount;
}

test('shows a recorded change', async () => {
  const { account, platform } = await openAccountWithWidgets();
  await saveOverride(account, createCellOverride('2026-03-05', '09:00-17:00'));

  await synchronizeWidgets(account);

  expect(platform.widgetUpdater.getCurrentEntry()?.tomorrow.headline).toBe('09:00');
});

test('follows a language change', async () => {
  const { account, platform } = await openAccountWithWidgets();
  initializeI18n('pt');

  await synchronizeWidgets(account);

  expect(platform.widgetUpdater.getCurrentEntry()?.today.heading).toBe('Hoje');
});

test('does not redraw after a change that no widget shows', async () => {
  const { account, platform } = await openAccountWithWidgets();
  await updateSettings(account, { textScale: 1.2 });
  const updateTimeline = jest.spyOn(platform.widgetUpdater, 'updateTimeline');

  await synchronizeWidgets(account);

  expect(updateTimeline).not.toHaveBeenCalled();
});
