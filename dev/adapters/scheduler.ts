import type { Clock } from '../../src/platform/clock';
import type {
  AlarmPermissionStatus,
  NotificationEvent,
  ScheduledNotification,
  Scheduler,
  SchedulerLabels,
} from '../../src/platform/scheduler';
import { createEmitter } from './emitter';
import { recordSettingsPage } from './links';
import { type PhoneStore, resolvePermissionPrompt } from './phone-store';

const ANDROID_PENDING_LIMIT = 50;

export type NotificationResponse = Exclude<NotificationEvent['type'], 'delivered'>;

export type FakeScheduler = Scheduler & {
  getLabels(): SchedulerLabels | null;
  listShown(): ScheduledNotification[];
  /** Shows each pending notification whose `fireAt` the clock has reached. */
  deliverDueNotifications(): void;
  /** Taps, stops or snoozes a shown notification. */
  respondToNotification(id: string, response: NotificationResponse): void;
  setPermissionStatus(changes: Partial<AlarmPermissionStatus>): void;
  setLaunchEvent(event: NotificationEvent | null): void;
};

function excludeId(notifications: ScheduledNotification[], id: string): ScheduledNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

export function createFakeScheduler(
  store: PhoneStore,
  clock: Clock,
  pendingLimit = ANDROID_PENDING_LIMIT,
): FakeScheduler {
  const events = createEmitter<NotificationEvent>();
  const getPending = (): ScheduledNotification[] => store.getState().pendingNotifications;
  const listShown = (): ScheduledNotification[] => store.getState().shownNotifications;
  let labels: SchedulerLabels | null = null;
  let launchEvent: NotificationEvent | null = null;

  function emitEvent(type: NotificationEvent['type'], { fireAt: _, ...notification }: ScheduledNotification): void {
    events.emit({ type, notification });
  }

  function removePending(id: string): void {
    store.setState({ pendingNotifications: excludeId(getPending(), id) });
  }

  function addPending(notification: ScheduledNotification): void {
    const otherNotifications = excludeId(getPending(), notification.id);
    if (otherNotifications.length >= pendingLimit) throw new Error(`pendingLimit of ${pendingLimit} exceeded`);
    store.setState({ pendingNotifications: [...otherNotifications, notification].sort((a, b) => a.fireAt - b.fireAt) });
  }

  function deliverNotification(notification: ScheduledNotification): void {
    removePending(notification.id);
    if (store.getState().alarmPermissions.notifications !== 'granted') return;
    store.setState({ shownNotifications: [...excludeId(listShown(), notification.id), notification] });
    emitEvent('delivered', notification);
  }

  function setPermissionStatus(changes: Partial<AlarmPermissionStatus>): void {
    store.setState(({ alarmPermissions }) => ({ alarmPermissions: { ...alarmPermissions, ...changes } }));
  }

  return {
    pendingLimit,
    async configure(newLabels) {
      labels = newLabels;
    },
    async schedule(id, fireAt, title, details) {
      const notification = { ...details, id, fireAt, title };
      if (fireAt <= clock.now()) deliverNotification(notification);
      else addPending(notification);
    },
    cancel: async (id) => removePending(id),
    listPending: async () => getPending(),
    getPermissionStatus: async () => store.getState().alarmPermissions,
    async requestPermission() {
      const { notifications } = store.getState().alarmPermissions;
      setPermissionStatus({ notifications: resolvePermissionPrompt(store, notifications) });
    },
    openSystemSettings: async (page) => recordSettingsPage(store, page),
    subscribe: events.subscribe,
    async getLaunchEvent() {
      const event = launchEvent;
      launchEvent = null;
      return event;
    },
    getLabels: () => labels,
    listShown,
    setPermissionStatus,
    setLaunchEvent(event) {
      launchEvent = event;
    },
    deliverDueNotifications() {
      getPending()
        .filter(({ fireAt }) => fireAt <= clock.now())
        .forEach(deliverNotification);
    },
    respondToNotification(id, response) {
      const notification = listShown().find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`No shown notification has id "${id}"`);
      store.setState({ shownNotifications: excludeId(listShown(), id) });
      emitEvent(response, notification);
    },
  };
}
