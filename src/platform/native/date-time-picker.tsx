import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../date-time-picker';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// Supplies the day of a time value. Today could be a daylight saving change that skips the time.
const REFERENCE_DATE = new Date(2001, 0, 10);

function parseValue({ value, mode }: DateTimePickerProps): Date {
  return parse(value, VALUE_PATTERNS[mode], REFERENCE_DATE);
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <RNDateTimePicker
      mode={props.mode}
      display="spinner"
      value={parseValue(props)}
      locale={props.locale}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onChange(format(date, VALUE_PATTERNS[props.mode]))}
      style={styles.iosPicker}
    />
  );
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleChange = useEffectEvent((date: Date) => props.onChange(format(date, VALUE_PATTERNS[mode])));
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const getValue = useEffectEvent(() => parseValue(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      is24Hour: true,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidPicker }
    : { presentation: 'inline', Component: IosPicker };

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'center' },
});
