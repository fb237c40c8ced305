import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';

import { getClockTimeAt } from '../../../src/domain/time-zone';
import { isRinging, NotificationRow } from '../NotificationRow';
import type { Preview } from '../preview';
import { useClockTime } from '../use-clock-time';

const BANNER_DURATION_MS = 4_000;

function NotificationBanner({ preview }: { preview: Preview }): ReactElement | null {
  const shownNotifications = useStore(preview.phoneStore, (state) => state.shownNotifications);
  const [bannerId, setBannerId] = useState<string | null>(null);
  const notification = shownNotifications.find(({ id }) => id === bannerId);

  useEffect(() => preview.scheduler.subscribe((event) => setBannerId(event.notification.id)), [preview]);

  useEffect(() => {
    if (!notification || isRinging(notification)) return;
    const timer = setTimeout(() => setBannerId(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <section className="notification-banner" aria-label="System notification">
      <NotificationRow notification={notification} scheduler={preview.scheduler} />
    </section>
  );
}

/** What the operating system draws over the app. */
export function SystemOverlay({ preview }: { preview: Preview }): ReactElement {
  const isOnline = useStore(preview.phoneStore, (state) => state.isOnline);
  const timeZone = useStore(preview.phoneStore, (state) => state.timeZone);
  const clockTime = getClockTimeAt(useClockTime(preview), timeZone);
  return createPortal(
    <>
      <div className="status-bar" aria-hidden data-time={clockTime} data-network={isOnline ? '' : 'No service'} />
      <div className="home-indicator" />
      <NotificationBanner preview={preview} />
    </>,
    document.body,
  );
}
