import type { ChangeEvent, ReactElement } from 'react';
import { useStore } from 'zustand';

import { getClockTimeAt, getDateAt, toInstant } from '../../../src/domain/time-zone';
import type { PermissionStatus } from '../../adapters/phone-store';
import type { Preview } from '../preview';
import { useClockTime } from '../use-clock-time';
import { CheckboxField, Section, SelectField, TextButton } from './fields';

const HOUR_MS = 3_600_000;
const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied'];
const TIME_ZONES = ['Europe/Lisbon', 'Europe/Madrid', 'Atlantic/Azores', 'America/New_York'];

const ALARM_FLAGS = [
  ['isExactAlarmAllowed', 'Exact alarms allowed'],
  ['isAlarmChannelBlocked', 'Alarm channel blocked'],
  ['isBatteryOptimized', 'Battery optimisation'],
  ['isSubjectToSilentSwitch', 'Silent switch (iOS)'],
] as const;

export function DeviceControls({ preview, onRestart }: { preview: Preview; onRestart(): void }): ReactElement {
  const { isOnline, isDiskFull, languageTags } = useStore(preview.phoneStore);

  function changeLanguage(languageTag: string): void {
    preview.device.setLanguageTags([languageTag]);
    onRestart();
  }

  return (
    <Section title="Phone">
      <CheckboxField label="Online" isChecked={isOnline} onChange={preview.network.setOnline} />
      <CheckboxField label="Storage full" isChecked={isDiskFull} onChange={preview.fileSystem.setDiskFull} />
      <SelectField
        label="Language"
        value={languageTags[0] ?? 'en-GB'}
        options={['en-GB', 'pt-PT']}
        onChange={changeLanguage}
      />
      <div className="panel-actions">
        <TextButton label="Restart app" onClick={onRestart} />
        <TextButton label="Background fetch" onClick={() => void preview.runBackgroundFetch()} />
      </div>
    </Section>
  );
}

export function ClockControls({ preview }: { preview: Preview }): ReactElement {
  const { clock, device } = preview;
  const { timeZone, pendingNotifications } = useStore(preview.phoneStore);
  const time = useClockTime(preview);
  const [nextNotification] = pendingNotifications;

  function handleTimeChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const [date, clockTime] = target.value.split('T');
    if (date && clockTime && target.validity.valid) clock.setTime(toInstant(date, clockTime, timeZone));
  }

  return (
    <Section title="Clock">
      <label className="panel-row">
        Time
        <input
          type="datetime-local"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          value={`${getDateAt(time, timeZone)}T${getClockTimeAt(time, timeZone)}`}
          onChange={handleTimeChange}
        />
      </label>
      <SelectField label="Time zone" value={timeZone} options={TIME_ZONES} onChange={device.setTimeZone} />
      <div className="panel-actions">
        <TextButton label="+1 h" onClick={() => clock.advanceTime(HOUR_MS)} />
        <TextButton label="+1 day" onClick={() => clock.advanceTime(24 * HOUR_MS)} />
        {nextNotification && <TextButton label="Next alarm" onClick={() => clock.setTime(nextNotification.fireAt)} />}
        <TextButton label="Real time" onClick={() => clock.setTime(Date.now())} />
      </div>
    </Section>
  );
}

export function PermissionControls({ preview }: { preview: Preview }): ReactElement {
  const { scheduler, deviceCalendar, imagePicker } = preview;
  const { alarmPermissions, calendarPermission, photoPermission } = useStore(preview.phoneStore);
  return (
    <Section title="Permissions">
      <SelectField
        label="Notifications"
        value={alarmPermissions.notifications}
        options={PERMISSION_STATUSES}
        onChange={(notifications) => scheduler.setPermissionStatus({ notifications })}
      />
      <SelectField
        label="Calendar"
        value={calendarPermission}
        options={PERMISSION_STATUSES}
        onChange={deviceCalendar.setPermission}
      />
      <SelectField
        label="Camera and photos"
        value={photoPermission}
        options={PERMISSION_STATUSES}
        onChange={imagePicker.setPermission}
      />
      {ALARM_FLAGS.map(([flag, label]) => (
        <CheckboxField
          key={flag}
          label={label}
          isChecked={alarmPermissions[flag]}
          onChange={(isChecked) => scheduler.setPermissionStatus({ [flag]: isChecked })}
        />
      ))}
    </Section>
  );
}
