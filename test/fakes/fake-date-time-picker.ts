import { createElement } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '../../src/platform/date-time-picker';

// The host component's name replaces an import of react-native, which the node project cannot load.
function FakeDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  const accessibilityLabel = mode === 'date' ? 'Date picker' : 'Time picker';
  return createElement('TextInput', { accessibilityLabel, value, onChangeText: onChange });
}

export const fakeDateTimePicker: DateTimePicker = { presentation: 'inline', Component: FakeDateTimePicker };
