import { renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { synchronizeAll } from '../../src/app/synchronize';
import { useLifecycleSync } from '../../src/app/use-lifecycle-sync';
import { RuntimeContext } from '../../src/state/context';
import { saveOverride } from '../../src/state/override-actions';
import { createCellOverride } from '../factories/shifts';
import { findPending } from '../support/notifications';
import { openTestAccount } from '../support/open-test-account';

test('a change moves its alarm as soon as the app leaves the foreground', async () => {
  // This runtime has no subscription to data changes, so no delayed run can move the alarm.
  const { platform, runtime, account } = await openTestAccount({ settings: { defaultLeadMinutes: 60 } });
  renderHook(useLifecycleSync, {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await synchronizeAll(runtime);
  await saveOverride(account, createCellOverride('2026-03-05', '14:00-22:00'));

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

  await waitFor(async () =>
    expect(await findPending(platform, 'alarm-2026-03-05')).toMatchObject({ fireAt: Date.parse('2026-03-05T13:00Z') }),
  );
});
