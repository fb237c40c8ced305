import { t } from 'i18next';

import type { AcceptedSwap } from '../../api/generated/types.gen';
import { fetchAcceptedSwaps } from '../../api/swaps';
import { resolveDay } from '../../domain/resolve-days';
import { type DayOverride, REST_ROTATION } from '../../domain/rotation';
import { hasRotation } from '../../domain/swaps';
import type { SqlStatement } from '../../platform/sqlite';
import type { Account, AccountState } from '../../state/account';
import { commitDerivedChange } from '../../state/commit';
import { selectCalendarInputs } from '../../state/selectors';
import { buildSwapOverrideStatements } from '../../state/swap-actions';
import { buildPropertyStatement } from '../../storage/properties';
import { buildPutStatement } from '../../storage/table';
import { lastSwapSequenceProperty, swapConflictTable } from '../../storage/tables/swaps';
import { coalesceRuns } from '../coalesce-runs';
import { synchronizeHolidays } from '../holiday-sync';
import { reportError } from '../report-error';
import { refreshSchedules } from '../schedules/schedule-refresh';

/** Accounts that had no schedule, and therefore no day to compare a swap with, when their swaps were due. */
const deferredAccounts = new WeakSet<Account>();

/** Writes each accepted swap once, as an override or, when its day was edited in the meantime, as a conflict. */
export const applyAcceptedSwaps = coalesceRuns(async (account) => {
  if (!hasSchedule(account)) {
    deferredAccounts.add(account);
    return;
  }
  deferredAccounts.delete(account);

  const swaps = await fetchAcceptedSwaps(account.api, account.store.getState().lastSwapSequence);
  const lastSwap = swaps.at(-1);
  if (lastSwap === undefined || account.signal.aborted) return;

  // A day would look edited if this phone lacked a schedule version or a holiday change, as it can after a restore.
  await Promise.all([refreshSchedules(account).catch(reportError), synchronizeHolidays(account).catch(reportError)]);

  await commitDerivedChange(
    account,
    (state) => [
      ...buildSwapStatements(state, swaps),
      buildPropertyStatement(lastSwapSequenceProperty, lastSwap.sequence),
    ],
    ['overridesByDate', 'swapConflictsByDate', 'alarmSettingsByDate', 'lastSwapSequence'],
  );
});

/** Catches up as soon as a new installation has its schedule. */
export async function applyDeferredSwaps(account: Account): Promise<void> {
  if (deferredAccounts.has(account)) await applyAcceptedSwaps(account);
}

function hasSchedule(account: Account): boolean {
  return account.store.getState().assignments.length > 0;
}

function buildSwapStatements(state: AccountState, swaps: readonly AcceptedSwap[]): SqlStatement[] {
  const inputs = selectCalendarInputs(state);
  // A later swap of the same date is compared with the result of the earlier one.
  const overridesByDate = new Map(inputs.overridesByDate);
  return swaps.flatMap((swap) => {
    const override = toOverride(swap);
    const day = resolveDay({ ...inputs, overridesByDate }, swap.date);
    const isEdited = !hasRotation(day, swap.previousRotation) && !hasRotation(day, override.rotation);
    if (isEdited) return [buildPutStatement(swapConflictTable, override)];

    overridesByDate.set(swap.date, override);
    return buildSwapOverrideStatements(state, override);
  });
}

function toOverride({ offerId, date, kind, role, colleague, newRotation, acceptedAt }: AcceptedSwap): DayOverride {
  const name = colleague?.initials ?? t('swaps:colleague.formerInSentence');
  return {
    date,
    rotation: newRotation ?? REST_ROTATION,
    reason: t(`swaps:reason.${kind === 'swap' ? 'swap' : role}`, { name }),
    swapId: offerId,
    createdAt: Date.parse(acceptedAt),
  };
}
