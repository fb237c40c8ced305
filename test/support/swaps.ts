import { randomUUID } from 'node:crypto';

import type { FakeOffer } from '../../dev/fake-server/routes/swap-records';
import type { Account } from '../../src/state/account';
import { type NewOffer, sendOffer } from '../../src/state/swap-actions';
import { createRotation, parseRotation } from '../factories/calendar';
import type { TestAccount } from './open-test-account';

/** A Tuesday, on which the default schedule has PLANNED_ROTATION. Monday and Wednesday are 07:00–15:00 too. */
export const SWAP_DATE = '2026-03-10';
const PLANNED_ROTATION = createRotation({ code: '402' });
export const COLLEAGUE_ROTATION = parseRotation('09:00-17:00', { code: '155' });
/** Leaves 9 h 30 before the next day's shift. */
export const LATE_ROTATION = parseRotation('14:10-21:30', { code: '216' });

/** Marta Reis, initials MR. */
export function addColleague({ platform }: TestAccount) {
  return platform.server.accounts.addUser({ name: 'Marta Reis' });
}

/** A colleague's offer to the user. Pass a null `recipient` for a depot-wide one. */
export function addReceivedOffer(testAccount: TestAccount, fields: Partial<FakeOffer> = {}) {
  return testAccount.platform.server.swaps.addOffer({
    sender: addColleague(testAccount),
    recipient: testAccount.account.store.getState().user,
    date: SWAP_DATE,
    senderRotation: COLLEAGUE_ROTATION,
    ...fields,
  });
}

/** The user's offer, already on the server. */
export function addSentOffer({ platform, account }: TestAccount, fields: Partial<FakeOffer> = {}) {
  const sender = account.store.getState().user;
  return platform.server.swaps.addOffer({ sender, date: SWAP_DATE, senderRotation: PLANNED_ROTATION, ...fields });
}

/** The user's offer, which a colleague has accepted with `rotation`. */
export function addAcceptedOffer(
  testAccount: TestAccount,
  rotation = COLLEAGUE_ROTATION,
  fields: Partial<FakeOffer> = {},
) {
  const offer = addSentOffer(testAccount, fields);
  testAccount.platform.server.swaps.acceptOffer(offer, addColleague(testAccount), rotation);
  return offer;
}

export function queueOffer(account: Account, fields: Partial<NewOffer> = {}) {
  return sendOffer(account, { id: randomUUID(), date: SWAP_DATE, kind: 'swap', recipientId: null, ...fields });
}
