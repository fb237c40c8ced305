import { createContext, useContext } from 'react';

import { useTheme } from '../theme/ThemeProvider';

/** The background behind a control: the grey of a grouped screen, or a plain screen, card or sheet. */
export type Surface = 'grouped' | 'plain';

export const SurfaceContext = createContext<Surface>('grouped');

/** Fills that stand out from the enclosing surface: `raised` for buttons, `recessed` for tracks and search fields. */
export function useSurfaceColors(): { raised: string; recessed: string } {
  const { colors } = useTheme();
  return useContext(SurfaceContext) === 'grouped'
    ? { raised: colors.background.card, recessed: colors.border }
    : { raised: colors.background.field, recessed: colors.background.field };
}

/** The surface inside a card: a white card is plain, and a grey card on a plain surface counts as grouped. */
export function useCardSurface(): Surface {
  return useContext(SurfaceContext) === 'grouped' ? 'plain' : 'grouped';
}
