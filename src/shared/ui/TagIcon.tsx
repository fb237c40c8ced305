import type { ReactElement } from 'react';

import { getTagColors } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { IconCircle } from './IconCircle';

/** `colorName` is a stored `Tag.color`. */
export function TagIcon({ colorName }: { colorName: string }): ReactElement {
  return <IconCircle icon="sell-fill" colors={getTagColors(useTheme().colors, colorName)} />;
}
