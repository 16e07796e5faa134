/** Colours that are the same in light and dark. */
const constant = {
  'on-hero': '#ffffff',
  'hero-label': '#d1fae5',
  'hero-soft': '#8fc4b3',
  'hero-track': '#338f75',
  'hero-over': '#fca5a5',
  brand: '#047857',
  'brand-pack': '#fbbf24',
  hatch: '#f59e0b',
  scrim: '#00000099',
  viewer: '#000000',
};

const light = {
  ...constant,
  page: '#f3f4f6',
  card: '#ffffff',
  thumb: '#ffffff',
  ink: '#111827',
  muted: '#59616e',
  divider: '#e5e7eb',
  edge: '#868e9b',
  accent: '#047857',
  'on-accent': '#ffffff',
  'accent-tint': '#dff7ec',
  'accent-soft': '#a3cfc1',
  hero: '#047857',
  danger: '#b91c1c',
  'danger-tint': '#fee2e2',
  warning: '#92400e',
  'warning-tint': '#fef3c7',
  info: '#1d4ed8',
  'info-tint': '#dbeafe',
  pack: '#94a3b8',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...constant,
  page: '#0a0a0a',
  card: '#1b1b1c',
  thumb: '#4b4d54',
  ink: '#f4f4f5',
  muted: '#a1a7b1',
  divider: '#2e2f33',
  edge: '#6b7280',
  accent: '#34d399',
  'on-accent': '#04281c',
  'accent-tint': '#0e3026',
  'accent-soft': '#276e55',
  hero: '#065f46',
  danger: '#f87171',
  'danger-tint': '#3a1717',
  warning: '#fbbf24',
  'warning-tint': '#35270b',
  info: '#93c5fd',
  'info-tint': '#14264a',
  pack: '#64748b',
};

export const palettes = { light, dark };

/** One family per weight: Android does not pick a bundled font's weight by itself. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const ICON_FONT = 'WholepackIcons';

/** Size and line height, in points at the normal text size. */
export const textSizes = {
  micro: [12, 16],
  caption: [13, 18],
  label: [14, 20],
  body: [15, 21],
  row: [16, 22],
  heading: [18, 24],
  figure: [21, 26],
  total: [25, 30],
  title: [28, 34],
  display: [34, 40],
} as const;

/** Sizes with no line height of their own: one would put an input's text off centre on iOS. */
export const bareTextSizes = { pill: 14, field: 16, count: 18 };

/** Sizes that do not grow with the user's text size: in a ring or a bullet, or large already. */
export const fixedTextSizes = { ring: 11, bullet: 13, amount: 38 };

/** The most room that this many digits take at a font size, in any weight. */
export const digitsWidth = (count: number, fontSize: number): number => count * fontSize * 0.65;

/** Steps of 4 points that Tailwind's own scale lacks. */
export const extraSpacingSteps = [0.75, 3.25, 4.5, 9.5, 11.5, 12.5, 13, 30, 76];

export const radii = {
  sliver: 2,
  pack: 4,
  badge: 8,
  field: 12,
  button: 14,
  card: 16,
  hero: 20,
  sheet: 24,
};

/** In a wider window the app is a centred column of this width. */
export const COLUMN_WIDTH = 560;
