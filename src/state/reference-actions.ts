import { createCodesQuery } from '../api/reference';
import type { Account } from './account';

export async function refreshCodes(account: Account): Promise<void> {
  await account.queryClient.fetchQuery(createCodesQuery(account));
}
