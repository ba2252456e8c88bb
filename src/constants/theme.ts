const LIGHT_PALETTE = {
  primary: '#7248B3',
  'on-primary': '#FFFFFF',
  'tint-10': '#F7F4FE',
  'tint-20': '#EEEAFD',
  'tint-30': '#E6DFFC',
  page: '#FFFFFF',
  'form-page': '#F9FAFB',
  card: '#FFFFFF',
  'card-border': '#E5E7EB',
  input: '#F3F4F6',
  'input-border': '#D1D5DB',
  foreground: '#111827',
  secondary: '#4B5563',
  muted: '#636A78',
  accent: '#7248B3',
  info: '#1D4ED8',
  'info-fill': '#DBEAFE',
  success: '#15803D',
  'success-fill': '#DCFCE7',
  'success-solid': '#15803D',
  warning: '#A16207',
  'warning-fill': '#FEF9C3',
  danger: '#B91C1C',
  'danger-fill': '#FEE2E2',
  'danger-solid': '#DC2626',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  'tint-10': '#1E1A29',
  'tint-20': '#2C2440',
  'tint-30': '#382D55',
  page: '#14111C',
  'form-page': '#14111C',
  card: '#1E1A29',
  'card-border': '#332D44',
  input: '#262133',
  'input-border': '#453D5A',
  foreground: '#F3F4F6',
  secondary: '#C4C0D0',
  muted: '#A09BB0',
  accent: '#AC94F4',
  info: '#93C5FD',
  'info-fill': '#172A4D',
  success: '#86EFAC',
  'success-fill': '#14351F',
  warning: '#FDE047',
  'warning-fill': '#3D2E0C',
  danger: '#FCA5A5',
  'danger-fill': '#451A1A',
};

export const PALETTES: Record<ColorScheme, Palette> = {light: LIGHT_PALETTE, dark: DARK_PALETTE};

/** The background that pairs with each tone. A tone's name is also its foreground color. */
export const TONE_FILL_CLASSES = {
  accent: 'bg-tint-20',
  secondary: 'bg-input',
  info: 'bg-info-fill',
  success: 'bg-success-fill',
  warning: 'bg-warning-fill',
  danger: 'bg-danger-fill',
} satisfies Partial<Record<ColorName, string>>;

export type Tone = keyof typeof TONE_FILL_CLASSES;

export const GRADIENT_COLORS = {start: '#AC94F4', startUnderText: '#8560C8', end: '#7248B3'};

export const FONT_FAMILIES = {
  regular: 'Raleway-Regular',
  semibold: 'Raleway-SemiBold',
  bold: 'Raleway-Bold',
};

/** Centers content and limits its width on a tablet. */
export const CONTENT_WIDTH_CLASSES = 'w-full max-w-2xl self-center';

/** Values of useScaledWindowWidth() below which a layout drops decorative icons or columns. */
export const BREAKPOINTS = {narrow: 280, compact: 340};

/** iOS scales text beyond 300%. Text that is already large, or does not scroll, is capped lower. */
export const MAX_FONT_SCALES = {title: 1.4, control: 1.5, body: 2};
