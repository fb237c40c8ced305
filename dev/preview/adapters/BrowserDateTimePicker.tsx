import type { ChangeEvent, ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../src/platform/date-time-picker';

export function BrowserDateTimePicker({
  mode,
  value,
  locale,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  // The input's value is empty while one of its segments is incomplete.
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.value !== '' && target.validity.valid) onChange(target.value);
  }

  return (
    <input
      className="date-time-picker"
      type={mode}
      aria-label={mode === 'date' ? 'Date picker' : 'Time picker'}
      lang={locale}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={value}
      onChange={handleChange}
      style={{ colorScheme }}
    />
  );
}
