export type ColorScheme = 'light' | 'dark';

/** A fill and the text on it, with a contrast of at least 4.5:1. */
export type ColorPair = { background: string; text: string };

export const TAG_COLOR_NAMES = ['teal', 'blue', 'violet', 'pink', 'red', 'amber', 'green', 'grey'] as const;

export type TagColorName = (typeof TAG_COLOR_NAMES)[number];

export type Colors = {
  background: { screen: string; grouped: string; card: string; field: string };
  border: string;
  text: { primary: string; secondary: string };
  accent: { default: string; foreground: string; subtle: string };
  danger: ColorPair & { default: string };
  warning: ColorPair;
  rotation: Record<'early' | 'day' | 'late' | 'night' | 'rest' | 'absence' | 'holiday', ColorPair>;
  /** Translucent layer behind a sheet or dialog. */
  scrim: string;
  /** Translucent highlight of a pressed row. */
  pressed: string;
  control: { thumb: string; track: string; selected: string };
  inverse: ColorPair;
  tag: Record<TagColorName, ColorPair>;
};

export const lightColors: Colors = {
  background: { screen: '#FFFFFF', grouped: '#F5F5F7', card: '#FFFFFF', field: '#F0F0F3' },
  border: '#E6E6EA',
  text: { primary: '#17171A', secondary: '#66666C' },
  accent: { default: '#007A74', foreground: '#FFFFFF', subtle: '#E0F5F3' },
  danger: { default: '#CC2B3F', background: '#FDE9EB', text: '#B42236' },
  warning: { background: '#FFF2D6', text: '#7A4B00' },
  rotation: {
    early: { background: '#FFCF4D', text: '#3D2A00' },
    day: { background: '#5FDCCF', text: '#00332F' },
    late: { background: '#1A73C9', text: '#FFFFFF' },
    night: { background: '#4A3FB0', text: '#FFFFFF' },
    rest: { background: '#F3F3F5', text: '#66666C' },
    absence: { background: '#FBE3F3', text: '#8A2A6B' },
    holiday: { background: '#DDF4DF', text: '#1E6130' },
  },
  scrim: 'rgba(0, 0, 0, 0.45)',
  pressed: 'rgba(0, 0, 0, 0.06)',
  control: { thumb: '#FFFFFF', track: '#D4D4DA', selected: '#FFFFFF' },
  inverse: { background: '#17171A', text: '#FFFFFF' },
  tag: {
    teal: { background: '#E0F5F3', text: '#00665F' },
    blue: { background: '#E0EDFB', text: '#14589C' },
    violet: { background: '#EAE7FB', text: '#4A3FB0' },
    pink: { background: '#FBE3F3', text: '#8A2A6B' },
    red: { background: '#FDE9EB', text: '#B42236' },
    amber: { background: '#FFF2D6', text: '#7A4B00' },
    green: { background: '#DDF4DF', text: '#1E6130' },
    grey: { background: '#EAEAEE', text: '#4E4E55' },
  },
};

export const darkColors: Colors = {
  background: { screen: '#1C1C1E', grouped: '#121214', card: '#232326', field: '#2F2F33' },
  border: '#333338',
  text: { primary: '#F5F5F7', secondary: '#A5A5AD' },
  accent: { default: '#4FD1C5', foreground: '#00231F', subtle: '#173A37' },
  danger: { default: '#FF7B88', background: '#45222A', text: '#FF9AA4' },
  warning: { background: '#40331A', text: '#FFD58A' },
  rotation: {
    early: { background: '#E0B040', text: '#2B1D00' },
    day: { background: '#4DBFB3', text: '#00231F' },
    late: { background: '#2A6DB3', text: '#FFFFFF' },
    night: { background: '#5A50B8', text: '#FFFFFF' },
    rest: { background: '#2A2A2D', text: '#A5A5AD' },
    absence: { background: '#4A2440', text: '#F5B8E0' },
    holiday: { background: '#203F28', text: '#A9E3B2' },
  },
  scrim: 'rgba(0, 0, 0, 0.65)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  control: { thumb: '#FFFFFF', track: '#48484F', selected: '#55555C' },
  inverse: { background: '#F5F5F7', text: '#17171A' },
  tag: {
    teal: { background: '#173A37', text: '#7FE0D6' },
    blue: { background: '#1B3350', text: '#9CC8F7' },
    violet: { background: '#302B5C', text: '#C5BFFA' },
    pink: { background: '#4A2440', text: '#F5B8E0' },
    red: { background: '#45222A', text: '#FF9AA4' },
    amber: { background: '#40331A', text: '#FFD58A' },
    green: { background: '#203F28', text: '#A9E3B2' },
    grey: { background: '#38383D', text: '#D0D0D6' },
  },
};

/** Resolves a stored `Tag.color`. A value outside TAG_COLOR_NAMES gives grey. */
export function getTagColors(colors: Colors, colorName: string): ColorPair {
  return colors.tag[TAG_COLOR_NAMES.find((name) => name === colorName) ?? 'grey'];
}
