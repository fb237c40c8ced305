import type { NotificationKind } from '../../src/platform/scheduler';
import type { FakePlatform } from '../fakes/create-fake-platform';

export async function listPendingOfKind({ scheduler }: FakePlatform, kind: NotificationKind) {
  return (await scheduler.listPending()).filter((notification) => notification.kind === kind);
}

export async function findPending({ scheduler }: FakePlatform, id: string) {
  return (await scheduler.listPending()).find((notification) => notification.id === id);
}

/** Moves the clock to `instant` and shows the notifications that are then due. */
export function deliverAt({ clock, scheduler }: FakePlatform, instant: string) {
  clock.setTime(instant);
  scheduler.deliverDueNotifications();
}
