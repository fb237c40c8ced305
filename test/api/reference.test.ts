import type { Code } from '../../src/api/generated/types.gen';
import { createCodesQuery } from '../../src/api/reference';
import type { Account } from '../../src/state/account';
import { openTestAccount } from '../support/open-test-account';

const SICK_LEAVE: Code = { kind: 'absence', code: 'SICK', label: 'Sick leave' };

async function fetchCodes(account: Account) {
  const { body } = await account.queryClient.fetchQuery({ ...createCodesQuery(account), staleTime: 0 });
  return body.items;
}

test('an unchanged table is revalidated without a second download', async () => {
  const { account, platform } = await openTestAccount();
  platform.server.reference.publishTable('codes', [SICK_LEAVE]);
  await fetchCodes(account);
  const requestIfChanged = jest.spyOn(account.api, 'requestIfChanged');

  const codes = await fetchCodes(account);

  expect(codes).toEqual([SICK_LEAVE]);
  await expect(requestIfChanged.mock.results[0]?.value).resolves.toBeNull();
});

test('a changed table replaces the cached one', async () => {
  const { account, platform } = await openTestAccount();
  await fetchCodes(account);
  platform.server.reference.publishTable('codes', [SICK_LEAVE]);

  expect(await fetchCodes(account)).toEqual([SICK_LEAVE]);
});
