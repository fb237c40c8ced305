import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" in date mode and "HH:mm" in time mode. */
  value: string;
  /** BCP 47 tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange(value: string): void;
  /** Called when the user closes a dialog without choosing. */
  onDismiss(): void;
};

export type DateTimePicker = {
  /**
   * An inline picker (iOS) goes inside a sheet and reports every turn of a wheel.
   * A dialog (Android) opens when mounted and reports once.
   */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DateTimePickerProps>;
};
