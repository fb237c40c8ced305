import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NotificationRow } from '../NotificationRow';
import type { Preview } from '../preview';
import { Section } from './fields';

type TimedItem = { id: string; title: string; time: number };

function TimedList({ items, timeZone }: { items: TimedItem[]; timeZone: string }): ReactElement {
  const format = new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (
    <div className="panel-list">
      {items.length === 0 && <div className="panel-row secondary">None</div>}
      {items.map(({ id, title, time }) => (
        <div key={id} className="panel-row">
          {title}
          <time className="secondary">{format.format(time)}</time>
        </div>
      ))}
    </div>
  );
}

export function Notifications({ preview }: { preview: Preview }): ReactElement {
  const { shownNotifications, pendingNotifications, timeZone } = useStore(preview.phoneStore);
  return (
    <>
      <Section title="Shown notifications">
        <div className="panel-list">
          {shownNotifications.length === 0 && <div className="panel-row secondary">None</div>}
          {shownNotifications.toReversed().map((notification) => (
            <NotificationRow key={notification.id} notification={notification} scheduler={preview.scheduler} />
          ))}
        </div>
      </Section>
      <Section title={`Pending notifications · ${pendingNotifications.length} of ${preview.scheduler.pendingLimit}`}>
        <TimedList items={pendingNotifications.map((item) => ({ ...item, time: item.fireAt }))} timeZone={timeZone} />
      </Section>
    </>
  );
}

export function ExportedEvents({ preview }: { preview: Preview }): ReactElement {
  const { calendarEvents, timeZone } = useStore(preview.phoneStore);
  const items = calendarEvents.map((event) => ({ ...event, time: event.startAt })).sort((a, b) => a.time - b.time);
  return (
    <Section title={`Calendar events · ${items.length}`}>
      <TimedList items={items} timeZone={timeZone} />
    </Section>
  );
}
