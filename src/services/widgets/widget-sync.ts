import { shallow } from 'zustand/vanilla/shallow';

import type { Platform } from '../../platform/platform';
import type { Account } from '../../state/account';
import { selectCalendarInputs } from '../../state/selectors';
import { createSerialQueue } from '../../storage/serial-queue';
import { getDayOutputKey } from '../day-output-key';
import { buildWidgetTimeline } from './widget-timeline';

const enqueueUpdate = createSerialQueue();

const writtenKeys = new WeakMap<Account, object>();

export function synchronizeWidgets(account: Account): Promise<void> {
  return enqueueUpdate(async () => {
    const key = getDayOutputKey(account);
    if (account.signal.aborted || shallow(writtenKeys.get(account), key)) return;

    const { clock, widgetUpdater } = account.platform;
    await widgetUpdater.updateTimeline(
      buildWidgetTimeline(selectCalendarInputs(account.store.getState()), clock.now()),
    );
    writtenKeys.set(account, key);
  });
}

/** Shows the signed-out state. Runs after any update in progress. */
export function clearWidgets({ clock, widgetUpdater }: Platform): Promise<void> {
  return enqueueUpdate(() => widgetUpdater.updateTimeline(buildWidgetTimeline(null, clock.now())));
}
