import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/platform-context';
import { getLocale } from '../i18n/i18n';
import { useTheme } from '../theme/ThemeProvider';
import { BottomSheet, type SheetProps } from './BottomSheet';

type DateTimeSheetProps = SheetProps & {
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" in date mode and "HH:mm" in time mode. */
  value: string;
  /** Called once with the confirmed value, after `onClose`. */
  onChange: (value: string) => void;
};

/** The platform's picker: its own dialog on Android, and inside a sheet on iOS. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactElement | null {
  return props.isVisible ? <OpenDateTimeSheet {...props} /> : null;
}

function OpenDateTimeSheet({ mode, value, onChange, ...sheetProps }: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { presentation, Component: Picker } = usePlatform().dateTimePicker;
  const [draft, setDraft] = useState(value);
  const pickerProps = { mode, value: draft, colorScheme, locale: getLocale(), onDismiss: sheetProps.onClose };

  function confirmValue(confirmedValue: string): void {
    sheetProps.onClose();
    onChange(confirmedValue);
  }

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={confirmValue} />;
  return (
    <BottomSheet {...sheetProps} action={{ label: t('actions.done'), onPress: () => confirmValue(draft) }}>
      <View style={styles.picker}>
        <Picker {...pickerProps} onChange={setDraft} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
