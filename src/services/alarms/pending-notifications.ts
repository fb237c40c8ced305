import { addMinutes } from '../../domain/dates';
import type { ScheduledNotification, Scheduler } from '../../platform/scheduler';
import { reportError } from '../report-error';

/** The system can deliver late, so a notification that became due this recently is not cancelled. */
const DELIVERY_GRACE_MINUTES = 10;

export type NotificationChanges = { cancelledIds: string[]; scheduled: ScheduledNotification[] };

/** Alarms and reminders come from the plan. Every other kind is scheduled once by its own caller. */
function isPlannedKind({ kind }: ScheduledNotification): boolean {
  return kind === 'alarm' || kind === 'reminder';
}

/** Whether synchronisation leaves a pending notification alone: a snooze, a test alarm, or one being delivered. */
export function isKept(notification: ScheduledNotification, now: number): boolean {
  if (notification.fireAt > now) return !isPlannedKind(notification);
  return addMinutes(notification.fireAt, DELIVERY_GRACE_MINUTES) > now;
}

/** The notifications of `planned` that `pending` lacks, or holds with another time or text. */
export function findChangedNotifications(
  planned: ScheduledNotification[],
  pending: ScheduledNotification[],
): ScheduledNotification[] {
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
  return planned.filter(({ id, fireAt, title, body }) => {
    const current = pendingById.get(id);
    return current?.fireAt !== fireAt || current.title !== title || current.body !== body;
  });
}

function scheduleNotification(
  scheduler: Scheduler,
  { id, fireAt, title, kind, date, body }: ScheduledNotification,
): Promise<void> {
  return scheduler.schedule(id, fireAt, title, { kind, date, body });
}

/**
 * Cancels first, to free pending slots. A failed call does not stop the others, and a slot that could not be freed is
 * never exceeded. Resolves to the ids that failed.
 */
export async function applyNotificationChanges(
  scheduler: Scheduler,
  pending: ScheduledNotification[],
  { cancelledIds, scheduled }: NotificationChanges,
): Promise<Set<string>> {
  const pendingIds = new Set(pending.map(({ id }) => id));
  const errorsById = new Map<string, unknown>();

  for (const id of cancelledIds) {
    try {
      await scheduler.cancel(id);
      pendingIds.delete(id);
    } catch (error) {
      errorsById.set(id, error);
    }
  }
  for (const notification of scheduled) {
    try {
      if (!pendingIds.has(notification.id) && pendingIds.size >= scheduler.pendingLimit) {
        throw new Error(`pendingLimit of ${scheduler.pendingLimit} leaves no slot for id "${notification.id}"`);
      }
      await scheduleNotification(scheduler, notification);
      pendingIds.add(notification.id);
    } catch (error) {
      errorsById.set(notification.id, error);
    }
  }

  const [firstError] = errorsById.values();
  if (errorsById.size > 0) reportError(firstError);
  return new Set(errorsById.keys());
}

/** When every slot is taken, the latest alarm or reminder yields. The next synchronisation plans it again. */
export async function scheduleWithinLimit(scheduler: Scheduler, notification: ScheduledNotification): Promise<void> {
  const otherPending = (await scheduler.listPending()).filter(({ id }) => id !== notification.id);
  const [latest] = otherPending.filter(isPlannedKind).sort((first, second) => second.fireAt - first.fireAt);
  if (latest !== undefined && otherPending.length >= scheduler.pendingLimit) await scheduler.cancel(latest.id);
  await scheduleNotification(scheduler, notification);
}
