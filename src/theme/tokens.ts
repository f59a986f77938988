const darkColors = {
  background: '#0f172a',
  surface: '#1e293b',
  track: '#334155',
  border: '#334155',
  inputBorder: '#64748b',
  textPrimary: '#f1f5f9',
  textSecondary: '#cbd5e1',
  textMuted: '#94a3b8',
  primary: '#f97316',
  primaryForeground: '#0f172a',
  accent: '#fb923c',
  success: '#34d399',
  warning: '#fbbf24',
  danger: '#fca5a5',
  info: '#7db8fb',
  neutral: '#b6c2d0',
  purple: '#dcaaff',
  switchThumb: '#f1f5f9',
  scannerFrame: '#fb923c',
  scrim: '#020617a6',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const lightColors: Colors = {
  background: '#fef7ed',
  surface: '#ffffff',
  track: '#f5ebdc',
  border: '#e7d9c2',
  inputBorder: '#948872',
  textPrimary: '#1c1917',
  textSecondary: '#44403c',
  textMuted: '#6b645f',
  primary: '#b45309',
  primaryForeground: '#ffffff',
  accent: '#9a4508',
  success: '#046c4e',
  warning: '#854d0e',
  danger: '#b91c1c',
  info: '#1e40af',
  neutral: '#475569',
  purple: '#6b21a8',
  switchThumb: '#ffffff',
  scannerFrame: '#fb923c',
  scrim: '#02061799',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** The colours that carry a meaning, such as a status. */
export const TONES = [
  'accent',
  'success',
  'warning',
  'danger',
  'info',
  'neutral',
  'purple',
] as const;
export type Tone = (typeof TONES)[number];

/** Returns a six-digit hex `color` at 13% opacity, the ground for text in that colour. */
export function toTint(color: string): string {
  return `${color}21`;
}

/** A translucent cool tone turns grey on cream, so the light theme has opaque tints for them. */
const LIGHT_TINTS: Partial<Record<Tone, string>> = {
  success: '#dcf2e7',
  info: '#dfeafd',
  neutral: '#e7ebf0',
  purple: '#f0e3fa',
};

/** Returns the ground for text and icons in `tone`. */
export function getToneTint(scheme: ColorScheme, tone: Tone): string {
  const opaqueTint = scheme === 'light' ? LIGHT_TINTS[tone] : undefined;
  return opaqueTint ?? toTint(COLORS_BY_SCHEME[scheme][tone]);
}

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACING;

/** The distance from the content to the screen's edges. */
export const GUTTER = SPACING.lg;

export const RADII = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = { button: 50, input: 48, touchTarget: 44, chip: 36 } as const;

export const ICON_SIZES = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const TRANSITION_MS = 200;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_VARIANTS = {
  title: { fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.5 },
  figure: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  rowTitle: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  input: { fontSize: 15, fontFamily: FONT_FAMILIES.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.semibold },
  metadata: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
} as const;
