import type { ReactElement } from 'react';

import type { NotificationKind, ScheduledNotification } from '../../src/platform/scheduler';
import type { FakeScheduler } from '../adapters/scheduler';

const RINGING_KINDS: NotificationKind[] = ['alarm', 'snooze', 'test-alarm'];

export function isRinging({ kind }: ScheduledNotification): boolean {
  return RINGING_KINDS.includes(kind);
}

type Props = { notification: ScheduledNotification; scheduler: FakeScheduler };

export function NotificationRow({ notification, scheduler }: Props): ReactElement {
  const { id, title, body } = notification;
  const labels = scheduler.getLabels();
  return (
    <div className="notification">
      <button className="notification-content" onClick={() => scheduler.respondToNotification(id, 'pressed')}>
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      {isRinging(notification) && (
        <>
          <button onClick={() => scheduler.respondToNotification(id, 'snoozed')}>{labels?.snooze ?? 'Snooze'}</button>
          <button onClick={() => scheduler.respondToNotification(id, 'stopped')}>{labels?.stop ?? 'Stop'}</button>
        </>
      )}
    </div>
  );
}
