import type { ViewStyle } from 'react-native';

import type { Holiday } from '../../domain/holiday';
import type { Colors } from '../../shared/theme/colors';

/** Filled when confirmed, and dashed when planned. */
export function getHolidayStyle(colors: Colors, status: Holiday['status']): ViewStyle {
  const { background, text } = colors.rotation.holiday;
  return status === 'confirmed'
    ? { backgroundColor: background }
    : { borderWidth: 1, borderStyle: 'dashed', borderColor: text };
}
