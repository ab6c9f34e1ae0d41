const shared = {
  lime: '#A7E203',
  onLime: '#00201C',
  open: '#1E3A8A',
  served: '#14532D',
  alert: '#7C3A28',
  neutral: '#4B5563',
  onSolid: '#FFFFFF',
  night: '#000000',
  scrim: '#00000099',
};

const light = {
  ...shared,
  page: '#FFFFFF',
  soft: '#F3F7F5',
  hover: '#E6EEEA',
  chosen: '#EFFAD1',
  strong: '#00201C',
  ink: '#064E3B',
  muted: '#44544D',
  accent: '#064E3B',
  edge: '#5B6B63',
  line: '#DDE3E0',
  danger: '#991B1B',
  dangerWash: '#FEF2F2',
  onDanger: '#FFFFFF',
  warning: '#713F12',
  warningWash: '#FFF4E6',
  success: '#14532D',
  successWash: '#DCFCE7',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...shared,
  page: '#151718',
  soft: '#1A2A24',
  hover: '#243830',
  chosen: '#1A2A24',
  strong: '#ECEDEE',
  ink: '#ECEDEE',
  muted: '#B4BFBA',
  accent: '#A7E203',
  edge: '#8A9791',
  line: '#374140',
  danger: '#FCA5A5',
  dangerWash: '#3A1414',
  onDanger: '#00201C',
  warning: '#FCD34D',
  warningWash: '#33270A',
  success: '#86EFAC',
  successWash: '#12301E',
};

export const PALETTES = { light, dark };

export const cssVariableOf = (color: string) => `--${color.toLowerCase()}`;

/** Each color as the CSS variable that holds it. */
export const CSS_PALETTE = Object.fromEntries(
  Object.keys(light).map((color) => [color, `var(${cssVariableOf(color)})`])
) as Palette;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Size and line height, in points. */
export const TYPE_SCALE = {
  caption: [14, 20],
  body: [16, 22],
  large: [18, 24],
  header: [20, 28],
  title: [24, 32],
  display: [36, 40],
} as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 24, full: 999 };

/** From this width a coordinator gets the sidebar and tables. */
export const DESK_WIDTH = 1024;
export const SIDEBAR_WIDTH = 240;
export const GUTTER = 24;

/** Keeps a desktop browser's lines readable. */
export const COLUMN_WIDTH = 720;
