import { z } from 'zod';

import { refreshToken } from '../../api/accounts';
import type { Account } from '../../state/account';
import type { AppRuntime } from '../../state/runtime';
import { renewSession } from '../../state/session-actions';
import { type Property, readProperty, writeProperty } from '../../storage/properties';

/** A renewal also delivers changes to the user, such as a move to another depot. */
const RENEWAL_INTERVAL_MS = 3_600_000;

const renewedAtProperty: Property<number> = { name: 'token-renewed-at', schema: z.number() };

export async function renewToken(account: Account, runtime: AppRuntime): Promise<void> {
  const now = account.platform.clock.now();
  const renewedAt = await readProperty(account.deviceDatabase, renewedAtProperty);
  if (renewedAt !== null && Math.abs(now - renewedAt) < RENEWAL_INTERVAL_MS) return;

  await renewSession(runtime, account, await refreshToken(account.api));
  await writeProperty(account.deviceDatabase, renewedAtProperty, now);
}
