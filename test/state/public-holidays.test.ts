import { initializeI18n } from '../../src/shared/i18n/i18n';
import { refreshPublicHolidays } from '../../src/state/public-holidays';
import { openTestAccount } from '../support/open-test-account';

async function openAccountWithHolidays() {
  const { account, platform } = await openTestAccount();
  const requestedLanguages: unknown[] = [];
  platform.server.overrideRoute('GET', '/depots/{depot_id}/public-holidays', ({ query }) => {
    requestedLanguages.push(query.language);
    return { fromYear: 2016, toYear: 2036, holidays: [] };
  });
  await refreshPublicHolidays(account);
  return { account, requestedLanguages };
}

test('fresh public holidays are not downloaded again', async () => {
  const { account, requestedLanguages } = await openAccountWithHolidays();

  await refreshPublicHolidays(account);

  expect(requestedLanguages).toEqual(['en']);
});

test('a change of language downloads the names in that language', async () => {
  const { account, requestedLanguages } = await openAccountWithHolidays();
  initializeI18n('pt');

  await refreshPublicHolidays(account);

  expect(requestedLanguages).toEqual(['en', 'pt']);
});
